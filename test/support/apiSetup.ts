// Builds projects through the API alone, so that it works on the fake and the real server.
import { randomUUID } from 'node:crypto';

import { registerUser } from '../../src/api/accounts';
import { ApiClient } from '../../src/api/client';
import { createForm } from '../../src/api/forms';
import { createInvite } from '../../src/api/invites';
import { createProject } from '../../src/api/projects';
import type {
  Credentials,
  Form,
  FormStep,
  Invite,
  InviteCreate,
  Registration,
  User,
} from '../../src/api/types';
import { createAppServices } from '../../src/services/appServices';
import { buildForm } from '../factories/forms';
import type { FakePhone } from '../fakeAdapters/fakePhone';
import { getUserServices, type PhoneContext } from './testContext';

const DAY_MS = 86_400_000;

export interface TestAccount {
  user: User;
  credentials: Credentials;
  phone: FakePhone;
  api: ApiClient;
}

export function createApiClient(phone: FakePhone, token?: string): ApiClient {
  const authentication =
    token === undefined ? undefined : { getToken: () => token, onTokenRefused: () => undefined };
  return new ApiClient(phone.startProcess(), authentication);
}

export function buildRegistration(inviteCode: string): Registration {
  return {
    inviteCode,
    name: 'Test Member',
    email: `${randomUUID()}@example.org`,
    password: randomUUID(),
  };
}

export async function registerTestAccount(
  phone: FakePhone,
  inviteCode: string,
): Promise<TestAccount> {
  const registration = buildRegistration(inviteCode);
  const { user, token } = await registerUser(createApiClient(phone), registration);
  const credentials = { email: registration.email, password: registration.password };
  return { user, credentials, phone, api: createApiClient(phone, token) };
}

export function createTestInvite(
  admin: TestAccount,
  projectId: string,
  overrides: Partial<InviteCreate> = {},
): Promise<Invite> {
  const expiresAt = new Date(Date.now() + DAY_MS).toISOString();
  return createInvite(admin.api, projectId, {
    role: 'surveyor',
    maxUses: 1,
    expiresAt,
    ...overrides,
  });
}

/** Creates a project, and returns its one form. */
export async function createProjectWithForm(admin: TestAccount, steps?: FormStep[]): Promise<Form> {
  const project = await createProject(admin.api, {
    name: 'Test fire',
    extent: [150.1, -35.8, 150.3, -35.6],
  });
  const form = buildForm(project.id);
  return createForm(admin.api, project.id, {
    name: form.name,
    steps: steps ?? form.steps,
    layerIds: [],
  });
}

/** Starts the app's services on `phone` as `account`, and syncs once. */
export async function signInAccount(
  phone: FakePhone,
  { user, credentials }: TestAccount,
  form: Form,
): Promise<PhoneContext> {
  const appServices = createAppServices(phone.startProcess());
  await appServices.accountService.signIn(credentials);
  const services = getUserServices(appServices);
  await services.syncService.runSync();
  return { phone, user, services, form, projectId: form.projectId };
}
