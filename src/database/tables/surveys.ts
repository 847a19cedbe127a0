import { foreignKey, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Rejection } from '../../api/types';
import type { AppErrorCode } from '../../core/errors';
import type { Answers, LocalSurveyStatus, SyncState } from '../../core/surveys/survey';
import { formVersions } from './forms';
import { projects } from './projects';

/** Timestamps are in the format of `Date.toISOString`, so that they sort as text. */
export const surveys = sqliteTable(
  'surveys',
  {
    id: text().primaryKey(),
    projectId: text()
      .notNull()
      .references(() => projects.id),
    formId: text().notNull(),
    formVersion: integer().notNull(),
    authorId: text().notNull(),
    authorName: text().notNull(),
    status: text().$type<LocalSurveyStatus>().notNull(),
    syncState: text().$type<SyncState>().notNull(),
    syncError: text().$type<AppErrorCode>(),
    submissionId: text(),
    siteLabel: text().notNull(),
    /** The site label and author name, normalised for search. */
    searchText: text().notNull(),
    lat: real(),
    lon: real(),
    accuracyM: real(),
    isAccuracyConfirmed: integer({ mode: 'boolean' }).notNull(),
    stepIndex: integer().notNull(),
    createdAt: text().notNull(),
    updatedAt: text().notNull(),
    submittedAt: text(),
    rejection: text({ mode: 'json' }).$type<Rejection>(),
    answers: text({ mode: 'json' }).$type<Answers>().notNull(),
  },
  (table) => [
    foreignKey({
      columns: [table.formId, table.formVersion],
      foreignColumns: [formVersions.formId, formVersions.version],
    }),
    // Covers the list's order, filters, search and counts, so that none of them reads answers.
    index('surveys_list_index').on(
      table.projectId,
      table.updatedAt,
      table.status,
      table.authorId,
      table.formId,
      table.searchText,
    ),
    index('surveys_sync_state_index').on(table.syncState),
  ],
);
