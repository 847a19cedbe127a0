import type { ApiClient } from './client';
import type { Project, ProjectCreate, ProjectOverview, ProjectUpdate } from './types';

export function fetchProjects(api: ApiClient): Promise<Project[]> {
  return api.requestJson('GET', '/projects');
}

export function createProject(api: ApiClient, body: ProjectCreate): Promise<Project> {
  return api.requestJson('POST', '/projects', { body });
}

export function updateProject(
  api: ApiClient,
  projectId: string,
  body: ProjectUpdate,
): Promise<Project> {
  return api.requestJson('PATCH', `/projects/${projectId}`, { body });
}

export function fetchProjectOverview(
  api: ApiClient,
  projectId: string,
  todayStartsAt: string,
): Promise<ProjectOverview> {
  return api.requestJson('GET', `/projects/${projectId}/overview`, { query: { todayStartsAt } });
}
