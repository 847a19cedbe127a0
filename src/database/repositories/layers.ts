import { and, eq, notInArray, type SQL, sql } from 'drizzle-orm';

import type { Layer } from '../../api/types';
import type { LayerDisplay, LocalLayer } from '../../core/layers/localLayer';
import { upsertRows } from '../bulkUpsert';
import type { Executor } from '../database';
import { layers } from '../tables/layers';

async function selectLayers(executor: Executor, condition?: SQL): Promise<LocalLayer[]> {
  // Rows are inserted in the server's order, which is the order of upload.
  const rows = await executor
    .select()
    .from(layers)
    .where(condition)
    .orderBy(sql`rowid`);
  return rows.map(({ metadata, ...localState }) => ({ ...metadata, ...localState }));
}

export function listLayers(executor: Executor, projectId: string): Promise<LocalLayer[]> {
  return selectLayers(executor, eq(layers.projectId, projectId));
}

export async function findLayer(executor: Executor, layerId: string): Promise<LocalLayer | null> {
  const [layer] = await selectLayers(executor, eq(layers.id, layerId));
  return layer ?? null;
}

/** Returns the path of every downloaded copy, across projects. */
export async function listCopyPaths(executor: Executor): Promise<string[]> {
  return (await selectLayers(executor)).flatMap((layer) => layer.copy?.localPath ?? []);
}

export async function updateLayerState(
  executor: Executor,
  layerId: string,
  state: Partial<LayerDisplay & Pick<LocalLayer, 'copy'>>,
): Promise<void> {
  await executor.update(layers).set(state).where(eq(layers.id, layerId));
}

/** Stores the server's description of each layer, and keeps this phone's state of it. */
export async function saveLayers(executor: Executor, serverLayers: Layer[]): Promise<void> {
  const rows = serverLayers.map((layer) => ({
    id: layer.id,
    projectId: layer.projectId,
    metadata: layer,
  }));
  await upsertRows(executor, layers, rows);
}

/** Makes the project's layers equal to `currentLayers`. Returns the copy paths of deleted rows. */
export async function replaceLayers(
  transaction: Executor,
  projectId: string,
  currentLayers: Layer[],
): Promise<string[]> {
  const currentIds = currentLayers.map((layer) => layer.id);
  const isDeleted = and(eq(layers.projectId, projectId), notInArray(layers.id, currentIds));
  const deletedLayers = await selectLayers(transaction, isDeleted);
  await transaction.delete(layers).where(isDeleted);
  await saveLayers(transaction, currentLayers);
  return deletedLayers.flatMap((layer) => layer.copy?.localPath ?? []);
}
