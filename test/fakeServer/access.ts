import type { Context } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { ErrorCode } from '../../src/api/types';
import type { ServerState, StoredUser } from './state';

export class ResponseError extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: ErrorCode,
  ) {
    super(`fake server status=${status} code=${code}`);
  }
}

export function requireFound<Value>(value: Value | undefined): Value {
  if (value === undefined) {
    throw new ResponseError(404, 'not_found');
  }
  return value;
}

export function getBearerToken(context: Context): string {
  return context.req.header('Authorization')?.replace('Bearer ', '') ?? '';
}

export function requireUser(state: ServerState, context: Context): StoredUser {
  const user = state.usersByToken.get(getBearerToken(context));
  if (!user) {
    throw new ResponseError(401, 'unauthenticated');
  }
  return user;
}

export function requireMember(state: ServerState, context: Context, projectId: string): StoredUser {
  const user = requireUser(state, context);
  if (requireFound(user.roles.get(projectId)) === null) {
    throw new ResponseError(403, 'membership_removed');
  }
  return user;
}

export function requireAdmin(state: ServerState, context: Context, projectId: string): StoredUser {
  const user = requireMember(state, context, projectId);
  if (user.roles.get(projectId) !== 'admin') {
    throw new ResponseError(403, 'admin_required');
  }
  return user;
}
