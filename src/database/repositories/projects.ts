import { desc, eq, getTableColumns } from 'drizzle-orm';

import type { Project } from '../../api/types';
import { upsertRows } from '../bulkUpsert';
import type { Executor } from '../database';
import { projects } from '../tables/projects';

type ProjectRow = typeof projects.$inferSelect;

export type LocalProject = Omit<ProjectRow, 'pullCursor'>;

/** Returns current memberships first. */
export async function listProjects(executor: Executor): Promise<LocalProject[]> {
  const { pullCursor, ...columns } = getTableColumns(projects);
  return executor.select(columns).from(projects).orderBy(desc(projects.isMember), projects.name);
}

export async function getPullCursor(executor: Executor, projectId: string): Promise<string | null> {
  const [row] = await executor.select().from(projects).where(eq(projects.id, projectId));
  return row?.pullCursor ?? null;
}

export async function saveMemberships(executor: Executor, memberships: Project[]): Promise<void> {
  const rows = memberships.map((project) => ({ ...project, isMember: true }));
  await upsertRows(executor, projects, rows);
}

export async function updateProjectState(
  executor: Executor,
  projectId: string,
  state: Partial<Pick<ProjectRow, 'isMember' | 'pullCursor'>>,
): Promise<void> {
  await executor.update(projects).set(state).where(eq(projects.id, projectId));
}
