import type {
  AnswerValue,
  Attachment,
  FormStep,
  Location,
  Rejection,
  Survey,
  SurveyStatus,
} from '../../api/types';
import type { AppErrorCode } from '../errors';

export type LocalSurveyStatus = 'draft' | SurveyStatus;
export type SyncState = 'local' | 'pending' | 'uploaded' | 'error';
export type UploadState = 'pending' | 'uploading' | 'done' | 'error';
export type Answers = Survey['answers'];

export const SURVEY_STATUSES: LocalSurveyStatus[] = ['draft', 'submitted', 'synced', 'rejected'];

export const SITE_STEP_INDEX = 0;

const MAX_NEW_DRAFT_AGE_MS = 60_000;

/** What the wizard edits and autosaves. */
export interface DraftContent {
  siteLabel: string;
  location: Location | null;
  /** The surveyor accepted a location whose accuracy is poor or unknown. */
  isAccuracyConfirmed: boolean;
  /** A number field holds its typed text while that text is not a number. */
  answers: Answers;
  stepIndex: number;
}

export const EMPTY_DRAFT_CONTENT: DraftContent = {
  siteLabel: '',
  location: null,
  isAccuracyConfirmed: false,
  answers: {},
  stepIndex: SITE_STEP_INDEX,
};

/** A survey as this phone holds it. */
export interface LocalSurvey extends DraftContent {
  id: string;
  projectId: string;
  formId: string;
  formVersion: number;
  authorId: string;
  authorName: string;
  status: LocalSurveyStatus;
  syncState: SyncState;
  syncError: AppErrorCode | null;
  /** The latest submission. A reopened draft keeps it until the next Submit. */
  submissionId: string | null;
  /** A reopened draft keeps it until the next Submit. */
  rejection: Rejection | null;
  createdAt: string;
  updatedAt: string;
  submittedAt: string | null;
}

/** An attachment as this phone holds it. Paths are relative to the documents directory. */
export interface LocalAttachment extends Attachment {
  surveyId: string;
  /** The display order within the survey. The first photo is the cover. */
  position: number;
  /** Null when only the server holds the file. */
  localPath: string | null;
  thumbnailPath: string | null;
  uploadState: UploadState;
}

/** A field id such as `constructor` must not read a property of `Object.prototype`. */
export function getAnswer(answers: Answers, fieldId: string): AnswerValue | undefined {
  return Object.hasOwn(answers, fieldId) ? answers[fieldId] : undefined;
}

export function canDeleteSurvey(survey: Pick<LocalSurvey, 'status' | 'submissionId'>): boolean {
  return survey.status === 'draft' && survey.submissionId === null;
}

export function canReopenSurvey(
  survey: Pick<LocalSurvey, 'authorId' | 'status' | 'syncState'>,
  userId: string,
): boolean {
  return (
    survey.authorId === userId && (survey.status === 'rejected' || survey.syncState === 'error')
  );
}

/** Only for a new draft can the surveyor be assumed to be standing at its site. */
export function isNewDraft({ createdAt }: Pick<LocalSurvey, 'createdAt'>, now: Date): boolean {
  return Math.abs(now.getTime() - Date.parse(createdAt)) <= MAX_NEW_DRAFT_AGE_MS;
}

/** The wizard shows the Site step at index 0, then the form's steps, then Review. */
export function getReviewStepIndex(formSteps: FormStep[]): number {
  return formSteps.length + 1;
}
