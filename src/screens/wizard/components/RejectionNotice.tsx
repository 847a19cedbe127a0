import type { ReactElement } from 'react';

import type { Rejection } from '../../../api/types';
import { Notice } from '../../../components/ui';
import { formatDate } from '../../../core/formatting/dates';

interface RejectionNoticeProps {
  rejection: Rejection;
}

export function RejectionNotice({ rejection }: RejectionNoticeProps): ReactElement {
  return (
    <Notice
      tone="error"
      icon="message-alert"
      title={`Rejected by ${rejection.rejectedByName} on ${formatDate(rejection.rejectedAt)}`}
      message={rejection.reason}
    />
  );
}
