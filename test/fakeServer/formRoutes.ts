import type { Hono } from 'hono';

import { requireFound, requireMember } from './access';
import type { ServerState } from './state';

export function addFormRoutes(app: Hono, state: ServerState): void {
  app.get('/projects/:projectId/forms', (context) => {
    const { projectId } = context.req.param();
    requireMember(state, context, projectId);
    const currentForms = [...state.formVersions.values()].flatMap((versions) => versions.slice(-1));
    return context.json(currentForms.filter((form) => form.projectId === projectId));
  });

  app.get('/forms/:formId/versions/:version', (context) => {
    const { formId, version } = context.req.param();
    const form = requireFound(state.formVersions.get(formId)?.[Number(version) - 1]);
    requireMember(state, context, form.projectId);
    return context.json(form);
  });
}
