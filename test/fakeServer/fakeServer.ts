import { randomUUID } from 'node:crypto';

import { cloneDeep } from 'es-toolkit/object/cloneDeep';
import { Hono } from 'hono';

import type { ErrorCode, Form, Invite, Role } from '../../src/api/types';
import { requireFound, ResponseError } from './access';
import { addAccountRoutes } from './accountRoutes';
import { addAdminRoutes } from './adminRoutes';
import { addAttachmentRoutes } from './attachmentRoutes';
import { addFormRoutes } from './formRoutes';
import { addLayerRoutes } from './layerRoutes';
import { ServerState, type StoredUser } from './state';
import { addSurveyRoutes, rejectSubmission } from './surveyRoutes';

const DAY_MS = 86_400_000;

const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'unauthenticated',
  403: 'membership_removed',
  404: 'not_found',
  413: 'payload_too_large',
  422: 'invalid_answer',
};

/** Replaces the handling of one request. `processRequest` runs the real route. */
type Interceptor = (processRequest: () => Promise<Response>, request: Request) => Promise<Response>;

/** An in-memory implementation of the API. The contract suite keeps it equal to the real server. */
export class FakeServer {
  readonly state = new ServerState();
  /** Each entry has the form "PUT /surveys/<id>". */
  readonly requestLog: string[] = [];

  private readonly app = new Hono();
  private interceptions: { route: RegExp; interceptor: Interceptor }[] = [];

  constructor() {
    addAccountRoutes(this.app, this.state);
    addAdminRoutes(this.app, this.state);
    addAttachmentRoutes(this.app, this.state);
    addFormRoutes(this.app, this.state);
    addLayerRoutes(this.app, this.state);
    addSurveyRoutes(this.app, this.state);
    this.app.onError((error, context) => {
      if (!(error instanceof ResponseError)) {
        throw error;
      }
      return context.json({ code: error.code, detail: error.message }, error.status);
    });
  }

  handleRequest(request: Request): Promise<Response> {
    const description = `${request.method} ${new URL(request.url).pathname}`;
    this.requestLog.push(description);
    const interception = this.interceptions.find(({ route }) => route.test(description));
    this.interceptions = this.interceptions.filter((candidate) => candidate !== interception);
    const processRequest = async (): Promise<Response> => this.app.fetch(request);
    return interception ? interception.interceptor(processRequest, request) : processRequest();
  }

  /** `route` is matched against the request's entry in `requestLog`. */
  interceptNextRequest(route: RegExp, interceptor: Interceptor): void {
    this.interceptions.push({ route, interceptor });
  }

  failNextRequest(failure: { status: number; code?: ErrorCode; route?: RegExp }): void {
    const { status, code = CODES_BY_STATUS[status] ?? 'internal_error', route = /./ } = failure;
    this.interceptNextRequest(route, async () =>
      Response.json({ code, detail: `injected status=${status}` }, { status }),
    );
  }

  /** Returns the project's id. */
  addProject(name = 'Test fire'): string {
    const id = randomUUID();
    this.state.projects.set(id, { id, name, extent: [150.1, -35.8, 150.3, -35.6] });
    return id;
  }

  addUser(projectId: string, role: Role = 'surveyor'): StoredUser {
    const userNumber = this.state.users.length + 1;
    const user = {
      id: randomUUID(),
      name: `Test User ${userNumber}`,
      email: `user${userNumber}@example.org`,
      password: randomUUID(),
      createdAt: new Date().toISOString(),
      roles: new Map([[projectId, role]]),
    };
    this.state.users.push(user);
    return user;
  }

  addInvite(projectId: string, overrides: Partial<Invite> = {}): Omit<Invite, 'state'> {
    const invite = {
      code: randomUUID().slice(0, 8).toUpperCase(),
      projectId,
      role: 'surveyor' as const,
      maxUses: 5,
      uses: 0,
      revoked: false,
      createdAt: new Date().toISOString(),
      expiresAt: new Date(Date.now() + DAY_MS).toISOString(),
      ...overrides,
    };
    this.state.invites.set(invite.code, invite);
    return invite;
  }

  publishForm(form: Form): Form {
    return this.state.addFormVersion(form);
  }

  rejectSurvey(surveyId: string, reason: string): void {
    const survey = requireFound(this.state.surveys.get(surveyId));
    rejectSubmission(this.state, survey, { submissionId: survey.current.submissionId, reason });
  }

  /** Returns a function that undoes every later submission, upload and rejection. */
  createBackup(): () => void {
    const { surveys, attachmentFiles } = this.state;
    const savedFiles = new Map(attachmentFiles);
    const savedSurveys = [...surveys.values()].map(({ author, ...survey }) => ({
      ...cloneDeep(survey),
      author,
    }));
    return () => {
      surveys.clear();
      attachmentFiles.clear();
      savedSurveys.forEach((survey) => surveys.set(survey.id, survey));
      savedFiles.forEach((content, id) => attachmentFiles.set(id, content));
    };
  }

  expireSessions(): void {
    this.state.usersByToken.clear();
  }
}
