import { eq } from 'drizzle-orm';

import type { FormDraft } from '../../core/forms/formDraft';
import type { Executor } from '../database';
import { formDrafts } from '../tables/forms';

export async function listFormDrafts(executor: Executor, projectId: string): Promise<FormDraft[]> {
  return executor.select().from(formDrafts).where(eq(formDrafts.projectId, projectId));
}

export async function saveFormDraft(executor: Executor, draft: FormDraft): Promise<void> {
  await executor
    .insert(formDrafts)
    .values(draft)
    .onConflictDoUpdate({ target: formDrafts.id, set: draft });
}

export async function deleteFormDraft(executor: Executor, draftId: string): Promise<void> {
  await executor.delete(formDrafts).where(eq(formDrafts.id, draftId));
}
