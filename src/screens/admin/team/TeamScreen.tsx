import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array/partition';
import { type ReactElement, useState } from 'react';

import type { Member } from '../../../api/types';
import { ActionBar, Screen, ScreenList, StackHeader } from '../../../components/layout';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { Button, QueryContent } from '../../../components/ui';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { useMembers } from '../hooks/useProjectResources';
import { MemberActions } from './MemberActions';
import { MemberCard } from './MemberCard';

export function TeamScreen(): ReactElement {
  const navigation = useNavigation();
  const membersQuery = useMembers();
  const refreshControl = useRefreshControl(membersQuery.refetch);
  const [selectedMember, setSelectedMember] = useState<Member | null>(null);
  const [admins, surveyors] = partition(membersQuery.data ?? [], ({ role }) => role === 'admin');

  return (
    <Screen>
      <StackHeader title="Team" />
      <ScreenList
        data={[...admins, ...surveyors]}
        keyExtractor={(member) => member.userId}
        renderItem={({ item }) => (
          <MemberCard member={item} onPress={() => setSelectedMember(item)} />
        )}
        ListHeaderComponent={<StaleDataNotice query={membersQuery} isListHeader />}
        // A loaded team is never empty, because it includes the user.
        ListEmptyComponent={<QueryContent query={membersQuery}>{() => null}</QueryContent>}
        refreshControl={refreshControl}
      />
      <ActionBar
        primary={
          <Button
            icon="account-plus-outline"
            label="Invite people"
            onPress={() => navigation.navigate('NewInvite')}
          />
        }
      />
      {selectedMember && (
        <MemberActions
          member={selectedMember}
          isLastAdmin={selectedMember.role === 'admin' && admins.length === 1}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Screen>
  );
}
