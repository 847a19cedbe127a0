import { randomUUID } from 'node:crypto';

import { range } from 'es-toolkit/math/range';

import { PULL_PAGE_SIZE } from '../../src/api/submissions';
import { SURVEYS_PER_TRANSACTION } from '../../src/services/sync/surveyPull';
import { buildField, buildPhotoField, buildStep } from '../factories/forms';
import { createTestContext, getSqlConnection, signInOnNewPhone } from '../support/testContext';
import {
  ATTACHMENT_UPLOAD,
  countRequests,
  dropRequest,
  holdNextRequest,
  SURVEY_PULL,
  SURVEY_PUT,
} from './faults';
import {
  createRejectedSurvey,
  getLocalSurvey,
  getRemoteSurvey,
  listSiteLabels,
  reopenAndEditSurvey,
  resubmitSurvey,
  runSync,
  syncTestSurvey,
} from './syncSteps';

/** Stores a teammate's surveys on the server, for the context's next pull. */
async function createRemoteSurveys(surveyCount) {
  const context = await createTestContext();
  const { fakeServer, projectId } = context;
  const teammate = await signInOnNewPhone(context, fakeServer.addUser(projectId));
  const { id: firstSurveyId } = await syncTestSurvey(teammate);
  range(surveyCount - 1).forEach(() =>
    fakeServer.state.recordChange({
      ...fakeServer.state.surveys.get(firstSurveyId),
      id: randomUUID(),
    }),
  );
  return { context, teammate, firstSurveyId };
}

describe('a pull of two pages', () => {
  const SURVEY_COUNT = PULL_PAGE_SIZE + 1;

  /** Starts a run that has stored the first page and is waiting for the second. */
  async function startPull() {
    const { context, teammate, firstSurveyId } = await createRemoteSurveys(SURVEY_COUNT);
    const { fakeServer } = context;
    fakeServer.interceptNextRequest(SURVEY_PULL, (processRequest) => processRequest());
    const secondPage = holdNextRequest(fakeServer, SURVEY_PULL);
    const run = runSync(context);
    await secondPage.arrival;

    function finishRun(fault) {
      secondPage.releaseRequest(fault);
      return run;
    }
    return { context, teammate, firstSurveyId, finishRun };
  }

  it('lists the first page before the second arrives', async () => {
    const { context, finishRun } = await startPull();

    const siteLabels = await listSiteLabels(context);
    await finishRun();

    expect(siteLabels).toHaveLength(PULL_PAGE_SIZE);
  });

  it('keeps the first page when the second fails', async () => {
    const { context, finishRun } = await startPull();

    await finishRun(dropRequest);

    expect(await listSiteLabels(context)).toHaveLength(PULL_PAGE_SIZE);
  });

  it('skips no row when it resumes after a failure', async () => {
    const { context, finishRun } = await startPull();
    await finishRun(dropRequest);

    await runSync(context);

    expect(await listSiteLabels(context)).toHaveLength(SURVEY_COUNT);
  });

  it('includes the changes that commit between its pages', async () => {
    const { context, teammate, firstSurveyId, finishRun } = await startPull();

    context.fakeServer.rejectSurvey(firstSurveyId, 'Check the roof');
    await syncTestSurvey(teammate);
    await finishRun();

    expect(await listSiteLabels(context)).toHaveLength(SURVEY_COUNT + 1);
    expect(await getLocalSurvey(context, firstSurveyId)).toMatchObject({ status: 'rejected' });
  });
});

describe('a page whose last transaction fails', () => {
  const SURVEY_COUNT = SURVEYS_PER_TRANSACTION + 1;

  async function interruptPull() {
    const { context } = await createRemoteSurveys(SURVEY_COUNT);
    const { sqlite } = getSqlConnection(context);
    sqlite.exec(`
      CREATE TRIGGER fail_insert BEFORE INSERT ON surveys
      WHEN (SELECT count(*) FROM surveys) = ${SURVEYS_PER_TRANSACTION}
      BEGIN SELECT RAISE(ABORT, 'injected'); END`);
    await runSync(context);
    sqlite.exec('DROP TRIGGER fail_insert');
    return context;
  }

  it('keeps the surveys of its earlier transactions', async () => {
    const context = await interruptPull();

    expect(await listSiteLabels(context)).toHaveLength(SURVEYS_PER_TRANSACTION);
  });

  it('is stored whole by the next run', async () => {
    const context = await interruptPull();

    await runSync(context);

    expect(await listSiteLabels(context)).toHaveLength(SURVEY_COUNT);
  });
});

describe('a pulled survey on an earlier form version', () => {
  it('is stored once its form version has been downloaded', async () => {
    const context = await createTestContext();
    const { fakeServer, projectId } = context;
    const form = fakeServer.publishForm(context.form);
    const teammate = await signInOnNewPhone({ ...context, form }, fakeServer.addUser(projectId));
    const { id } = await syncTestSurvey(teammate);
    fakeServer.publishForm(form);
    fakeServer.failNextRequest({ status: 503, route: /versions/ });
    await runSync(context);

    await runSync(context);

    expect(await context.services.surveyService.openSurvey(id)).toMatchObject({
      form: { version: 2 },
    });
  });
});

describe('a failed pull', () => {
  it('reports its error code', async () => {
    const context = await createTestContext();
    context.fakeServer.failNextRequest({ status: 503, route: SURVEY_PULL });

    await runSync(context);

    expect(context.services.syncService.store.getState().lastErrorCode).toBe('internal_error');
  });

  it('leaves the last sync time unchanged', async () => {
    const context = await createTestContext();
    const { syncService } = context.services;
    const lastSyncedAt = await syncService.getLastSyncTimestamp();
    context.phone.clock.advanceTime(60_000);
    context.fakeServer.failNextRequest({ status: 503, route: SURVEY_PULL });

    await runSync(context);

    expect(await syncService.getLastSyncTimestamp()).toBe(lastSyncedAt);
  });
});

describe('a rejection', () => {
  /** Makes the server send the survey in the next pull. */
  function touchSurvey({ fakeServer: { state } }, surveyId) {
    state.recordChange(state.surveys.get(surveyId));
  }

  it('replaces the synced copy', async () => {
    const context = await createTestContext();

    const { id } = await createRejectedSurvey(context);

    expect(await getLocalSurvey(context, id)).toMatchObject({
      status: 'rejected',
      rejection: { reason: 'Check the roof' },
    });
  });

  it('does not overwrite edits made since', async () => {
    const context = await createTestContext();
    const { id } = await createRejectedSurvey(context);
    await reopenAndEditSurvey(context, id, 'Corrected');
    touchSurvey(context, id);

    await runSync(context);

    expect(await getLocalSurvey(context, id)).toMatchObject({
      status: 'draft',
      answers: { notes: 'Corrected' },
    });
  });

  it('does not overwrite a newer submission that is still queued', async () => {
    const context = await createTestContext();
    const { id } = await createRejectedSurvey(context);
    await resubmitSurvey(context, id, 'Corrected');
    touchSurvey(context, id);
    context.fakeServer.interceptNextRequest(SURVEY_PUT, dropRequest);

    await runSync(context);

    expect(await getLocalSurvey(context, id)).toMatchObject({
      syncState: 'pending',
      answers: { notes: 'Corrected' },
    });
  });

  it('can be corrected from a new phone that lacks the required photos', async () => {
    const steps = [buildStep([buildField(), buildPhotoField({ minCount: 2 })])];
    const context = await createTestContext({ steps });
    const { id } = await createRejectedSurvey(context, { photoCount: 2 });
    const newPhone = await signInOnNewPhone(context, context.user);

    await resubmitSurvey(newPhone, id, 'Corrected');
    await runSync(newPhone);

    expect(getRemoteSurvey(context, id)).toMatchObject({ status: 'synced', attachments: [{}, {}] });
  });
});

describe('a server restored from an older backup', () => {
  it('gets back a lost survey and its photos', async () => {
    const context = await createTestContext();
    const restoreBackup = context.fakeServer.createBackup();
    const { id, submissionId } = await syncTestSurvey(context, { photoCount: 2 });
    await syncTestSurvey(context);

    restoreBackup();
    await runSync(context);

    expect(getRemoteSurvey(context, id)).toMatchObject({ submissionId, status: 'synced' });
  });

  it('gets back a lost survey when a new one is delivered first', async () => {
    const context = await createTestContext();
    const restoreBackup = context.fakeServer.createBackup();
    await syncTestSurvey(context);

    restoreBackup();
    await syncTestSurvey(context);

    expect(context.fakeServer.state.surveys.size).toBe(2);
  });

  it('gets back a photo that was uploaded after the backup', async () => {
    const context = await createTestContext();
    context.fakeServer.interceptNextRequest(ATTACHMENT_UPLOAD, dropRequest);
    const { id } = await syncTestSurvey(context, { photoCount: 1 });
    const restoreBackup = context.fakeServer.createBackup();
    await context.services.syncService.runSyncWithoutBackoff();

    restoreBackup();
    await runSync(context);

    expect(getRemoteSurvey(context, id).missingAttachmentIds).toEqual([]);
  });

  it('gets back a correction after the restored submission is rejected again', async () => {
    const context = await createTestContext();
    const { fakeServer } = context;
    const { id } = await syncTestSurvey(context);
    const restoreBackup = fakeServer.createBackup();
    fakeServer.rejectSurvey(id, 'Check the roof');
    await runSync(context);
    await resubmitSurvey(context, id, 'Corrected');
    await runSync(context);

    restoreBackup();
    fakeServer.rejectSurvey(id, 'Check the roof');
    await runSync(context);

    expect(getRemoteSurvey(context, id).answers).toEqual({ notes: 'Corrected' });
  });

  it('is not sent the photos that it still holds', async () => {
    const context = await createTestContext();
    await syncTestSurvey(context, { photoCount: 2 });
    const restoreBackup = context.fakeServer.createBackup();
    await syncTestSurvey(context);

    restoreBackup();
    await runSync(context);

    expect(countRequests(context.fakeServer, ATTACHMENT_UPLOAD)).toBe(2);
  });

  it('is checked for with one request in a run that delivers nothing', async () => {
    const context = await createTestContext();
    await syncTestSurvey(context);
    await syncTestSurvey(context);
    context.fakeServer.requestLog.length = 0;

    await runSync(context);

    expect(countRequests(context.fakeServer, /history$/)).toBe(1);
  });
});
