import assert from 'node:assert/strict';
import { hash } from 'node:crypto';

import { intersection } from 'es-toolkit/array/intersection';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { getSqlConnection } from '../../support/testContext';
import type { ModelSurvey, Simulation } from './simulation';

const SELECT_SURVEY = `
  SELECT status, sync_state AS syncState, submission_id AS submissionId, answers,
    (SELECT json_group_array(sha256 ORDER BY position) FROM attachments WHERE survey_id = surveys.id)
      AS photoHashes
  FROM surveys WHERE id = ?`;

/** Reads SQLite directly, so that the check shares no code with the app. */
function readLocalSurvey({ context }: Simulation, surveyId: string) {
  const row = getSqlConnection(context).sqlite.prepare(SELECT_SURVEY).get(surveyId);
  return { ...row, answers: JSON.parse(row.answers), photoHashes: JSON.parse(row.photoHashes) };
}

function assertServerHoldsContent(
  { fakeServer }: Simulation,
  expected: ModelSurvey,
  submissionId: string,
): void {
  const { surveys, attachmentFiles } = fakeServer.state;
  const submission = surveys
    .get(expected.id)
    ?.submissions.find((candidate) => candidate.submissionId === submissionId);
  const storedHashes = submission?.attachments.map(({ id }) =>
    attachmentFiles.has(id) ? hash('sha256', attachmentFiles.get(id)) : 'missing',
  );
  assert.deepEqual(storedHashes, expected.photoHashes);
  assert.equal(submission.answers.notes, expected.notes);
}

/** The phone adds a submission of its own only to undo one that arrived out of order. */
function assertNoDuplicateSubmission({ fakeServer }: Simulation, expected: ModelSurvey): void {
  const { submissions } = fakeServer.state.surveys.get(expected.id);
  const receivedIds = submissions.map((submission) => submission.submissionId);
  const idsInSubmitOrder = intersection(expected.submissionIds, receivedIds);
  const idsInArrivalOrder = intersection(receivedIds, expected.submissionIds);
  if (isEqual(idsInArrivalOrder, idsInSubmitOrder)) {
    assert.deepEqual(receivedIds, idsInSubmitOrder);
  }
}

/** Holds after every command: no edit is lost, and nothing shows as synced early. */
export function assertInvariants(simulation: Simulation): void {
  for (const expected of simulation.surveys) {
    const survey = readLocalSurvey(simulation, expected.id);
    assert.equal(survey.status === 'draft', expected.isDraft);
    assert.equal(survey.answers.notes, expected.notes);
    assert.deepEqual(survey.photoHashes, expected.photoHashes);
    if (survey.status === 'synced' || survey.syncState === 'uploaded') {
      assertServerHoldsContent(simulation, expected, survey.submissionId);
    }
  }
}

/** Holds once the faults end: each survey is on the server once, and both sides agree on it. */
export async function assertConvergence(simulation: Simulation): Promise<void> {
  const { state } = simulation.fakeServer;
  assert.equal(simulation.heldRequests.length, 0);
  assert.deepEqual(await simulation.context.services.syncService.listQueuedSurveys(), []);
  assert.equal(state.surveys.size, simulation.surveys.length);

  for (const expected of simulation.surveys) {
    const localSurvey = readLocalSurvey(simulation, expected.id);
    const remoteSurvey = state.describeSurvey(state.surveys.get(expected.id));
    assertServerHoldsContent(simulation, expected, remoteSurvey.submissionId);
    assertNoDuplicateSubmission(simulation, expected);
    assert.equal(localSurvey.syncState, 'uploaded');
    assert.equal(localSurvey.submissionId, remoteSurvey.submissionId);
    assert.equal(localSurvey.status, remoteSurvey.status);
  }
}
