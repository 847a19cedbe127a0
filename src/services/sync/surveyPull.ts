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

async function storePage(
  context: ServiceContext,
  transaction: Executor,
  projectId: string,
  page: SurveyPage,
): Promise<void> {
  const localCopies = await listSyncStates(
    transaction,
    page.items.map((survey) => survey.id),
  );
  const localCopiesById = new Map(localCopies.map((copy) => [copy.id, copy]));
  await applyRemoteSurveys(
    context,
    transaction,
    page.items.filter((survey) => canReplaceLocalCopy(localCopiesById.get(survey.id), survey)),
  );
  await updateProjectState(transaction, projectId, { pullCursor: page.nextCursor });
}

/** Stores the project's changed surveys. Each page and its cursor commit together. */
export async function pullSurveys(context: ServiceContext, projectId: string): Promise<void> {
  const { api, database, changes } = context;
  let hasMore = true;
  while (hasMore) {
    const cursor = await getPullCursor(database.executor, projectId);
    const page = await fetchChangedSurveys(api, projectId, cursor);
    if (page.nextCursor !== cursor) {
      await pullMissingFormVersions(context, page.items);
      await database.runTransaction((transaction) =>
        storePage(context, transaction, projectId, page),
      );
      changes.notifyListeners('surveys', 'attachments', 'outbox');
    }
    hasMore = page.hasMore;
  }
}
