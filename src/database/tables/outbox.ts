import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { surveys } from './surveys';

/** A survey's item stays until the server holds the survey and all of its attachments. */
export const outboxItems = sqliteTable(
  'outbox_items',
  {
    id: integer().primaryKey({ autoIncrement: true }),
    type: text({ enum: ['survey', 'attachment'] }).notNull(),
    /** The id of the survey or attachment to send. */
    refId: text().notNull().unique('outbox_items_ref_index'),
    surveyId: text()
      .notNull()
      .references(() => surveys.id),
    attempts: integer().notNull().default(0),
    nextAttemptAt: text().notNull(),
    /** Set on a survey's item once the server holds its answers. */
    isReceived: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [index('outbox_items_survey_index').on(table.surveyId)],
);
