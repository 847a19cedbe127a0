import { randomUUID } from 'node:crypto';

import { sumBy } from 'es-toolkit/math/sumBy';
import type { Hono } from 'hono';

import type {
  Invite,
  InviteCreate,
  Member,
  MemberUpdate,
  ProjectOverview,
  Role,
} from '../../src/api/types';
import { requireAdmin, requireFound, ResponseError } from './access';
import { getInviteStatus } from './accountRoutes';
import { addReviewRoutes, findSurveys } from './reviewRoutes';
import type { ServerState, StoredUser } from './state';

const STATES_BY_STATUS = {
  valid: 'active',
  invalid: 'revoked',
  expired: 'expired',
  used_up: 'used_up',
} as const;

function describeInvite(state: ServerState, invite: Omit<Invite, 'state'>): Invite {
  return { ...invite, state: STATES_BY_STATUS[getInviteStatus(state, invite.code)] };
}

function listInvites(state: ServerState, projectId: string): Invite[] {
  return [...state.invites.values()]
    .filter((invite) => invite.projectId === projectId)
    .map((invite) => describeInvite(state, invite))
    .reverse();
}

function revokeActiveInvites(state: ServerState, projectId: string, roles: Role[]): void {
  for (const invite of listInvites(state, projectId)) {
    if (invite.state === 'active' && roles.includes(invite.role)) {
      requireFound(state.invites.get(invite.code)).revoked = true;
    }
  }
}

function describeMember(state: ServerState, projectId: string, user: StoredUser): Member {
  const surveys = findSurveys(state, projectId, { authorId: user.id });
  const submissionTimes = surveys.map((survey) => survey.submittedAt).sort();
  return {
    userId: user.id,
    name: user.name,
    email: user.email,
    role: requireFound(user.roles.get(projectId) ?? undefined),
    joinedAt: user.createdAt,
    surveyCount: surveys.length,
    lastSubmittedAt: submissionTimes.at(-1) ?? null,
  };
}

function listMembers(state: ServerState, projectId: string): Member[] {
  return state.users
    .filter((user) => user.roles.get(projectId))
    .map((user) => describeMember(state, projectId, user))
    .sort((first, second) => first.name.localeCompare(second.name));
}

function countMembers(state: ServerState, projectId: string, role: Role): number {
  return state.users.filter((user) => user.roles.get(projectId) === role).length;
}

/** A null `role` removes the member. */
function setRole(
  state: ServerState,
  projectId: string,
  userId: string,
  role: Role | null,
): StoredUser {
  const user = requireFound(
    state.users.find(({ id, roles }) => id === userId && roles.get(projectId)),
  );
  if (user.roles.get(projectId) === 'admin' && role !== 'admin') {
    if (countMembers(state, projectId, 'admin') === 1) {
      throw new ResponseError(409, 'last_admin');
    }
    revokeActiveInvites(state, projectId, ['admin']);
  }
  user.roles.set(projectId, role);
  return user;
}

function buildOverview(
  state: ServerState,
  projectId: string,
  todayStartsAt?: string,
): ProjectOverview {
  const layers = [...state.layers.values()].filter(({ layer }) => layer.projectId === projectId);
  return {
    surveyCount: findSurveys(state, projectId, {}).length,
    receivedTodayCount: findSurveys(state, projectId, { receivedFrom: todayStartsAt }).length,
    rejectedCount: findSurveys(state, projectId, { status: 'rejected' }).length,
    publishedFormCount: state.listCurrentForms(projectId).filter((form) => form.published).length,
    activeInviteCount: listInvites(state, projectId).filter((invite) => invite.state === 'active')
      .length,
    layerCount: layers.length,
    layerBytes: sumBy(layers, ({ layer }) => layer.bytes),
    surveyorCount: countMembers(state, projectId, 'surveyor'),
    adminCount: countMembers(state, projectId, 'admin'),
  };
}

export function addAdminRoutes(app: Hono, state: ServerState): void {
  addReviewRoutes(app, state);

  app.get('/projects/:projectId/overview', (context) => {
    const { projectId } = context.req.param();
    requireAdmin(state, context, projectId);
    return context.json(buildOverview(state, projectId, context.req.query('todayStartsAt')));
  });

  app.get('/projects/:projectId/members', (context) => {
    const { projectId } = context.req.param();
    requireAdmin(state, context, projectId);
    return context.json(listMembers(state, projectId));
  });

  app.patch('/projects/:projectId/members/:userId', async (context) => {
    const { projectId, userId } = context.req.param();
    requireAdmin(state, context, projectId);
    const { role } = await context.req.json<MemberUpdate>();
    return context.json(describeMember(state, projectId, setRole(state, projectId, userId, role)));
  });

  app.delete('/projects/:projectId/members/:userId', (context) => {
    const { projectId, userId } = context.req.param();
    requireAdmin(state, context, projectId);
    setRole(state, projectId, userId, null);
    if (context.req.query('revokeInvites') === 'true') {
      revokeActiveInvites(state, projectId, ['admin', 'surveyor']);
    }
    return context.body(null, 204);
  });

  app.get('/projects/:projectId/invites', (context) => {
    const { projectId } = context.req.param();
    requireAdmin(state, context, projectId);
    return context.json(listInvites(state, projectId));
  });

  app.post('/projects/:projectId/invites', async (context) => {
    const { projectId } = context.req.param();
    requireAdmin(state, context, projectId);
    const invite = {
      ...(await context.req.json<InviteCreate>()),
      code: randomUUID().slice(0, 8).toUpperCase(),
      projectId,
      uses: 0,
      revoked: false,
      createdAt: new Date().toISOString(),
    };
    state.invites.set(invite.code, invite);
    return context.json(describeInvite(state, invite), 201);
  });

  app.post('/invites/:code/revoke', (context) => {
    const invite = requireFound(state.invites.get(context.req.param('code')));
    requireAdmin(state, context, invite.projectId);
    invite.revoked = true;
    return context.json(describeInvite(state, invite));
  });
}
