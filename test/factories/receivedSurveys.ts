import { randomUUID } from 'node:crypto';

import type { HistoryEntry } from '../../src/api/types';
import { SITE_LOCATION } from '../fakeAdapters/fakeLocation';
import type { StoredSurvey, StoredUser } from '../fakeServer/state';
import type { TestContext } from '../support/testContext';

function buildSubmission(overrides: Partial<HistoryEntry>): HistoryEntry {
  const timestamp = overrides.submittedAt ?? new Date().toISOString();
  return {
    submissionId: randomUUID(),
    formVersion: 1,
    siteLabel: '14 Ridge Road',
    location: SITE_LOCATION,
    answers: {},
    attachments: [],
    createdAt: timestamp,
    updatedAt: timestamp,
    submittedAt: timestamp,
    receivedAt: timestamp,
    rejection: null,
    ...overrides,
  };
}

/** Stores a survey on the fake server, as if another phone had sent it. */
export function addReceivedSurvey(
  { fakeServer, projectId, form, user }: TestContext,
  { author = user, ...overrides }: Partial<HistoryEntry> & { author?: StoredUser } = {},
): StoredSurvey {
  const current = buildSubmission(overrides);
  const survey = {
    id: randomUUID(),
    projectId,
    formId: form.id,
    author,
    submissions: [current],
    current,
    changeNumber: 0,
  };
  fakeServer.state.recordChange(survey);
  return survey;
}

export function addResubmission(
  { fakeServer }: TestContext,
  survey: StoredSurvey,
  overrides: Partial<HistoryEntry> = {},
): void {
  survey.current = buildSubmission({ siteLabel: survey.current.siteLabel, ...overrides });
  survey.submissions.push(survey.current);
  fakeServer.state.recordChange(survey);
}
