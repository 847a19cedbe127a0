import { and, eq, notInArray } from 'drizzle-orm';

import type { Layer } from '../../api/types';
import { upsertRows } from '../bulkUpsert';
import type { Executor } from '../database';
import { layers } from '../tables/layers';

/** Makes the project's layer metadata equal to `currentLayers`. */
export async function replaceLayers(
  transaction: Executor,
  projectId: string,
  currentLayers: Layer[],
): Promise<void> {
  const currentIds = currentLayers.map((layer) => layer.id);
  await transaction
    .delete(layers)
    .where(and(eq(layers.projectId, projectId), notInArray(layers.id, currentIds)));
  const rows = currentLayers.map((layer) => ({ id: layer.id, projectId, metadata: layer }));
  await upsertRows(transaction, layers, rows);
}
