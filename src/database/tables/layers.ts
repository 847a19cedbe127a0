import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Layer } from '../../api/types';
import { projects } from './projects';

export const layers = sqliteTable('layers', {
  id: text().primaryKey(),
  projectId: text()
    .notNull()
    .references(() => projects.id),
  /** The layer as the server last described it. */
  metadata: text({ mode: 'json' }).$type<Layer>().notNull(),
});
