import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Form } from '../../api/types';
import { upsertRows } from '../bulkUpsert';
import type { Executor } from '../database';
import { forms, formVersions } from '../tables/forms';

export type FormVersion = typeof formVersions.$inferSelect;

/** Returns the current version of each of the project's forms, published or not. */
export async function listForms(executor: Executor, projectId: string): Promise<Form[]> {
  return executor
    .select({ ...getTableColumns(forms), name: formVersions.name, steps: formVersions.steps })
    .from(forms)
    .innerJoin(
      formVersions,
      and(eq(formVersions.formId, forms.id), eq(formVersions.version, forms.version)),
    )
    .where(eq(forms.projectId, projectId))
    .orderBy(sql`${formVersions.name} COLLATE NOCASE`);
}

export async function getFormVersion(
  executor: Executor,
  formId: string,
  version: number,
): Promise<FormVersion> {
  const [row] = await executor
    .select()
    .from(formVersions)
    .where(and(eq(formVersions.formId, formId), eq(formVersions.version, version)));
  if (!row) {
    throw new Error(`form_versions has no row for formId=${formId} version=${version}`);
  }
  return row;
}

export async function listFormVersionNames(
  executor: Executor,
): Promise<Omit<FormVersion, 'steps'>[]> {
  const { steps, ...columns } = getTableColumns(formVersions);
  return executor.select(columns).from(formVersions);
}

export async function saveFormVersion(executor: Executor, form: Form): Promise<void> {
  const { id: formId, version, name, steps } = form;
  await executor
    .insert(formVersions)
    .values({ formId, version, name, steps })
    .onConflictDoNothing();
}

/** Never lowers a form's version, because a slow pull can arrive after a later save. */
export async function saveCurrentForms(transaction: Executor, currentForms: Form[]): Promise<void> {
  for (const form of currentForms) {
    await saveFormVersion(transaction, form);
  }
  const rows = await transaction.select({ id: forms.id, version: forms.version }).from(forms);
  const storedVersions = new Map(rows.map(({ id, version }) => [id, version]));
  const newestForms = currentForms.filter(
    (form) => form.version >= (storedVersions.get(form.id) ?? 0),
  );
  await upsertRows(transaction, forms, newestForms);
}
