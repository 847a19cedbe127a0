import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Project, Role } from '../../api/types';

export const projects = sqliteTable('projects', {
  id: text().primaryKey(),
  name: text().notNull(),
  extent: text({ mode: 'json' }).$type<Project['extent']>().notNull(),
  role: text().$type<Role>().notNull(),
  /** False after an admin removes the user, whose own surveys stay on the phone. */
  isMember: integer({ mode: 'boolean' }).notNull(),
  pullCursor: text(),
});
