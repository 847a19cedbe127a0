import { randomBytes, randomUUID } from 'node:crypto';

import { omit } from 'es-toolkit/object/omit';

import { uploadAttachment } from '../../src/api/attachments';
import { acceptInvite } from '../../src/api/invites';
import { putSurvey } from '../../src/api/submissions';
import type { Form, Survey, SurveySubmission } from '../../src/api/types';
import { buildAttachment } from '../factories/attachments';
import { SITE_LOCATION } from '../fakeAdapters/fakeLocation';
import { FakePhone } from '../fakeAdapters/fakePhone';
import { FakeServer } from '../fakeServer/fakeServer';
import {
  createProjectWithForm,
  createTestInvite,
  registerTestAccount,
  type TestAccount,
} from '../support/apiSetup';
import { startRealServer } from '../support/realServer';
import { createPhone } from '../support/testContext';

/** One implementation of the API, with two accounts that the tests share. */
export interface ContractServer {
  admin: TestAccount;
  surveyor: TestAccount;
  createPhone(): FakePhone;
  stopServer(): Promise<void>;
}

async function addAccounts(server, adminInviteCode: string): Promise<ContractServer> {
  const admin = await registerTestAccount(server.createPhone(), adminInviteCode);
  const { code } = await createTestInvite(admin, admin.user.projectId);
  return { ...server, admin, surveyor: await registerTestAccount(server.createPhone(), code) };
}

export function startFakeContractServer(): Promise<ContractServer> {
  const fakeServer = new FakeServer();
  const { code } = fakeServer.addInvite(fakeServer.addProject(), { role: 'admin' });
  return addAccounts(
    { createPhone: () => createPhone(fakeServer), stopServer: async () => {} },
    code,
  );
}

export async function startRealContractServer(): Promise<ContractServer> {
  const { apiUrl, createProject, stopServer } = await startRealServer({ isSeeded: false });
  const code = await createProject('Test fire');
  return addAccounts({ createPhone: () => new FakePhone(fetch, apiUrl), stopServer }, code);
}

/** A new project with one form, which keeps one test's data apart from the others'. */
export class TestProject {
  private constructor(
    readonly admin: TestAccount,
    readonly surveyor: TestAccount,
    readonly form: Form,
  ) {}

  static async createProject({ admin, surveyor }: ContractServer): Promise<TestProject> {
    const form = await createProjectWithForm(admin);
    await acceptInvite(surveyor.api, (await createTestInvite(admin, form.projectId)).code);
    return new TestProject(admin, surveyor, form);
  }

  get id(): string {
    return this.form.projectId;
  }

  /** Stores a photo on the surveyor's phone, and returns its manifest entry. */
  createPhoto() {
    const content = new Uint8Array(randomBytes(64));
    const photo = omit(buildAttachment(content), ['remoteUrl']);
    this.surveyor.phone.fileSystem.files.set(photo.id, content);
    return photo;
  }

  submitSurvey(
    overrides: Partial<SurveySubmission> = {},
    surveyId: string = randomUUID(),
    author = this.surveyor,
  ): Promise<Survey> {
    const timestamp = '2027-01-08T00:04:00Z';
    return putSurvey(author.api, surveyId, {
      submissionId: randomUUID(),
      projectId: this.id,
      formId: this.form.id,
      formVersion: this.form.version,
      siteLabel: '14 Ridge Road',
      location: SITE_LOCATION,
      answers: {},
      attachments: [],
      createdAt: timestamp,
      updatedAt: timestamp,
      submittedAt: timestamp,
      ...overrides,
    });
  }

  uploadPhoto(survey: Survey, photo, fileUri: string = photo.id) {
    return uploadAttachment(this.surveyor.api, { ...photo, surveyId: survey.id }, { fileUri });
  }

  rejectSurvey({ id, submissionId }: Survey, reviewer = this.admin): Promise<Survey> {
    const body = { submissionId, reason: 'Check the roof' };
    return reviewer.api.requestJson('POST', `/surveys/${id}/reject`, { body });
  }
}

export function expectRefusal(request: Promise<unknown>, httpStatus: number, code: string) {
  return expect(request).rejects.toMatchObject({ httpStatus, code });
}
