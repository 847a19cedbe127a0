import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Invite } from '../../../api/types';
import { IconTile } from '../../../components/ui';
import { formatDate } from '../../../core/formatting/dates';
import { formatInteger } from '../../../core/formatting/quantities';
import { ROLE_LABELS } from '../../../core/formatting/text';
import { formatInviteCode } from '../../../core/inviteCode';
import { RecordCard } from '../components/RecordCard';
import { INVITE_STATE_APPEARANCE } from './inviteAppearance';

function describeDate({ state, expiresAt, createdAt }: Invite): string {
  switch (state) {
    case 'active':
      return `Expires ${formatDate(expiresAt)}`;
    case 'expired':
      return `Expired ${formatDate(expiresAt)}`;
    default:
      return `Created ${formatDate(createdAt)}`;
  }
}

interface InviteCardProps {
  invite: Invite;
}

export function InviteCard({ invite }: InviteCardProps): ReactElement {
  const navigation = useNavigation();
  const { code, role, state, uses, maxUses } = invite;
  return (
    <RecordCard
      leading={<IconTile icon="qrcode" tone={state === 'active' ? 'info' : 'neutral'} />}
      title={formatInviteCode(code)}
      chip={INVITE_STATE_APPEARANCE[state]}
      details={[
        `${ROLE_LABELS[role]} · ${formatInteger(uses)} of ${formatInteger(maxUses)} used`,
        describeDate(invite),
      ]}
      onPress={() => navigation.navigate('InviteDetail', { invite })}
    />
  );
}
