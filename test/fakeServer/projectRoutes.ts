import { randomUUID } from 'node:crypto';

import type { Context, Hono } from 'hono';

import type { Project, ProjectCreate, ProjectUpdate } from '../../src/api/types';
import { requireAdmin, requireFound, requireUser, ResponseError } from './access';
import type { ServerState, StoredUser } from './state';

export function requireAnyProjectAdmin(state: ServerState, context: Context): StoredUser {
  const user = requireUser(state, context);
  if (![...user.roles.values()].includes('admin')) {
    throw new ResponseError(403, 'admin_required');
  }
  return user;
}

function saveProject(state: ServerState, project: Omit<Project, 'role'>): Project {
  const [west, south, east, north] = project.extent;
  if (project.name === '' || west >= east || south >= north) {
    throw new ResponseError(422, 'invalid_request');
  }
  state.projects.set(project.id, project);
  return { ...project, role: 'admin' };
}

export function addProjectRoutes(app: Hono, state: ServerState): void {
  app.post('/projects', async (context) => {
    const user = requireAnyProjectAdmin(state, context);
    const { projectId, ...values } = await context.req.json<ProjectCreate>();
    const id = projectId ?? randomUUID();
    if (state.projects.has(id) && user.roles.get(id) !== 'admin') {
      throw new ResponseError(409, 'id_conflict');
    }
    const project = saveProject(state, { ...values, id });
    user.roles.set(project.id, 'admin');
    return context.json(project, 201);
  });

  app.patch('/projects/:projectId', async (context) => {
    const { projectId } = context.req.param();
    requireAdmin(state, context, projectId);
    const project = requireFound(state.projects.get(projectId));
    const body = await context.req.json<ProjectUpdate>();
    const changes = { name: body.name ?? project.name, extent: body.extent ?? project.extent };
    return context.json(saveProject(state, { ...project, ...changes }));
  });
}
