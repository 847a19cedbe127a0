import { type ReactElement, useState } from 'react';

import { removeMember } from '../../../api/members';
import { ListRow, Toggle } from '../../../components/ui';
import { formatCount } from '../../../core/formatting/quantities';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useUserServices } from '../../../hooks/useServices';
import { useInvites } from '../hooks/useProjectResources';
import { MemberChangeDialog, type MemberDialogProps } from './MemberChangeDialog';
import { describeRemoval } from './memberChangeText';

export function RemoveMemberDialog({ member, isSelf, onClose }: MemberDialogProps): ReactElement {
  const { api } = useUserServices();
  const project = useActiveProject();
  const activeInvites = useInvites().data?.filter(({ state }) => state === 'active') ?? [];
  const [revokeInvites, setRevokeInvites] = useState(false);
  const toggleLabel = `Revoke ${formatCount(activeInvites.length, 'active invite')}`;

  return (
    <MemberChangeDialog
      text={describeRemoval(member, isSelf, project.name)}
      isSelf={isSelf}
      isDestructive
      sendRequest={() => removeMember(api, project.id, member.userId, { revokeInvites })}
      onClose={onClose}
    >
      {!isSelf && activeInvites.length > 0 && (
        <ListRow
          title={toggleLabel}
          detail="Stops them rejoining with another email."
          trailing={
            <Toggle
              accessibilityLabel={toggleLabel}
              value={revokeInvites}
              onChange={setRevokeInvites}
            />
          }
        />
      )}
    </MemberChangeDialog>
  );
}
