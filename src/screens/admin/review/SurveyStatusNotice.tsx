import { partition } from 'es-toolkit/array/partition';
import type { ReactElement } from 'react';

import type { Survey } from '../../../api/types';
import { Notice } from '../../../components/ui';
import { formatCount } from '../../../core/formatting/quantities';

/** "2 photos and 1 file" */
function describeMissingAttachments({ attachments, missingAttachmentIds }: Survey): string {
  const missingAttachments = attachments.filter(({ id }) => missingAttachmentIds.includes(id));
  const [photos, files] = partition(missingAttachments, ({ kind }) => kind === 'photo');
  return [
    photos.length > 0 && formatCount(photos.length, 'photo'),
    files.length > 0 && formatCount(files.length, 'file'),
  ]
    .filter(Boolean)
    .join(' and ');
}

interface SurveyStatusNoticeProps {
  survey: Survey;
}

/** Explains what a survey that is not synced is waiting for. */
export function SurveyStatusNotice({ survey }: SurveyStatusNoticeProps): ReactElement | null {
  if (survey.rejection) {
    return (
      <Notice
        tone="error"
        icon="message-alert-outline"
        title="Waiting for changes"
        message={`“${survey.rejection.reason}”`}
      />
    );
  }
  if (survey.missingAttachmentIds.length > 0) {
    return (
      <Notice
        tone="warning"
        icon="cloud-clock-outline"
        title={`${describeMissingAttachments(survey)} still to come`}
        message="Uploading continues when the surveyor has signal. You can reject a survey once all of it has arrived."
      />
    );
  }
  return null;
}
