import type { ReactElement } from 'react';

import { StateScreen } from '../../components/layout';
import { getErrorMessage } from '../../core/errorMessages';
import { getErrorCode, logError } from '../../core/errors';
import { useAppServices } from '../../hooks/useServices';

interface DatabaseErrorScreenProps {
  error: unknown;
}

export function DatabaseErrorScreen({ error }: DatabaseErrorScreenProps): ReactElement {
  const { accountService } = useAppServices();
  const advice =
    getErrorCode(error) === 'unknown' ? 'Try again, or restart the phone.' : getErrorMessage(error);
  return (
    <StateScreen
      icon="database-alert-outline"
      tone="error"
      title="Your surveys didn’t open"
      message={`${advice} Nothing has been deleted. Don’t uninstall Banksia, as that removes unsynced work.`}
      action={{ label: 'Try again', onPress: () => void accountService.restoreSession() }}
      secondaryAction={{
        label: 'Use another account',
        onPress: () => void accountService.signOut().catch(logError),
      }}
    />
  );
}
