import { setImmediate } from 'node:timers/promises';

import { listAttachments } from '../../src/database/repositories/attachments';
import { submitTestSurvey } from '../factories/surveys';
import { getExecutor, type PhoneContext, type TestContext } from '../support/testContext';

/** Lets the app run until it waits only for a held request or a timer. */
export function waitUntilIdle(): Promise<void> {
  return setImmediate();
}

export function runSync({ services }: PhoneContext): Promise<void> {
  return services.syncService.runSync();
}

export async function runSyncsWithoutBackoff({ services }: PhoneContext, runCount: number) {
  for (let runIndex = 0; runIndex < runCount; runIndex += 1) {
    await services.syncService.runSyncWithoutBackoff();
  }
}

export async function syncTestSurvey(context: PhoneContext, options = {}) {
  const survey = await submitTestSurvey(context, options);
  await runSync(context);
  return survey;
}

export function getLocalSurvey({ services }: PhoneContext, surveyId: string) {
  return services.surveyService.getSurvey(surveyId);
}

export function listLocalAttachments(context: PhoneContext, surveyId: string) {
  return listAttachments(getExecutor(context), surveyId);
}

export async function listSiteLabels({ services, projectId }: PhoneContext): Promise<string[]> {
  const filter = { projectId, authorId: null, status: null, search: '' };
  const surveys = await services.surveyService.listSurveys(filter, 1000);
  return surveys.map((survey) => survey.siteLabel).sort();
}

export function getRemoteSurvey({ fakeServer: { state } }: TestContext, surveyId: string) {
  return state.describeSurvey(state.surveys.get(surveyId));
}

export async function reopenAndEditSurvey(context: PhoneContext, surveyId: string, notes: string) {
  const { surveyService } = context.services;
  await surveyService.reopenSurvey(surveyId);
  const draft = await surveyService.getSurvey(surveyId);
  await surveyService.saveDraft(surveyId, { ...draft, answers: { notes } });
}

export async function resubmitSurvey(context: PhoneContext, surveyId: string, notes: string) {
  await reopenAndEditSurvey(context, surveyId, notes);
  await context.services.surveyService.submitSurvey(surveyId);
}

/** Returns a survey whose rejection the phone has pulled. */
export async function createRejectedSurvey(context: TestContext, options = {}) {
  const survey = await syncTestSurvey(context, options);
  context.fakeServer.rejectSurvey(survey.id, 'Check the roof');
  await runSync(context);
  return survey;
}

export function getSession({ appServices }: TestContext) {
  return appServices.accountService.store.getState().session;
}
