import type { ReactElement } from 'react';

import type { FormStep } from '../../../api/types';
import { Notice } from '../../../components/ui';
import { formatCount } from '../../../core/formatting/quantities';
import type { QueuedPhoto } from '../../../core/photos/capture';

interface FailedPhotoNoticeProps {
  steps: FormStep[];
  failedPhotos: QueuedPhoto[];
  onEditStep: (stepIndex: number) => void;
}

/** A photo can fail after the surveyor has left its step, so Review reports it too. */
export function FailedPhotoNotice({
  steps,
  failedPhotos,
  onEditStep,
}: FailedPhotoNoticeProps): ReactElement | null {
  const formStepIndex = steps.findIndex(({ fields }) =>
    fields.some(({ id }) => id === failedPhotos[0]?.fieldId),
  );
  if (formStepIndex === -1) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      message={`${formatCount(failedPhotos.length, 'photo')} couldn’t be saved, and won’t be submitted.`}
      action={{ label: 'See why', onPress: () => onEditStep(formStepIndex + 1) }}
    />
  );
}
