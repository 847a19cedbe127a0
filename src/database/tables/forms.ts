import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Form, FormStep } from '../../api/types';
import type { FormBody, FormContent } from '../../core/forms/formContent';
import { projects } from './projects';

export const forms = sqliteTable('forms', {
  id: text().primaryKey(),
  projectId: text()
    .notNull()
    .references(() => projects.id),
  /** The current version. */
  version: integer().notNull(),
  layerIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  published: integer({ mode: 'boolean' }).notNull(),
  updatedAt: text().notNull(),
});

/** Immutable, and never deleted: a survey always opens on the version that it started with. */
export const formVersions = sqliteTable(
  'form_versions',
  {
    formId: text().notNull(),
    version: integer().notNull(),
    name: text().notNull(),
    steps: text({ mode: 'json' }).$type<FormStep[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.formId, table.version] })],
);

/** The form builder's unsaved edits. */
export const formDrafts = sqliteTable('form_drafts', {
  id: text().primaryKey(),
  projectId: text()
    .notNull()
    .references(() => projects.id),
  baseForm: text({ mode: 'json' }).$type<Form>(),
  content: text({ mode: 'json' }).$type<FormContent>().notNull(),
  unconfirmedBody: text({ mode: 'json' }).$type<FormBody>(),
});
