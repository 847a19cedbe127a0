import type { Form, FormStep, Role } from '../../src/api/types';
import { Database, type Executor } from '../../src/database/database';
import { type AppServices, createAppServices } from '../../src/services/appServices';
import type { UserServices } from '../../src/services/userServices';
import { buildForm } from '../factories/forms';
import { FakePhone } from '../fakeAdapters/fakePhone';
import type { NodeSqlConnection } from '../fakeAdapters/nodeSqlConnection';
import { FakeServer } from '../fakeServer/fakeServer';
import type { StoredUser } from '../fakeServer/state';

/** A signed-in user on one phone. Sync runs only when the test calls `runSync`. */
export interface PhoneContext {
  projectId: string;
  form: Form;
  user: { id: string };
  phone: FakePhone;
  services: UserServices;
}

/** A phone that talks to the fake server. */
export interface TestContext extends PhoneContext {
  fakeServer: FakeServer;
  user: StoredUser;
  appServices: AppServices;
}

export function createPhone(fakeServer: FakeServer): FakePhone {
  return new FakePhone((request) => fakeServer.handleRequest(request));
}

export function getUserServices({ accountService }: AppServices): UserServices {
  const { session } = accountService.store.getState();
  if (session.status !== 'signed_in') {
    throw new Error(`session status=${session.status}, expected signed_in`, { cause: session });
  }
  return session.services;
}

/** Signs `user` in on a new phone, and syncs once. */
export async function signInOnNewPhone(
  { fakeServer, projectId, form }: Pick<TestContext, 'fakeServer' | 'projectId' | 'form'>,
  user: StoredUser,
): Promise<TestContext> {
  const phone = createPhone(fakeServer);
  const appServices = createAppServices(phone.startProcess());
  await appServices.accountService.signIn({ email: user.email, password: user.password });
  const services = getUserServices(appServices);
  await services.syncService.runSync();
  return { fakeServer, projectId, form, user, phone, appServices, services };
}

export function createTestContext({
  role,
  ...formOverrides
}: { role?: Role; steps?: FormStep[] } = {}): Promise<TestContext> {
  const fakeServer = new FakeServer();
  const projectId = fakeServer.addProject();
  const form = fakeServer.publishForm(buildForm(projectId, formOverrides));
  return signInOnNewPhone({ fakeServer, projectId, form }, fakeServer.addUser(projectId, role));
}

/** Terminates the app's process, and returns the context of its next launch. */
export async function restartServices(context: TestContext): Promise<TestContext> {
  const appServices = createAppServices(context.phone.startProcess());
  await appServices.accountService.restoreSession();
  return { ...context, appServices, services: getUserServices(appServices) };
}

export function getSqlConnection({ phone, user }: PhoneContext): NodeSqlConnection {
  const connection = phone.sqlConnections.get(`user-${user.id}.db`);
  if (!connection) {
    throw new Error(`the phone has no database for userId=${user.id}`);
  }
  return connection;
}

/** Returns direct access to the user's database, for use while no service is running. */
export function getExecutor(context: PhoneContext): Executor {
  return new Database(getSqlConnection(context)).executor;
}
