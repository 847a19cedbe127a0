import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Layer } from '../../api/types';
import type { LayerCopy } from '../../core/layers/localLayer';
import { projects } from './projects';

export const layers = sqliteTable('layers', {
  id: text().primaryKey(),
  projectId: text()
    .notNull()
    .references(() => projects.id),
  /** The layer as the server last described it. */
  metadata: text({ mode: 'json' }).$type<Layer>().notNull(),
  /** Set only after the downloaded file is verified and indexed. */
  copy: text({ mode: 'json' }).$type<LayerCopy>(),
  isVisible: integer({ mode: 'boolean' }).notNull().default(true),
  opacity: real().notNull().default(0.7),
});
