import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Invite } from '../../../api/types';
import { ActionBar, Screen, ScreenBody, StackHeader } from '../../../components/layout';
import { Button, DetailRow, ListCard } from '../../../components/ui';
import { formatDateTime } from '../../../core/formatting/dates';
import { formatInteger } from '../../../core/formatting/quantities';
import { ROLE_LABELS } from '../../../core/formatting/text';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { useInvites } from '../hooks/useProjectResources';
import { InviteActionBar } from './InviteActionBar';
import { InviteCodeCard } from './InviteCodeCard';

type InviteDetailScreenProps = StaticScreenProps<{ invite: Invite }>;

export function InviteDetailScreen({ route: { params } }: InviteDetailScreenProps): ReactElement {
  const navigation = useNavigation();
  const project = useActiveProject();
  const invitesQuery = useInvites();
  const invite =
    invitesQuery.data?.find(({ code }) => code === params.invite.code) ?? params.invite;

  function handleNewInvite(): void {
    navigation.dispatch(StackActions.replace('NewInvite'));
  }

  return (
    <Screen>
      <StackHeader title={`${ROLE_LABELS[invite.role]} invite`} />
      <ScreenBody>
        <StaleDataNotice query={invitesQuery} />
        <InviteCodeCard invite={invite} />
        <ListCard>
          <DetailRow label="Project" value={project.name} />
          <DetailRow label="Role" value={ROLE_LABELS[invite.role]} />
          <DetailRow
            label="Used"
            value={`${formatInteger(invite.uses)} of ${formatInteger(invite.maxUses)}`}
          />
          <DetailRow
            label={invite.state === 'expired' ? 'Ended' : 'Expires'}
            value={formatDateTime(invite.expiresAt)}
          />
        </ListCard>
      </ScreenBody>
      {invite.state === 'active' ? (
        <InviteActionBar invite={invite} />
      ) : (
        <ActionBar primary={<Button icon="plus" label="New invite" onPress={handleNewInvite} />} />
      )}
    </Screen>
  );
}
