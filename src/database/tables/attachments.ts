import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { AttachmentKind, LocationSource, PhotoSource } from '../../api/types';
import type { UploadState } from '../../core/surveys/survey';
import { surveys } from './surveys';

export const attachments = sqliteTable(
  'attachments',
  {
    id: text().primaryKey(),
    surveyId: text()
      .notNull()
      .references(() => surveys.id, { onDelete: 'cascade' }),
    fieldId: text().notNull(),
    position: integer().notNull(),
    kind: text().$type<AttachmentKind>().notNull(),
    mime: text().notNull(),
    bytes: integer().notNull(),
    sha256: text().notNull(),
    fileName: text(),
    caption: text(),
    takenAt: text(),
    lat: real(),
    lon: real(),
    accuracyM: real(),
    source: text().$type<PhotoSource>(),
    locationSource: text().$type<LocationSource>(),
    width: integer(),
    height: integer(),
    localPath: text(),
    thumbnailPath: text(),
    remoteUrl: text(),
    uploadState: text().$type<UploadState>().notNull(),
  },
  (table) => [index('attachments_survey_index').on(table.surveyId, table.position)],
);
