import { mock } from 'node:test';

import fc from 'fast-check';

import { canReopenSurvey } from '../../../src/core/surveys/survey';
import { attachTestPhoto, createTestDraft } from '../../factories/surveys';
import { getSqlConnection } from '../../support/testContext';
import { answerAsCaptivePortal, answerWithError, dropRequest, dropResponse } from '../faults';
import { waitUntilIdle } from '../syncSteps';
import { assertInvariants } from './invariants';
import type { ModelSurvey, Simulation } from './simulation';

const MAX_SURVEY_COUNT = 2;

const FAULTS = {
  dropRequest,
  dropResponse,
  answerAsCaptivePortal,
  status503: answerWithError(503, 'database_unavailable'),
  status422: answerWithError(422, 'invalid_answer'),
};

const isAlwaysPossible = () => true;
const isSignedIn = (simulation: Simulation) => simulation.isSignedIn;
const isSignedOut = (simulation: Simulation) => !simulation.isSignedIn;
const hasRequest = (simulation: Simulation) => simulation.heldRequests.length > 0;
const hasDraft = (simulation: Simulation) =>
  simulation.isSignedIn && simulation.surveys.some((survey) => survey.isDraft);
const canAddSurvey = (simulation: Simulation) =>
  simulation.isSignedIn && simulation.surveys.length < MAX_SURVEY_COUNT;

function getDraft(simulation: Simulation, index: number): ModelSurvey {
  const drafts = simulation.surveys.filter((survey) => survey.isDraft);
  return drafts[index % drafts.length];
}

async function addPhoto({ context }: Simulation, draft: ModelSurvey) {
  draft.photoHashes.push((await attachTestPhoto(context, draft.id)).sha256);
}

async function typeCharacter({ context }: Simulation, draft: ModelSurvey) {
  const { surveyService } = context.services;
  draft.notes = `${draft.notes ?? ''}x`;
  const content = await surveyService.getSurvey(draft.id);
  await surveyService.saveDraft(draft.id, { ...content, answers: { notes: draft.notes } });
}

export async function submitDraft({ context }: Simulation, draft: ModelSurvey) {
  const { surveyService } = context.services;
  await surveyService.submitSurvey(draft.id);
  draft.isDraft = false;
  draft.submissionIds.push((await surveyService.getSurvey(draft.id)).submissionId);
}

const ACTIONS = {
  async createDraft(simulation: Simulation, photoCount: number) {
    const { id } = await createTestDraft(simulation.context);
    const draft = { id, isDraft: true, notes: undefined, photoHashes: [], submissionIds: [] };
    simulation.surveys.push(draft);
    while (draft.photoHashes.length < photoCount) {
      await addPhoto(simulation, draft);
    }
  },

  editDraft: (simulation, index) => typeCharacter(simulation, getDraft(simulation, index)),
  addPhoto: (simulation, index) => addPhoto(simulation, getDraft(simulation, index)),
  submitDraft: (simulation, index) => submitDraft(simulation, getDraft(simulation, index)),

  async reopenAndEditSurveys(simulation: Simulation) {
    const { services, user } = simulation.context;
    for (const survey of simulation.surveys) {
      if (canReopenSurvey(await services.surveyService.getSurvey(survey.id), user.id)) {
        await services.surveyService.reopenSurvey(survey.id);
        survey.isDraft = true;
        await typeCharacter(simulation, survey);
      }
    }
  },

  rejectSyncedSurveys({ fakeServer }: Simulation) {
    [...fakeServer.state.surveys.values()]
      .filter((survey) => fakeServer.state.describeSurvey(survey).status === 'synced')
      .forEach((survey) => fakeServer.rejectSurvey(survey.id, 'Check the roof'));
  },

  deliverRequest: (simulation, index) => simulation.deliverRequest(index),
  deliverRequests: (simulation, maxCount) => simulation.deliverRequests(maxCount),
  failRequest: (simulation, faultName) => simulation.deliverRequest(0, FAULTS[faultName]),
  deliverLateRequests: (simulation) => simulation.deliverLateRequests(),

  timeOutRequest(simulation: Simulation, index: number) {
    simulation.lateRequests.push(simulation.takeRequest(index).request);
    mock.timers.tick(60_000);
  },

  /** Terminates the app after `queryCount` of the SQL statements that follow a response. */
  async crashAfterResponse(simulation: Simulation, queryCount: number) {
    const connection = getSqlConnection(simulation.context);
    const executeQuery = connection.executeQuery.bind(connection);
    let remainingCount = queryCount;
    connection.executeQuery = (...parameters) => {
      if (remainingCount === 0) {
        simulation.phone.terminateProcess();
        return new Promise(() => undefined);
      }
      remainingCount -= 1;
      return executeQuery(...parameters);
    };
    await simulation.deliverRequest(0);
    connection.executeQuery = executeQuery;
    await simulation.launchApp();
  },

  restartApp: (simulation) => simulation.launchApp(),
  setNetworkStatus: (simulation, status) => simulation.phone.network.setStatus(status),
  advanceTime: (_simulation, seconds) => mock.timers.tick(seconds * 1000),
  shiftClock: (simulation, hours) => simulation.phone.clock.advanceTime(hours * 3_600_000),
  pullToRefresh: ({ context }) => void context.services.syncService.runSyncWithoutBackoff(),
  retryAll: ({ context }) => void context.services.syncService.retryAllSurveys(),
  expireSessions: (simulation) => simulation.fakeServer.expireSessions(),
  signIn: (simulation) => simulation.signIn(),
};

function defineCommand(
  weight: number,
  name: keyof typeof ACTIONS,
  check: (simulation: Simulation) => boolean,
  parameters: fc.Arbitrary<unknown> = fc.constant(''),
) {
  const arbitrary = parameters.map((parameter) => ({
    check,
    async run(simulation: Simulation) {
      await ACTIONS[name](simulation, parameter);
      await waitUntilIdle();
      assertInvariants(simulation);
    },
    toString: () => `${name}(${parameter})`,
  }));
  return { weight, arbitrary };
}

const indexes = fc.nat(2);

const draftCreations = defineCommand(3, 'createDraft', canAddSurvey, fc.nat(3));
const submissions = defineCommand(12, 'submitDraft', hasDraft, indexes);

const commands = fc.oneof(
  draftCreations,
  submissions,
  defineCommand(2, 'editDraft', hasDraft, indexes),
  defineCommand(2, 'addPhoto', hasDraft, indexes),
  defineCommand(12, 'reopenAndEditSurveys', isSignedIn),
  defineCommand(6, 'rejectSyncedSurveys', isAlwaysPossible),
  defineCommand(20, 'deliverRequest', hasRequest, indexes),
  defineCommand(4, 'deliverRequests', hasRequest, fc.integer({ min: 2, max: 6 })),
  defineCommand(10, 'failRequest', hasRequest, fc.constantFrom(...Object.keys(FAULTS))),
  defineCommand(5, 'timeOutRequest', hasRequest, indexes),
  defineCommand(1, 'deliverLateRequests', isAlwaysPossible),
  defineCommand(2, 'crashAfterResponse', hasRequest, fc.nat(10)),
  defineCommand(1, 'restartApp', isAlwaysPossible),
  defineCommand(
    1,
    'setNetworkStatus',
    isAlwaysPossible,
    fc.constantFrom('disconnected', 'unreachable'),
  ),
  defineCommand(4, 'setNetworkStatus', isAlwaysPossible, fc.constant('online')),
  defineCommand(3, 'advanceTime', isAlwaysPossible, fc.constantFrom(10, 30, 300)),
  defineCommand(1, 'shiftClock', isAlwaysPossible, fc.constantFrom(-24, 24)),
  defineCommand(3, 'pullToRefresh', isSignedIn),
  defineCommand(1, 'retryAll', isSignedIn),
  defineCommand(1, 'expireSessions', isAlwaysPossible),
  defineCommand(8, 'signIn', isSignedOut),
);

/** Every schedule starts with a submitted survey, so that its faults have work to disturb. */
export const schedules = fc
  .tuple(
    draftCreations.arbitrary,
    submissions.arbitrary,
    fc.array(commands, { maxLength: 60, size: 'max' }),
  )
  .map((parts) => parts.flat());
