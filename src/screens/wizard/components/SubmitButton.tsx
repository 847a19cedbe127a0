import { type ReactElement, useEffect, useState } from 'react';

import { Button } from '../../../components/ui';
import { formatCount } from '../../../core/formatting/quantities';

/** Submit appears where Next was, so a double tap on Next would lock the survey unreviewed. */
const ENABLE_DELAY_MS = 400;

interface SubmitButtonProps {
  queuedPhotoCount: number;
  isSubmitting: boolean;
  onPress: () => void;
}

export function SubmitButton({
  queuedPhotoCount,
  isSubmitting,
  onPress,
}: SubmitButtonProps): ReactElement {
  const [isEnabled, setIsEnabled] = useState(false);
  const isSavingPhotos = queuedPhotoCount > 0;

  useEffect(() => {
    const timer = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Button
      icon="send"
      label={isSavingPhotos ? `Saving ${formatCount(queuedPhotoCount, 'photo')}…` : 'Submit'}
      isDisabled={!isEnabled}
      isLoading={isSavingPhotos || isSubmitting}
      onPress={onPress}
    />
  );
}
