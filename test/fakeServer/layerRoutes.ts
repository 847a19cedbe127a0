import { hash, randomUUID } from 'node:crypto';

import { uniq } from 'es-toolkit/array/uniq';
import { attempt } from 'es-toolkit/util/attempt';
import type { Context, Hono } from 'hono';

import type { Layer, LayerUpdate } from '../../src/api/types';
import { getBounds } from '../../src/core/geometry/bounds';
import { encodeNormalForm, type LayerFeature, listParts } from '../factories/layers';
import { requireAdmin, requireFound, requireMember, ResponseError } from './access';
import type { ServerState } from './state';

type UploadedFeature = LayerFeature | { geometry: null };
type LayerSettings = Pick<Layer, 'projectId'> & Partial<Layer>;

function getGeometryKind(features: LayerFeature[]): Layer['geometryKind'] {
  const kind = (['point', 'line', 'polygon'] as const).find((candidate) =>
    features.every(({ geometry }) => geometry.type.toLowerCase().includes(candidate)),
  );
  return kind ?? 'mixed';
}

/** Creates a layer, or replaces the file of the one with `settings.id`. */
export function storeLayer(
  state: ServerState,
  settings: LayerSettings,
  uploadedFeatures: UploadedFeature[],
): Layer {
  const features = uploadedFeatures.filter((feature) => feature.geometry !== null);
  if (features.length === 0) {
    throw new ResponseError(422, 'layer_no_features');
  }
  const id = settings.id ?? randomUUID();
  const geojson = encodeNormalForm(features);
  const positions = features.flatMap(listParts).flat(2);
  const layer: Layer = {
    id,
    name: 'Test layer',
    style: { color: '#d9480f' },
    labelProperty: null,
    formIds: [],
    ...settings,
    geojsonUrl: `/layers/${id}/geojson`,
    bytes: geojson.length,
    sha256: hash('sha256', geojson),
    bbox: getBounds(positions.map(([lon = 0, lat = 0]) => ({ lat, lon }))),
    propertyNames: uniq(features.flatMap((feature) => Object.keys(feature.properties ?? {}))),
    geometryKind: getGeometryKind(features),
    featureCount: features.length,
    skippedFeatureCount: uploadedFeatures.length - features.length,
    updatedAt: new Date().toISOString(),
  };
  state.layers.set(id, { layer, geojson });
  return layer;
}

/** Accepts only a plain WGS 84 FeatureCollection. The server's own tests cover every other input. */
async function readFeatures(file: File): Promise<UploadedFeature[]> {
  const text = await file.text();
  const [, collection] = attempt(() => JSON.parse(text) as { features: UploadedFeature[] });
  if (!collection) {
    throw new ResponseError(422, 'layer_not_json');
  }
  return collection.features;
}

export function addLayerRoutes(app: Hono, state: ServerState): void {
  function requireEditableLayer(context: Context, layerId: string): { layer: Layer } {
    const entry = requireFound(state.layers.get(layerId));
    requireAdmin(state, context, entry.layer.projectId);
    return entry;
  }

  app.get('/projects/:projectId/layers', (context) => {
    const { projectId } = context.req.param();
    requireMember(state, context, projectId);
    const layers = [...state.layers.values()].map(({ layer }) => layer);
    return context.json(layers.filter((layer) => layer.projectId === projectId));
  });

  app.post('/projects/:projectId/layers', async (context) => {
    const { projectId } = context.req.param();
    requireAdmin(state, context, projectId);
    const { name, color, file } = await context.req.parseBody<{
      name: string;
      color: string;
      file: File;
    }>();
    const settings = { projectId, name, style: { color } };
    return context.json(storeLayer(state, settings, await readFeatures(file)), 201);
  });

  app.patch('/layers/:id', async (context) => {
    const entry = requireEditableLayer(context, context.req.param('id'));
    const { layer } = entry;
    const update = await context.req.json<LayerUpdate>();
    const { labelProperty = layer.labelProperty } = update;
    entry.layer = {
      ...layer,
      name: update.name ?? layer.name,
      style: { color: update.color ?? layer.style.color },
      formIds: update.formIds ?? layer.formIds,
      labelProperty,
    };
    return context.json(entry.layer);
  });

  app.delete('/layers/:id', (context) => {
    state.layers.delete(requireEditableLayer(context, context.req.param('id')).layer.id);
    return context.body(null, 204);
  });

  app.get('/layers/:id/geojson', (context) => {
    const { layer, geojson } = requireFound(state.layers.get(context.req.param('id')));
    requireMember(state, context, layer.projectId);
    return context.body(geojson);
  });

  app.put('/layers/:id/geojson', async (context) => {
    const { layer } = requireEditableLayer(context, context.req.param('id'));
    const { file } = await context.req.parseBody<{ file: File }>();
    return context.json(storeLayer(state, layer, await readFeatures(file)));
  });
}
