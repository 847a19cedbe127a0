import { mock } from 'node:test';

import fc from 'fast-check';

import { schedules, submitDraft } from './commands';
import { assertConvergence, assertInvariants } from './invariants';
import { Simulation } from './simulation';

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 100);
const SEED = Number(process.env.SYNC_SEED ?? 1);
/** Far more than a sync needs, so that an endless one fails the test. */
const MAX_REQUEST_COUNT = 500;

async function recoverFromFaults(simulation: Simulation): Promise<void> {
  simulation.phone.network.setStatus('online');
  if (simulation.fakeServer.state.usersByToken.size === 0) {
    await simulation.signIn();
  }
  for (const draft of simulation.surveys.filter((survey) => survey.isDraft)) {
    await submitDraft(simulation, draft);
  }
  const { syncService } = simulation.context.services;
  void syncService.retryAllSurveys();
  await simulation.deliverRequests(MAX_REQUEST_COUNT);

  await simulation.deliverLateRequests();
  void syncService.runSyncWithoutBackoff();
  await simulation.deliverRequests(MAX_REQUEST_COUNT);
}

async function runSchedule(commands): Promise<void> {
  mock.timers.enable({ apis: ['setTimeout', 'setInterval', 'Date'], now: Date.UTC(2027, 0, 8) });
  const simulation = new Simulation();
  try {
    await simulation.launchApp();
    await simulation.signIn();
    await simulation.deliverRequests(MAX_REQUEST_COUNT);

    await fc.asyncModelRun(() => ({ model: simulation, real: simulation }), commands);
    await recoverFromFaults(simulation);

    assertInvariants(simulation);
    await assertConvergence(simulation);
  } finally {
    simulation.releaseResources();
    mock.timers.reset();
  }
}

async function checkSchedules(): Promise<void> {
  await fc.assert(fc.asyncProperty(schedules, runSchedule), {
    numRuns: SCHEDULE_COUNT,
    seed: SEED,
    // Bias favours short schedules, which never reach a resubmission.
    unbiased: true,
  });
  console.log(`${SCHEDULE_COUNT} schedules passed with seed=${SEED}`);
}

// A deadlock empties the event loop, which would otherwise end the process with status 0.
process.exitCode = 1;
void checkSchedules().then(() => {
  process.exitCode = 0;
});
