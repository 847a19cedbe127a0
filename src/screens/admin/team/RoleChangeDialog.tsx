import type { ReactElement } from 'react';

import { updateMember } from '../../../api/members';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useUserServices } from '../../../hooks/useServices';
import { MemberChangeDialog, type MemberDialogProps } from './MemberChangeDialog';
import { describeRoleChange } from './memberChangeText';

export function RoleChangeDialog({ member, isSelf, onClose }: MemberDialogProps): ReactElement {
  const { api } = useUserServices();
  const projectId = useActiveProject().id;
  const role = member.role === 'admin' ? 'surveyor' : 'admin';
  return (
    <MemberChangeDialog
      text={describeRoleChange(member, isSelf)}
      isSelf={isSelf}
      isDestructive={isSelf}
      sendRequest={() => updateMember(api, projectId, member.userId, { role })}
      onClose={onClose}
    />
  );
}
