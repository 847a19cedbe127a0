import { randomUUID } from 'node:crypto';

import type { Hono } from 'hono';

import type {
  AuthSession,
  Credentials,
  InviteStatus,
  PasswordChange,
  Project,
  Registration,
  User,
} from '../../src/api/types';
import { getBearerToken, requireFound, requireUser, ResponseError } from './access';
import type { ServerState, StoredUser } from './state';

function listProjects(state: ServerState, user: StoredUser): Project[] {
  return [...user.roles].flatMap(([projectId, role]) =>
    role ? [{ ...requireFound(state.projects.get(projectId)), role }] : [],
  );
}

function describeUser(state: ServerState, user: StoredUser): User {
  const { password, roles, ...account } = user;
  const [project] = listProjects(state, user);
  return { ...account, projectId: project?.id ?? null, role: project?.role ?? null };
}

function createSession(state: ServerState, user: StoredUser): AuthSession {
  const token = randomUUID();
  state.usersByToken.set(token, user);
  return { token, user: describeUser(state, user) };
}

function findUser(state: ServerState, email: string): StoredUser | undefined {
  return state.users.find((user) => user.email === email.toLowerCase());
}

export function getInviteStatus(state: ServerState, code: string): InviteStatus {
  const invite = state.invites.get(code);
  if (!invite || invite.revoked) {
    return 'invalid';
  }
  if (Date.parse(invite.expiresAt) <= Date.now()) {
    return 'expired';
  }
  return invite.uses < invite.maxUses ? 'valid' : 'used_up';
}

function redeemInvite(state: ServerState, code: string, user: StoredUser): Project {
  const status = getInviteStatus(state, code);
  if (status !== 'valid') {
    throw new ResponseError(status === 'invalid' ? 404 : 410, `invite_${status}`);
  }
  const invite = requireFound(state.invites.get(code));
  const currentRole = user.roles.get(invite.projectId);
  const role = currentRole === 'admin' ? currentRole : invite.role;
  if (role !== currentRole) {
    invite.uses += 1;
    user.roles.set(invite.projectId, role);
  }
  return { ...requireFound(state.projects.get(invite.projectId)), role };
}

export function addAccountRoutes(app: Hono, state: ServerState): void {
  app.get('/invites/:code/check', (context) => {
    const { code } = context.req.param();
    const status = getInviteStatus(state, code);
    const invite = status === 'valid' ? state.invites.get(code) : undefined;
    const project = invite && state.projects.get(invite.projectId);
    return context.json({ status, projectName: project?.name ?? null, role: invite?.role ?? null });
  });

  app.post('/invites/:code/accept', (context) =>
    context.json(redeemInvite(state, context.req.param('code'), requireUser(state, context))),
  );

  app.post('/auth/register', async (context) => {
    const { inviteCode, name, email, password } = await context.req.json<Registration>();
    if (findUser(state, email)) {
      throw new ResponseError(409, 'email_taken');
    }
    const user: StoredUser = {
      id: randomUUID(),
      name,
      email: email.toLowerCase(),
      password,
      createdAt: new Date().toISOString(),
      roles: new Map(),
    };
    redeemInvite(state, inviteCode, user);
    state.users.push(user);
    return context.json(createSession(state, user), 201);
  });

  app.post('/auth/login', async (context) => {
    const { email, password } = await context.req.json<Credentials>();
    const user = findUser(state, email);
    if (user?.password !== password) {
      throw new ResponseError(401, 'invalid_credentials');
    }
    return context.json(createSession(state, user));
  });

  app.post('/auth/logout', (context) => {
    state.usersByToken.delete(getBearerToken(context));
    return context.body(null, 204);
  });

  app.put('/auth/password', async (context) => {
    const user = requireUser(state, context);
    const { currentPassword, newPassword } = await context.req.json<PasswordChange>();
    if (user.password !== currentPassword) {
      throw new ResponseError(403, 'wrong_password');
    }
    user.password = newPassword;
    for (const [token, tokenUser] of state.usersByToken) {
      if (tokenUser === user && token !== getBearerToken(context)) {
        state.usersByToken.delete(token);
      }
    }
    return context.body(null, 204);
  });

  app.get('/auth/me', (context) => context.json(describeUser(state, requireUser(state, context))));

  app.get('/projects', (context) => context.json(listProjects(state, requireUser(state, context))));
}
