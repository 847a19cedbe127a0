import { type ReactElement, useState } from 'react';

import { ConfirmDialog, IconTile, ListRow } from '../../../components/ui';
import { formatCount } from '../../../core/formatting/quantities';
import { useAppServices, useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';

const SIGNAL_REMINDER = 'You’ll need a connection to sign in again.';

export function SignOutRow(): ReactElement {
  const showError = useErrorToast();
  const { accountService } = useAppServices();
  const { user, surveyService } = useUserServices();
  // Null while the confirmation is closed.
  const [unsyncedCount, setUnsyncedCount] = useState<number | null>(null);

  const dialogActions = {
    onConfirm: () => void accountService.signOut().catch(showError),
    onCancel: () => setUnsyncedCount(null),
  };

  function handlePress(): void {
    surveyService.countUnsyncedSurveys().then(setUnsyncedCount).catch(showError);
  }

  return (
    <>
      <ListRow
        title="Sign out"
        titleColor="error"
        leading={<IconTile icon="logout" tone="error" />}
        trailing={null}
        onPress={handlePress}
      />
      {unsyncedCount === 0 && (
        <ConfirmDialog
          title={`Sign out ${user.name}?`}
          message={`All of your surveys have synced. ${SIGNAL_REMINDER}`}
          confirmLabel="Yes, sign out"
          {...dialogActions}
        />
      )}
      {unsyncedCount !== null && unsyncedCount > 0 && (
        <ConfirmDialog
          title={`${formatCount(unsyncedCount, 'survey hasn’t', 'surveys haven’t')} synced`}
          message={`Your work stays on this phone, but won’t upload until you sign in as ${user.email}. ${SIGNAL_REMINDER}`}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          isDestructive
          {...dialogActions}
        />
      )}
    </>
  );
}
