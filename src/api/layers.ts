import type { ApiClient, UploadOptions } from './client';
import type { Layer, LayerUpdate } from './types';

const GEOJSON_MIME = 'application/geo+json';

export type LayerTransfer = Pick<UploadOptions, 'fileUri' | 'onProgress' | 'cancelSignal'>;

export function fetchLayers(api: ApiClient, projectId: string): Promise<Layer[]> {
  return api.requestJson('GET', `/projects/${projectId}/layers`);
}

export function createLayer(
  api: ApiClient,
  projectId: string,
  fields: { name: string; color: string },
  transfer: LayerTransfer,
): Promise<Layer> {
  const path = `/projects/${projectId}/layers`;
  return api.uploadFile(path, { ...transfer, mime: GEOJSON_MIME, fields });
}

export function replaceLayerFile(
  api: ApiClient,
  layerId: string,
  transfer: LayerTransfer,
): Promise<Layer> {
  const path = `/layers/${layerId}/geojson`;
  return api.uploadFile(path, { ...transfer, method: 'PUT', mime: GEOJSON_MIME });
}

export function updateLayer(api: ApiClient, layerId: string, body: LayerUpdate): Promise<Layer> {
  return api.requestJson('PATCH', `/layers/${layerId}`, { body });
}

export async function deleteLayer(api: ApiClient, layerId: string): Promise<void> {
  await api.requestJson('DELETE', `/layers/${layerId}`);
}
