import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Location, PhotoSource } from '../../api/types';
import type { AppErrorCode } from '../../core/errors';
import type { PhotoLocation } from '../../core/photos/photoMetadata';
import { surveys } from './surveys';

const captureColumns = {
  id: text().primaryKey(),
  surveyId: text()
    .notNull()
    .references(() => surveys.id, { onDelete: 'cascade' }),
  fieldId: text().notNull(),
  source: text().$type<PhotoSource>().notNull(),
};

/** At most one row: the last picker that was opened, until its result is queued. */
export const captureRequests = sqliteTable('capture_requests', {
  ...captureColumns,
  startedAt: text().notNull(),
  startFix: text({ mode: 'json' }).$type<Location>(),
});

/** Photos that have been taken or picked, and are not attachments yet, in rowid order. */
export const queuedPhotos = sqliteTable('queued_photos', {
  ...captureColumns,
  pickedUri: text().notNull(),
  captureTime: text(),
  location: text({ mode: 'json' }).$type<PhotoLocation>(),
  attemptCount: integer().notNull(),
  errorCode: text().$type<AppErrorCode>(),
});
