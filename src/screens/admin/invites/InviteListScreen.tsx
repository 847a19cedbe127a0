import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit/array/partition';
import type { ReactElement } from 'react';

import { ActionBar, Screen, ScreenList, StackHeader } from '../../../components/layout';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import { Button, QueryContent, StateMessage } from '../../../components/ui';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { useInvites } from '../hooks/useProjectResources';
import { InviteCard } from './InviteCard';

export function InviteListScreen(): ReactElement {
  const navigation = useNavigation();
  const invitesQuery = useInvites();
  const refreshControl = useRefreshControl(invitesQuery.refetch);
  const [activeInvites, inactiveInvites] = partition(
    invitesQuery.data ?? [],
    (invite) => invite.state === 'active',
  );

  return (
    <Screen>
      <StackHeader title="Invites" />
      <ScreenList
        data={[...activeInvites, ...inactiveInvites]}
        keyExtractor={(invite) => invite.code}
        renderItem={({ item }) => <InviteCard invite={item} />}
        ListHeaderComponent={<StaleDataNotice query={invitesQuery} isListHeader />}
        ListEmptyComponent={
          <QueryContent query={invitesQuery}>
            {() => (
              <StateMessage
                icon="qrcode"
                title="No invites yet"
                message="Create a code that your crew can scan or type to join this project."
              />
            )}
          </QueryContent>
        }
        refreshControl={refreshControl}
      />
      <ActionBar
        primary={
          <Button icon="plus" label="New invite" onPress={() => navigation.navigate('NewInvite')} />
        }
      />
    </Screen>
  );
}
