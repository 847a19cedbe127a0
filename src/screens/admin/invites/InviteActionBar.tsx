import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { revokeInvite } from '../../../api/invites';
import type { Invite } from '../../../api/types';
import { ActionBar } from '../../../components/layout';
import { Button, ConfirmDialog, ErrorNotice } from '../../../components/ui';
import { formatDate } from '../../../core/formatting/dates';
import { formatInviteCode } from '../../../core/inviteCode';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useAppServices, useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import { useAdminInvalidation } from '../hooks/useAdminQuery';

interface InviteActionBarProps {
  invite: Invite;
}

function RevokeDialog({
  invite,
  onClose,
}: InviteActionBarProps & { onClose: () => void }): ReactElement {
  const { api } = useUserServices();
  const invalidateQueries = useAdminInvalidation();
  const revocation = useMutation({
    mutationFn: () => revokeInvite(api, invite.code),
    onSuccess: () => invalidateQueries().then(onClose),
  });
  return (
    <ConfirmDialog
      title={`Revoke ${formatInviteCode(invite.code)}?`}
      message="Nobody else can join with this code. People who have already joined keep their access."
      confirmLabel="Revoke invite"
      isDestructive
      isLoading={revocation.isPending}
      onConfirm={() => revocation.mutate()}
      onCancel={onClose}
    >
      <ErrorNotice error={revocation.error} />
    </ConfirmDialog>
  );
}

/** The actions of an active invite. */
export function InviteActionBar({ invite }: InviteActionBarProps): ReactElement {
  const showError = useErrorToast();
  const { sharing } = useAppServices().device;
  const project = useActiveProject();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function handleShare(): void {
    const lines = [
      `You’re invited to ${project.name} on Banksia.`,
      `Open the app, tap “Enter invite code” and type ${formatInviteCode(invite.code)}`,
      `The code works until ${formatDate(invite.expiresAt)}.`,
    ];
    sharing.shareText(lines.join('\n')).catch(showError);
  }

  return (
    <>
      <ActionBar
        secondary={
          <Button
            variant="outlined"
            label="Revoke"
            isDestructive
            onPress={() => setIsDialogOpen(true)}
          />
        }
        primary={<Button icon="share-variant" label="Share code" onPress={handleShare} />}
      />
      {isDialogOpen && <RevokeDialog invite={invite} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
