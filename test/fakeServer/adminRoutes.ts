import type { Hono } from 'hono';

import type { ServerState } from './state';

export function addAdminRoutes(app: Hono, state: ServerState): void {}
