import { and, eq, inArray, isNull, ne } from 'drizzle-orm';

import { AppError } from '../../core/errors';
import { normalizeSearchText } from '../../core/formatting/text';
import type { DraftContent, LocalSurvey } from '../../core/surveys/survey';
import { upsertRows } from '../bulkUpsert';
import type { Executor } from '../database';
import { surveys } from '../tables/surveys';

type SurveyRow = typeof surveys.$inferSelect;
type DraftUpdate = DraftContent & Pick<LocalSurvey, 'authorName' | 'updatedAt'>;
type SurveyState = Omit<LocalSurvey, 'id' | 'siteLabel' | 'location' | 'answers'>;

function deriveColumns({
  siteLabel,
  authorName,
  location,
}: DraftUpdate): Pick<SurveyRow, 'searchText' | 'lat' | 'lon' | 'accuracyM'> {
  return {
    searchText: normalizeSearchText(`${siteLabel} ${authorName}`),
    lat: location?.lat ?? null,
    lon: location?.lon ?? null,
    accuracyM: location?.accuracyM ?? null,
  };
}

export async function getSurvey(executor: Executor, surveyId: string): Promise<LocalSurvey> {
  const [row] = await executor.select().from(surveys).where(eq(surveys.id, surveyId));
  if (!row) {
    throw new AppError('not_found', `surveys has no row for surveyId=${surveyId}`);
  }
  const { searchText, lat, lon, accuracyM, ...survey } = row;
  return { ...survey, location: lat === null || lon === null ? null : { lat, lon, accuracyM } };
}

export async function listSyncStates(
  executor: Executor,
  surveyIds: string[],
): Promise<Pick<LocalSurvey, 'id' | 'syncState' | 'submissionId'>[]> {
  return executor
    .select({ id: surveys.id, syncState: surveys.syncState, submissionId: surveys.submissionId })
    .from(surveys)
    .where(inArray(surveys.id, surveyIds));
}

export async function saveSurveys(executor: Executor, localSurveys: LocalSurvey[]): Promise<void> {
  const rows = localSurveys.map((survey) => ({ ...survey, ...deriveColumns(survey) }));
  await upsertRows(executor, surveys, rows);
}

/** Throws `survey_locked` unless the survey is a draft. */
export async function updateDraft(
  executor: Executor,
  surveyId: string,
  update: DraftUpdate,
): Promise<void> {
  const { siteLabel, isAccuracyConfirmed, answers, stepIndex, updatedAt } = update;
  const updatedRows = await executor
    .update(surveys)
    .set({
      siteLabel,
      isAccuracyConfirmed,
      answers,
      stepIndex,
      updatedAt,
      ...deriveColumns(update),
    })
    .where(and(eq(surveys.id, surveyId), eq(surveys.status, 'draft')))
    .returning({ id: surveys.id });
  if (updatedRows.length === 0) {
    throw new AppError('survey_locked', `surveyId=${surveyId} is not a draft`);
  }
}

export async function updateSurveyState(
  executor: Executor,
  surveyId: string,
  state: Partial<SurveyState>,
): Promise<void> {
  await executor.update(surveys).set(state).where(eq(surveys.id, surveyId));
}

/** Throws `survey_locked` if the survey has ever been submitted. */
export async function deleteUnsubmittedDraft(executor: Executor, surveyId: string): Promise<void> {
  const deletedRows = await executor
    .delete(surveys)
    .where(and(eq(surveys.id, surveyId), isNull(surveys.submissionId)))
    .returning({ id: surveys.id });
  if (deletedRows.length === 0) {
    throw new AppError('survey_locked', `surveyId=${surveyId} is not an unsubmitted draft`);
  }
}

export async function deleteOtherAuthorsSurveys(
  executor: Executor,
  projectId: string,
  userId: string,
): Promise<void> {
  await executor
    .delete(surveys)
    .where(and(eq(surveys.projectId, projectId), ne(surveys.authorId, userId)));
}
