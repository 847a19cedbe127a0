import { createAppServices } from '../../../src/services/appServices';
import { buildForm } from '../../factories/forms';
import { FakePhone } from '../../fakeAdapters/fakePhone';
import { FakeServer } from '../../fakeServer/fakeServer';
import { getSqlConnection, getUserServices, type TestContext } from '../../support/testContext';
import type { Fault } from '../faults';
import { waitUntilIdle } from '../syncSteps';

const HELD_ROUTE_PATTERN = /\/surveys/;

/** What the surveyor has done to one survey, recorded independently of the app. */
export interface ModelSurvey {
  id: string;
  isDraft: boolean;
  notes: string | undefined;
  photoHashes: string[];
  /** One for each tap on Submit, oldest first. */
  submissionIds: string[];
}

interface HeldRequest {
  request: Request;
  resolve: (response: Promise<Response>) => void;
}

/** The real services, with their triggers running, behind a link that holds survey requests. */
export class Simulation {
  readonly fakeServer = new FakeServer();
  readonly surveys: ModelSurvey[] = [];
  /** Sent by the phone and not yet seen by the server. */
  readonly heldRequests: HeldRequest[] = [];
  /** Failed on the phone, and still on their way to the server. */
  readonly lateRequests: Request[] = [];
  readonly phone = new FakePhone((request) =>
    HELD_ROUTE_PATTERN.test(request.url)
      ? new Promise((resolve) => this.heldRequests.push({ request, resolve }))
      : this.fakeServer.handleRequest(request),
  );

  context: TestContext;
  private stopTriggers = () => undefined;

  constructor() {
    const { fakeServer, phone } = this;
    const projectId = fakeServer.addProject();
    const form = fakeServer.publishForm(buildForm(projectId));
    this.context = { fakeServer, phone, projectId, form, user: fakeServer.addUser(projectId) };
  }

  get isSignedIn(): boolean {
    return this.context.appServices.accountService.store.getState().session.status === 'signed_in';
  }

  /** Starts a new process. As in the app, triggers run while a user is signed in. */
  async launchApp(): Promise<void> {
    this.stopTriggers();
    const appServices = createAppServices(this.phone.startProcess());
    this.context.appServices = appServices;
    let stopScheduler = () => undefined;
    const unsubscribe = appServices.accountService.store.subscribe(({ session }) => {
      stopScheduler();
      if (session.status === 'signed_in') {
        this.context.services = getUserServices(appServices);
        stopScheduler = session.services.syncScheduler.startTriggers();
      }
    });
    this.stopTriggers = () => {
      unsubscribe();
      stopScheduler();
    };
    await appServices.accountService.restoreSession();
  }

  async signIn(): Promise<void> {
    const { appServices, user } = this.context;
    this.phone.network.setStatus('online');
    await appServices.accountService.signIn({ email: user.email, password: user.password });
  }

  takeRequest(index: number): HeldRequest {
    return this.heldRequests.splice(index % this.heldRequests.length, 1)[0];
  }

  async deliverRequest(index: number, fault: Fault = (processRequest) => processRequest()) {
    const { request, resolve } = this.takeRequest(index);
    const response = fault(() => this.fakeServer.handleRequest(request));
    resolve(response);
    await Promise.allSettled([response]);
    await waitUntilIdle();
  }

  async deliverRequests(maxCount: number): Promise<void> {
    await waitUntilIdle();
    for (let count = 0; count < maxCount && this.heldRequests.length > 0; count += 1) {
      await this.deliverRequest(0);
    }
  }

  async deliverLateRequests(): Promise<void> {
    for (const request of this.lateRequests.splice(0)) {
      await this.fakeServer.handleRequest(request);
    }
  }

  releaseResources(): void {
    this.stopTriggers();
    this.phone.terminateProcess();
    getSqlConnection(this.context).sqlite.close();
  }
}
