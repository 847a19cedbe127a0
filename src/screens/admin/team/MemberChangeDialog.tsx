import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import type { Member } from '../../../api/types';
import { ConfirmDialog, ErrorNotice } from '../../../components/ui';
import { logError } from '../../../core/errors';
import { useUserServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { useAdminInvalidation } from '../hooks/useAdminQuery';
import type { MemberChangeText } from './memberChangeText';

export interface MemberDialogProps {
  member: Member;
  /** The member is the signed-in user. */
  isSelf: boolean;
  onClose: () => void;
}

interface MemberChangeDialogProps extends Omit<MemberDialogProps, 'member'> {
  text: MemberChangeText;
  isDestructive: boolean;
  sendRequest: () => Promise<unknown>;
  children?: ReactNode;
}

/** Confirms a change to a membership, sends it, and reloads what it affects. */
export function MemberChangeDialog({
  text,
  isSelf,
  isDestructive,
  sendRequest,
  onClose,
  children,
}: MemberChangeDialogProps): ReactElement {
  const showToast = useToast();
  const { projectService } = useUserServices();
  const invalidateQueries = useAdminInvalidation();
  const { successMessage, ...dialogText } = text;
  const change = useMutation({
    mutationFn: sendRequest,
    async onSuccess() {
      if (isSelf) {
        // Storing the new membership closes the admin screens. After a failure, sync stores it.
        await projectService.pullMemberships().catch(logError);
      } else {
        await invalidateQueries();
      }
      showToast({ message: successMessage });
      onClose();
    },
  });

  return (
    <ConfirmDialog
      {...dialogText}
      isDestructive={isDestructive}
      isLoading={change.isPending}
      onConfirm={() => change.mutate()}
      onCancel={onClose}
    >
      {children}
      <ErrorNotice error={change.error} />
    </ConfirmDialog>
  );
}
