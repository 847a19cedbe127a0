import type { Survey } from '../../api/types';
import type { LocalSurvey } from '../surveys/survey';

/** Returns whether a pulled survey may replace the phone's copy, which is undefined if absent. */
export function canReplaceLocalCopy(
  localCopy: Pick<LocalSurvey, 'syncState' | 'submissionId'> | undefined,
  pulledSurvey: Pick<Survey, 'submissionId' | 'missingAttachmentIds'>,
): boolean {
  if (!localCopy || localCopy.syncState === 'uploaded') {
    return true;
  }
  if (localCopy.syncState === 'local') {
    return false;
  }
  // A queued submission is replaced only by proof that all of it has arrived.
  return (
    pulledSurvey.submissionId === localCopy.submissionId &&
    pulledSurvey.missingAttachmentIds.length === 0
  );
}
