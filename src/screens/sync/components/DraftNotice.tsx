import type { ReactElement } from 'react';

import { Notice } from '../../../components/ui';
import { formatCount } from '../../../core/formatting/quantities';

interface DraftNoticeProps {
  draftCount: number;
}

export function DraftNotice({ draftCount }: DraftNoticeProps): ReactElement | null {
  if (draftCount <= 0) {
    return null;
  }
  return (
    <Notice
      tone="info"
      icon="cellphone"
      title={`${formatCount(draftCount, 'draft is', 'drafts are')} only on this phone`}
      message="A draft uploads after you submit it."
    />
  );
}
