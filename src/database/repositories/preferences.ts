import { eq } from 'drizzle-orm';

import type { Executor } from '../database';
import { preferences } from '../tables/preferences';

export async function getPreference(executor: Executor, key: string): Promise<string | null> {
  const [row] = await executor.select().from(preferences).where(eq(preferences.key, key));
  return row?.value ?? null;
}

export async function setPreference(executor: Executor, key: string, value: string): Promise<void> {
  await executor
    .insert(preferences)
    .values({ key, value })
    .onConflictDoUpdate({ target: preferences.key, set: { value } });
}
