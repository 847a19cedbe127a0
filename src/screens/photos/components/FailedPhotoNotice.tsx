import { type ReactElement, useState } from 'react';

import { ConfirmDialog, Notice } from '../../../components/ui';
import { getMessageForCode } from '../../../core/errorMessages';
import { canRetryPhoto, type FailedPhoto } from '../../../core/photos/capture';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';

interface FailedPhotoNoticeProps {
  photo: FailedPhoto;
}

export function FailedPhotoNotice({ photo }: FailedPhotoNoticeProps): ReactElement {
  const { photoQueue } = useUserServices().attachmentServices;
  const showError = useErrorToast();
  const [isConfirming, setIsConfirming] = useState(false);
  const canRetry = canRetryPhoto(photo);
  const isOnlyCopy = canRetry && photo.source === 'camera';

  function handleRetry(): void {
    photoQueue.retryPhoto(photo).catch(showError);
  }

  function handleDiscard(): void {
    setIsConfirming(false);
    photoQueue.discardPhoto(photo.id).catch(showError);
  }

  return (
    <>
      <Notice
        tone="error"
        title={canRetry ? 'A photo is waiting to be added' : 'A photo wasn’t added'}
        message={getMessageForCode(photo.errorCode)}
        action={canRetry ? { label: 'Try again', onPress: handleRetry } : undefined}
        onDismiss={isOnlyCopy ? () => setIsConfirming(true) : handleDiscard}
      />
      {isConfirming && (
        <ConfirmDialog
          isDestructive
          title="Discard the waiting photo?"
          message="It was taken with the camera, so there is no other copy."
          confirmLabel="Discard photo"
          cancelLabel="Keep it"
          onConfirm={handleDiscard}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
