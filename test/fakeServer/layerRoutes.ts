import type { Hono } from 'hono';

import { requireMember } from './access';
import type { ServerState } from './state';

export function addLayerRoutes(app: Hono, state: ServerState): void {
  app.get('/projects/:projectId/layers', (context) => {
    const { projectId } = context.req.param();
    requireMember(state, context, projectId);
    const layers = [...state.layers.values()].map(({ layer }) => layer);
    return context.json(layers.filter((layer) => layer.projectId === projectId));
  });
}
