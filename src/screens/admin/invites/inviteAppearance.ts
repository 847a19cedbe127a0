import type { InviteState } from '../../../api/types';
import type { StatusChipProps } from '../../../components/ui';

export const INVITE_STATE_APPEARANCE: Record<InviteState, Required<StatusChipProps>> = {
  active: { label: 'Active', tone: 'success', icon: 'check-circle' },
  used_up: { label: 'Used up', tone: 'neutral', icon: 'account-check' },
  expired: { label: 'Expired', tone: 'warning', icon: 'clock-outline' },
  revoked: { label: 'Revoked', tone: 'error', icon: 'cancel' },
};
