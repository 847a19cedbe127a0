import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { surveys } from './surveys';

/** Photos that have been taken or picked, and are not attachments yet. */
export const queuedPhotos = sqliteTable('queued_photos', {
  id: text().primaryKey(),
  surveyId: text()
    .notNull()
    .references(() => surveys.id, { onDelete: 'cascade' }),
  fieldId: text().notNull(),
});
