import { and, desc, eq, inArray, ne, or, type SQL, sql } from 'drizzle-orm';

import { normalizeSearchText } from '../../core/formatting/text';
import type { LocalAttachment, LocalSurvey, LocalSurveyStatus } from '../../core/surveys/survey';
import type { Executor } from '../database';
import { formVersions } from '../tables/forms';
import { surveys } from '../tables/surveys';
import { listCoverPhotos } from './attachments';
import { listFormVersionNames } from './forms';

const summaryColumns = {
  id: surveys.id,
  authorId: surveys.authorId,
  authorName: surveys.authorName,
  siteLabel: surveys.siteLabel,
  status: surveys.status,
  syncState: surveys.syncState,
  submissionId: surveys.submissionId,
  rejection: surveys.rejection,
  updatedAt: surveys.updatedAt,
};

export interface SurveySummary extends Pick<LocalSurvey, keyof typeof summaryColumns> {
  formName: string;
  coverPhoto: LocalAttachment | null;
}

export interface SurveyScopeFilter {
  projectId: string;
  authorId: string | null;
}

export interface SurveyListFilter extends SurveyScopeFilter {
  status: LocalSurveyStatus | null;
  search: string;
}

export type StatusCounts = Record<LocalSurveyStatus, number>;

function matchScope({ projectId, authorId }: SurveyScopeFilter): SQL | undefined {
  return and(
    eq(surveys.projectId, projectId),
    authorId === null ? undefined : eq(surveys.authorId, authorId),
  );
}

/** Each word of `search` must occur in the site label, the author's name or the form's name. */
async function matchSearch(executor: Executor, search: string): Promise<SQL | undefined> {
  const normalizedSearch = normalizeSearchText(search);
  if (normalizedSearch === '') {
    return undefined;
  }
  const versions = await listFormVersionNames(executor);
  const conditions = normalizedSearch.split(' ').map((word) => {
    const formIds = versions
      .filter((version) => normalizeSearchText(version.name).includes(word))
      .map((version) => version.formId);
    return or(sql`instr(${surveys.searchText}, ${word})`, inArray(surveys.formId, formIds));
  });
  return and(...conditions);
}

/** Returns the `limit` most recently edited surveys that match `filter`. */
export async function listSurveySummaries(
  executor: Executor,
  filter: SurveyListFilter,
  limit: number,
): Promise<SurveySummary[]> {
  const statusCondition = filter.status === null ? undefined : eq(surveys.status, filter.status);
  const rows = await executor
    .select({ ...summaryColumns, formName: formVersions.name })
    .from(surveys)
    .innerJoin(
      formVersions,
      and(eq(formVersions.formId, surveys.formId), eq(formVersions.version, surveys.formVersion)),
    )
    .where(and(matchScope(filter), statusCondition, await matchSearch(executor, filter.search)))
    .orderBy(desc(surveys.updatedAt))
    .limit(limit);

  const coverPhotos = await listCoverPhotos(
    executor,
    rows.map((row) => row.id),
  );
  const coverPhotosBySurveyId = new Map(coverPhotos.map((photo) => [photo.surveyId, photo]));
  return rows.map((row) => ({ ...row, coverPhoto: coverPhotosBySurveyId.get(row.id) ?? null }));
}

function countStatus(status: LocalSurveyStatus): SQL<number> {
  return sql`count(*) FILTER (WHERE ${surveys.status} = ${status})`;
}

export async function countSurveysByStatus(
  executor: Executor,
  filter: SurveyScopeFilter,
): Promise<StatusCounts> {
  // GROUP BY would sort every row of the project first.
  const [counts] = await executor
    .select({
      draft: countStatus('draft'),
      submitted: countStatus('submitted'),
      synced: countStatus('synced'),
      rejected: countStatus('rejected'),
    })
    .from(surveys)
    .where(matchScope(filter));
  return counts ?? { draft: 0, submitted: 0, synced: 0, rejected: 0 };
}

/** Counts, across projects, the surveys that the server does not hold in full. */
export async function countUnsyncedSurveys(executor: Executor): Promise<number> {
  return executor.$count(surveys, ne(surveys.syncState, 'uploaded'));
}
