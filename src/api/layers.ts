import type { ApiClient } from './client';
import type { Layer } from './types';

export function fetchLayers(api: ApiClient, projectId: string): Promise<Layer[]> {
  return api.requestJson('GET', `/projects/${projectId}/layers`);
}
