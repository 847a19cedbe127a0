import { chunk } from 'es-toolkit/array/chunk';

import { fetchFormVersion } from '../../api/forms';
import { fetchChangedSurveys } from '../../api/submissions';
import type { Survey, SurveyPage } from '../../api/types';
import { canReplaceLocalCopy } from '../../core/sync/mergePolicy';
import type { Executor } from '../../database/database';
import { listFormVersionNames, saveFormVersion } from '../../database/repositories/forms';
import { getPullCursor, updateProjectState } from '../../database/repositories/projects';
import { listSyncStates } from '../../database/repositories/surveys';
import type { ServiceContext } from '../serviceContext';
import { applyRemoteSurveys } from './remoteSurveys';

/** An autosave waits for the transaction in progress. */
export const SURVEYS_PER_TRANSACTION = 100;

async function pullMissingFormVersions(
  { api, database }: ServiceContext,
  surveys: Survey[],
): Promise<void> {
  const storedVersions = await listFormVersionNames(database.executor);
  const storedKeys = new Set(storedVersions.map(({ formId, version }) => `${formId}@${version}`));
  for (const { formId, formVersion } of surveys) {
    const key = `${formId}@${formVersion}`;
    if (!storedKeys.has(key)) {
      await saveFormVersion(database.executor, await fetchFormVersion(api, formId, formVersion));
      storedKeys.add(key);
    }
  }
}

async function storeSurveys(
  context: ServiceContext,
  transaction: Executor,
  surveys: Survey[],
): Promise<void> {
  const localCopies = await listSyncStates(
    transaction,
    surveys.map((survey) => survey.id),
  );
  const localCopiesById = new Map(localCopies.map((copy) => [copy.id, copy]));
  await applyRemoteSurveys(
    context,
    transaction,
    surveys.filter((survey) => canReplaceLocalCopy(localCopiesById.get(survey.id), survey)),
  );
}

async function storePage(context: ServiceContext, { items }: SurveyPage): Promise<void> {
  const { database, changes } = context;
  await pullMissingFormVersions(context, items);
  for (const surveys of chunk(items, SURVEYS_PER_TRANSACTION)) {
    await database.runTransaction((transaction) => storeSurveys(context, transaction, surveys));
    changes.notifyListeners('surveys', 'attachments', 'outbox');
  }
}

/** Stores the project's changed surveys. An interrupted page is pulled and stored again. */
export async function pullSurveys(context: ServiceContext, projectId: string): Promise<void> {
  const { api, database } = context;
  let hasMore = true;
  while (hasMore) {
    const cursor = await getPullCursor(database.executor, projectId);
    const page = await fetchChangedSurveys(api, projectId, cursor);
    if (page.nextCursor !== cursor) {
      await storePage(context, page);
      await updateProjectState(database.executor, projectId, { pullCursor: page.nextCursor });
    }
    hasMore = page.hasMore;
  }
}
