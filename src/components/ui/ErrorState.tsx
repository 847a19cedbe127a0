import type { ReactElement } from 'react';

import { getErrorMessage } from '../../core/errorMessages';
import { getErrorCode } from '../../core/errors';
import { StateMessage } from './StateMessage';

interface ErrorStateProps {
  error: unknown;
  onRetry: () => void;
}

/** The offline or error state of content that failed to load. */
export function ErrorState({ error, onRetry }: ErrorStateProps): ReactElement {
  const action = { label: 'Try again', onPress: onRetry };
  if (getErrorCode(error) === 'no_connection') {
    return (
      <StateMessage
        icon="wifi-off"
        tone="neutral"
        title="You’re offline"
        message="This needs a connection. It will load when you’re back in range."
        action={action}
      />
    );
  }
  return (
    <StateMessage
      icon="alert-circle-outline"
      tone="error"
      title="This didn’t load"
      message={getErrorMessage(error)}
      action={action}
    />
  );
}
