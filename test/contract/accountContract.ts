import { changePassword, createSession, registerUser, revokeSession } from '../../src/api/accounts';
import { acceptInvite, checkInvite, revokeInvite } from '../../src/api/invites';
import { fetchProjects } from '../../src/api/projects';
import {
  buildRegistration,
  createApiClient,
  createTestInvite,
  registerTestAccount,
} from '../support/apiSetup';
import { type ContractServer, expectRefusal } from './contractServer';

export function defineAccountTests(getServer: () => ContractServer): void {
  let server;
  let anonymousApi;
  let invite;

  const registerAccount = () => registerTestAccount(server.createPhone(), invite.code);

  beforeEach(async () => {
    server = getServer();
    anonymousApi = createApiClient(server.createPhone());
    invite = await createTestInvite(server.admin, server.admin.user.projectId);
  });

  it('names the project and role of a valid invite', async () => {
    expect(await checkInvite(anonymousApi, invite.code)).toEqual({
      status: 'valid',
      projectName: 'Test fire',
      role: 'surveyor',
    });
  });

  it('reveals nothing about a revoked invite', async () => {
    await revokeInvite(server.admin.api, invite.code);

    expect(await checkInvite(anonymousApi, invite.code)).toEqual({
      status: 'invalid',
      projectName: null,
      role: null,
    });
  });

  it('binds a new account to the project and role of its invite', async () => {
    const { user } = await registerAccount();

    expect(user).toMatchObject({ projectId: invite.projectId, role: 'surveyor' });
  });

  it('refuses registration with an unknown invite', async () => {
    await expectRefusal(
      registerUser(anonymousApi, buildRegistration('NOSUCH00')),
      404,
      'invite_invalid',
    );
  });

  it('refuses registration with a used-up invite', async () => {
    await registerAccount();

    await expectRefusal(registerAccount(), 410, 'invite_used_up');
  });

  it('refuses a taken email in another case without using the invite', async () => {
    const email = server.surveyor.user.email.toUpperCase();

    await expectRefusal(
      registerUser(anonymousApi, { ...buildRegistration(invite.code), email }),
      409,
      'email_taken',
    );

    expect(await checkInvite(anonymousApi, invite.code)).toMatchObject({ status: 'valid' });
  });

  it('does not demote an admin who accepts a surveyor invite', async () => {
    expect(await acceptInvite(server.admin.api, invite.code)).toMatchObject({ role: 'admin' });
  });

  it('signs in with an email in another case', async () => {
    const { credentials, user } = server.surveyor;

    const session = await createSession(anonymousApi, {
      ...credentials,
      email: user.email.toUpperCase(),
    });

    expect(session.user).toEqual(user);
  });

  it('refuses a wrong password', async () => {
    const credentials = { ...server.surveyor.credentials, password: 'not the password' };

    await expectRefusal(createSession(anonymousApi, credentials), 401, 'invalid_credentials');
  });

  it('refuses a token after sign-out', async () => {
    const { api } = await registerAccount();

    await revokeSession(api);

    await expectRefusal(fetchProjects(api), 401, 'unauthenticated');
  });

  it('refuses a wrong current password without a 401', async () => {
    const body = { currentPassword: 'not the password', newPassword: 'a new password' };

    await expectRefusal(changePassword(server.surveyor.api, body), 403, 'wrong_password');
  });

  it('ends the other sessions when the password changes', async () => {
    const { api, credentials } = await registerAccount();
    const { token } = await createSession(anonymousApi, credentials);

    await changePassword(api, {
      currentPassword: credentials.password,
      newPassword: 'a new password',
    });

    const otherApi = createApiClient(server.createPhone(), token);
    await expectRefusal(fetchProjects(otherApi), 401, 'unauthenticated');
  });
}
