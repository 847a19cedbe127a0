import { createTestContext, getUserServices } from '../../../../test/support/testContext';
import { holdNextRequest, SURVEY_PULL } from '../../../../test/sync/faults';
import { runSync, waitUntilIdle } from '../../../../test/sync/syncSteps';
import { createAppServices } from '../../appServices';

async function getSessionAfterRelaunch(phone) {
  const { accountService } = createAppServices(phone.startProcess());
  await accountService.restoreSession();
  return accountService.store.getState().session;
}

afterEach(() => jest.restoreAllMocks());

it('keeps the email of an expired session across a restart', async () => {
  const context = await createTestContext();
  context.fakeServer.expireSessions();

  await runSync(context);

  expect(await getSessionAfterRelaunch(context.phone)).toEqual({
    status: 'signed_out',
    lastEmail: context.user.email,
  });
});

it('ignores a late 401 for the token of an earlier session', async () => {
  const context = await createTestContext();
  const { accountService } = context.appServices;
  const pull = holdNextRequest(context.fakeServer, SURVEY_PULL);
  const run = runSync(context);
  await pull.arrival;
  context.fakeServer.expireSessions();
  await accountService.signIn({ email: context.user.email, password: context.user.password });

  pull.releaseRequest();
  await run;

  expect(accountService.store.getState().session.status).toBe('signed_in');
});

it('revokes the token on the server at sign-out', async () => {
  const { appServices, fakeServer } = await createTestContext();

  await appServices.accountService.signOut();
  await waitUntilIdle();

  expect(fakeServer.state.usersByToken.size).toBe(0);
});

it('removes the token and the email at an offline sign-out', async () => {
  const { appServices, phone } = await createTestContext();
  phone.network.setStatus('disconnected');

  await appServices.accountService.signOut();

  expect(phone.secureStorage.values.size).toBe(0);
  expect(await getSessionAfterRelaunch(phone)).toEqual({ status: 'signed_out', lastEmail: null });
});

it('ignores a token that outlived an uninstall in the keychain', async () => {
  const { phone } = await createTestContext();

  phone.deviceStorage.values.clear();

  expect(await getSessionAfterRelaunch(phone)).toEqual({ status: 'signed_out', lastEmail: null });
});

it('asks for sign-in when the keystore cannot decrypt the token', async () => {
  const { phone, user } = await createTestContext();
  jest.spyOn(console, 'warn').mockImplementation();

  jest.spyOn(phone.secureStorage, 'getItem').mockRejectedValue(new Error('Could not decrypt'));

  expect(await getSessionAfterRelaunch(phone)).toEqual({
    status: 'signed_out',
    lastEmail: user.email,
  });
});

it('creates one set of services for concurrent restores', async () => {
  const { phone } = await createTestContext();
  const appServices = createAppServices(phone.startProcess());
  const restoreServices = () =>
    appServices.accountService.restoreSession().then(() => getUserServices(appServices));

  const services = await Promise.all([restoreServices(), restoreServices()]);

  expect(new Set(services).size).toBe(1);
});
