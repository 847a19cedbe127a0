import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { Member } from '../../../api/types';
import { DividedList, IconTile, ListRow, Notice, Sheet } from '../../../components/ui';
import { formatDate } from '../../../core/formatting/dates';
import { formatCount } from '../../../core/formatting/quantities';
import { useUserServices } from '../../../hooks/useServices';
import { RemoveMemberDialog } from './RemoveMemberDialog';
import { RoleChangeDialog } from './RoleChangeDialog';

interface MemberActionsProps {
  member: Member;
  isLastAdmin: boolean;
  onClose: () => void;
}

/** A member's menu, followed by the confirmation of the chosen change. */
export function MemberActions({ member, isLastAdmin, onClose }: MemberActionsProps): ReactElement {
  const navigation = useNavigation();
  const isSelf = useUserServices().user.id === member.userId;
  const [dialog, setDialog] = useState<'roleChange' | 'removal' | null>(null);

  function handleOpenSurveys(): void {
    onClose();
    navigation.navigate('MatchingSurveys', {
      title: member.name,
      subtitle: 'Surveys received',
      filter: { authorId: member.userId },
    });
  }

  if (dialog === 'roleChange') {
    return <RoleChangeDialog member={member} isSelf={isSelf} onClose={onClose} />;
  }
  if (dialog === 'removal') {
    return <RemoveMemberDialog member={member} isSelf={isSelf} onClose={onClose} />;
  }
  return (
    <Sheet
      title={member.name}
      subtitle={`${member.email}\nJoined ${formatDate(member.joinedAt)}`}
      onClose={onClose}
    >
      {isLastAdmin && (
        <Notice
          tone="info"
          title="You’re the only admin"
          message="A project needs at least one. Make someone else an admin before you change your role or leave."
        />
      )}
      <DividedList>
        {member.surveyCount > 0 && (
          <ListRow
            title={`View ${formatCount(member.surveyCount, 'survey')}`}
            leading={<IconTile icon="clipboard-search-outline" />}
            onPress={handleOpenSurveys}
          />
        )}
        {!isLastAdmin && (
          <ListRow
            title={member.role === 'admin' ? 'Change to surveyor' : 'Change to admin'}
            leading={<IconTile icon="account-switch-outline" />}
            trailing={null}
            onPress={() => setDialog('roleChange')}
          />
        )}
        {!isLastAdmin && (
          <ListRow
            title={isSelf ? 'Leave this project' : 'Remove from project'}
            titleColor="error"
            leading={<IconTile icon="account-remove-outline" tone="error" />}
            trailing={null}
            onPress={() => setDialog('removal')}
          />
        )}
      </DividedList>
    </Sheet>
  );
}
