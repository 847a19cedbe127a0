import type { Feature, Geometry, Polygon, Position } from 'geojson';

import type { Coordinates } from '../../src/core/geometry/coordinates';
import { buildLayerIndex } from '../../src/core/layers/indexBuilder';
import type { LayerIndex } from '../../src/core/layers/layerIndex';

export type LayerFeature = Feature<Exclude<Geometry, { type: 'GeometryCollection' }>>;

export function roundPosition(lon: number, lat: number): Position {
  return [Math.round(lon * 1e6) / 1e6, Math.round(lat * 1e6) / 1e6];
}

export function buildFeature(
  geometry: LayerFeature['geometry'],
  properties: object = {},
): LayerFeature {
  return { type: 'Feature', geometry, properties };
}

export function buildPoint({ lat, lon }: Coordinates, properties?: object): LayerFeature {
  return buildFeature({ type: 'Point', coordinates: roundPosition(lon, lat) }, properties);
}

/** Returns a closed ring whose radius in degrees is `getRadius` of the angle in radians. */
export function buildRing(
  { lat, lon }: Coordinates,
  vertexCount: number,
  getRadius: (angle: number) => number,
): Position[] {
  return Array.from({ length: vertexCount + 1 }, (_, vertexIndex) => {
    const angle = (2 * Math.PI * (vertexIndex % vertexCount)) / vertexCount;
    const radius = getRadius(angle);
    return roundPosition(lon + radius * Math.cos(angle), lat + radius * Math.sin(angle));
  });
}

/** Returns a square that extends `halfSize` degrees from its centre on each side. */
export function buildSquare({ lat, lon }: Coordinates, halfSize: number): Polygon {
  const [west, south, east, north] = [
    lon - halfSize,
    lat - halfSize,
    lon + halfSize,
    lat + halfSize,
  ];
  const ring = [
    roundPosition(west, south),
    roundPosition(east, south),
    roundPosition(east, north),
    roundPosition(west, north),
    roundPosition(west, south),
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

/** Returns each part's paths. A point is a path of one position. */
export function listParts({ geometry }: LayerFeature): Position[][][] {
  switch (geometry.type) {
    case 'Point':
      return [[[geometry.coordinates]]];
    case 'MultiPoint':
      return geometry.coordinates.map((position) => [[position]]);
    case 'LineString':
      return [[geometry.coordinates]];
    case 'MultiLineString':
      return geometry.coordinates.map((line) => [line]);
    case 'Polygon':
      return [geometry.coordinates];
    case 'MultiPolygon':
      return geometry.coordinates;
  }
}

/** Returns the file that the server would serve for `features`. */
export function encodeNormalForm(features: LayerFeature[]): string {
  const lines = features.map((feature) => JSON.stringify(feature));
  return `{"type":"FeatureCollection","features":[\n${lines.join(',\n')}\n]}\n`.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

export function buildTestIndex(features: LayerFeature[]): LayerIndex {
  const task = buildLayerIndex(Buffer.from(encodeNormalForm(features)));
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
