import type { ReactElement } from 'react';

import type { Member, Role } from '../../../api/types';
import { InitialsAvatar, type StatusChipProps } from '../../../components/ui';
import { formatDayAndTime } from '../../../core/formatting/dates';
import { formatCount } from '../../../core/formatting/quantities';
import { ROLE_LABELS } from '../../../core/formatting/text';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useUserServices } from '../../../hooks/useServices';
import { RecordCard } from '../components/RecordCard';

const ROLE_CHIPS: Record<Role, StatusChipProps> = {
  admin: { label: ROLE_LABELS.admin, tone: 'info', icon: 'shield-account' },
  surveyor: { label: ROLE_LABELS.surveyor, tone: 'neutral', icon: 'account-hard-hat' },
};

function describeActivity({ surveyCount, lastSubmittedAt }: Member, now: Date): string[] {
  if (lastSubmittedAt === null) {
    return ['No surveys yet'];
  }
  return [
    formatCount(surveyCount, 'survey'),
    `Last sent ${formatDayAndTime(lastSubmittedAt, now)}`,
  ];
}

interface MemberCardProps {
  member: Member;
  onPress: () => void;
}

export function MemberCard({ member, onPress }: MemberCardProps): ReactElement {
  const now = useCurrentTime();
  const { user } = useUserServices();
  return (
    <RecordCard
      leading={<InitialsAvatar name={member.name} />}
      title={member.userId === user.id ? `${member.name} (you)` : member.name}
      chip={ROLE_CHIPS[member.role]}
      details={describeActivity(member, now)}
      onPress={onPress}
    />
  );
}
