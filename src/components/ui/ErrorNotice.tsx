import { type ReactElement, useEffect } from 'react';

import { getErrorMessage } from '../../core/errorMessages';
import { announceToVoiceOver } from '../../platform/voiceOver';
import { Notice } from './Notice';

interface ErrorNoticeProps {
  error: Error | null;
}

/** The failure of a save, shown beside the form that it belongs to. */
export function ErrorNotice({ error }: ErrorNoticeProps): ReactElement | null {
  useEffect(() => {
    if (error) {
      announceToVoiceOver(getErrorMessage(error));
    }
  }, [error]);

  return error && <Notice tone="error" message={getErrorMessage(error)} />;
}
