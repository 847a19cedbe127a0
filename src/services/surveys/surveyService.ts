import { pick } from 'es-toolkit/object/pick';

import type { Form } from '../../api/types';
import { AppError, logError } from '../../core/errors';
import { MAX_NAME_LENGTH } from '../../core/limits';
import { canRetryPhoto, isFailedPhoto } from '../../core/photos/capture';
import {
  canReopenSurvey,
  type DraftContent,
  EMPTY_DRAFT_CONTENT,
  getReviewStepIndex,
  type LocalSurvey,
} from '../../core/surveys/survey';
import { listSurveyErrors } from '../../core/surveys/surveyValidation';
import type { Executor } from '../../database/database';
import { listAttachments } from '../../database/repositories/attachments';
import { type FormVersion, getFormVersion } from '../../database/repositories/forms';
import { dequeueSurveys } from '../../database/repositories/outbox';
import { listQueuedPhotos } from '../../database/repositories/photoQueue';
import {
  countSurveysByStatus,
  countUnsyncedSurveys,
  listSurveySummaries,
  type StatusCounts,
  type SurveyListFilter,
  type SurveyScopeFilter,
  type SurveySummary,
} from '../../database/repositories/surveyList';
import {
  deleteUnsubmittedDraft,
  getSurvey,
  saveSurveys,
  updateDraft,
  updateSurveyState,
} from '../../database/repositories/surveys';
import type { AttachmentServices } from '../attachments/attachmentServices';
import { getCurrentTimestamp, type ServiceContext } from '../serviceContext';
import { queueSubmission } from '../sync/outboxTransitions';
import { DraftEditor } from './draftEditor';

export type DraftSite = Partial<Pick<DraftContent, 'siteLabel' | 'location'>>;

/** A survey and the form version that it was started on. */
export interface SurveyWithForm {
  survey: LocalSurvey;
  form: FormVersion;
}

async function assertSubmittable(transaction: Executor, survey: LocalSurvey): Promise<void> {
  const { steps } = await getFormVersion(transaction, survey.formId, survey.formVersion);
  const queuedPhotos = await listQueuedPhotos(transaction, survey.id);
  if (!queuedPhotos.every(isFailedPhoto)) {
    throw new AppError('photos_processing', `surveyId=${survey.id} has queued photos`);
  }
  const [error] = listSurveyErrors(survey, steps, await listAttachments(transaction, survey.id));
  if (error) {
    throw new AppError(
      'invalid_answer',
      `surveyId=${survey.id} has invalid fieldKey=${error.fieldKey}`,
    );
  }
  if (queuedPhotos.some(canRetryPhoto)) {
    throw new AppError('photo_not_saved', `surveyId=${survey.id} has a recoverable failed photo`);
  }
}

/** Creates, edits, submits and deletes local surveys. No method uses the network. */
export class SurveyService {
  private readonly editorsBySurveyId = new Map<string, DraftEditor>();

  constructor(
    private readonly context: ServiceContext,
    private readonly attachmentServices: AttachmentServices,
    private readonly requestSync: () => void,
  ) {}

  getSurvey(surveyId: string): Promise<LocalSurvey> {
    return getSurvey(this.context.database.executor, surveyId);
  }

  /** Loads a survey for display. A rejected survey becomes a draft when its author opens it. */
  async openSurvey(surveyId: string): Promise<SurveyWithForm> {
    const { user, database } = this.context;
    let survey = await this.getSurvey(surveyId);
    if (survey.status === 'rejected' && survey.authorId === user.id) {
      await this.reopenSurvey(surveyId);
      survey = await this.getSurvey(surveyId);
    }
    const form = await getFormVersion(database.executor, survey.formId, survey.formVersion);
    return { survey, form };
  }

  listSurveys(filter: SurveyListFilter, limit: number): Promise<SurveySummary[]> {
    return listSurveySummaries(this.context.database.executor, filter, limit);
  }

  countSurveysByStatus(filter: SurveyScopeFilter): Promise<StatusCounts> {
    return countSurveysByStatus(this.context.database.executor, filter);
  }

  countUnsyncedSurveys(): Promise<number> {
    return countUnsyncedSurveys(this.context.database.executor);
  }

  async createDraft(form: Form, site: DraftSite = {}): Promise<LocalSurvey> {
    const { user, device, database, changes } = this.context;
    const createdAt = getCurrentTimestamp(this.context);
    const draft: LocalSurvey = {
      ...EMPTY_DRAFT_CONTENT,
      id: device.cryptography.createUuid(),
      projectId: form.projectId,
      formId: form.id,
      formVersion: form.version,
      authorId: user.id,
      authorName: user.name,
      siteLabel: site.siteLabel?.slice(0, MAX_NAME_LENGTH) ?? '',
      location: site.location ?? null,
      status: 'draft',
      syncState: 'local',
      syncError: null,
      submissionId: null,
      rejection: null,
      createdAt,
      updatedAt: createdAt,
      submittedAt: null,
    };
    await saveSurveys(database.executor, [draft]);
    changes.notifyListeners('surveys');
    return draft;
  }

  /** Resumes from changes that could not be saved, if the last editor of `draft` has any. */
  startEditing(draft: LocalSurvey): DraftEditor {
    const previousEditor = this.editorsBySurveyId.get(draft.id);
    if (previousEditor?.hasUnsavedChanges()) {
      return previousEditor;
    }
    const editor = new DraftEditor(
      pick(draft, ['siteLabel', 'location', 'isAccuracyConfirmed', 'answers', 'stepIndex']),
      {
        saveContent: (content) => this.saveDraft(draft.id, content),
        saveStepIndex: (stepIndex) =>
          updateSurveyState(this.context.database.executor, draft.id, { stepIndex }),
      },
    );
    this.editorsBySurveyId.set(draft.id, editor);
    return editor;
  }

  async finishEditing(surveyId: string): Promise<void> {
    const editor = this.editorsBySurveyId.get(surveyId);
    await editor?.attemptSave();
    if (!editor?.hasUnsavedChanges()) {
      this.editorsBySurveyId.delete(surveyId);
    }
    this.context.changes.notifyListeners('surveys');
  }

  /** Runs on every keystroke, so it leaves notifying the listeners to `finishEditing`. */
  async saveDraft(surveyId: string, content: DraftContent): Promise<void> {
    await updateDraft(this.context.database.executor, surveyId, {
      ...content,
      authorName: this.context.user.name,
      updatedAt: getCurrentTimestamp(this.context),
    });
  }

  /** Locks a valid draft and queues it, in one transaction. Repeating the call has no effect. */
  async submitSurvey(surveyId: string): Promise<void> {
    const { device, database, changes } = this.context;
    await database.runTransaction(async (transaction) => {
      const survey = await getSurvey(transaction, surveyId);
      if (survey.status !== 'draft') {
        return;
      }
      await assertSubmittable(transaction, survey);
      const submittedAt = getCurrentTimestamp(this.context);
      await updateSurveyState(transaction, surveyId, {
        submissionId: device.cryptography.createUuid(),
        submittedAt,
        updatedAt: submittedAt,
      });
      await queueSubmission(transaction, surveyId, submittedAt);
    });
    changes.notifyListeners('surveys', 'attachments', 'outbox');
    this.requestSync();
  }

  /** Turns the user's rejected or failed survey into a draft. Other surveys are left unchanged. */
  async reopenSurvey(surveyId: string): Promise<void> {
    const { user, database, changes } = this.context;
    await database.runTransaction(async (transaction) => {
      const survey = await getSurvey(transaction, surveyId);
      if (!canReopenSurvey(survey, user.id)) {
        return;
      }
      const { steps } = await getFormVersion(transaction, survey.formId, survey.formVersion);
      await dequeueSurveys(transaction, [surveyId]);
      await updateSurveyState(transaction, surveyId, {
        status: 'draft',
        syncState: 'local',
        syncError: null,
        stepIndex: getReviewStepIndex(steps),
      });
    });
    changes.notifyListeners('surveys', 'outbox');
  }

  async deleteDraft(surveyId: string): Promise<void> {
    const { device, database, changes } = this.context;
    const filePaths = await this.attachmentServices.listSurveyFilePaths(surveyId);
    await deleteUnsubmittedDraft(database.executor, surveyId);
    this.editorsBySurveyId.delete(surveyId);
    for (const path of filePaths) {
      // A file that cannot be deleted now is an orphan at the next launch.
      await device.fileSystem.deleteFile(device.fileSystem.getDocumentUri(path)).catch(logError);
    }
    changes.notifyListeners('surveys', 'attachments');
  }
}
