import type { ReactElement } from 'react';

import type { Attachment, FormField, Location } from '../../api/types';
import { formatCount } from '../../core/formatting/quantities';
import { AppText } from '../ui';

interface AttachmentSummaryProps {
  field: FormField;
  attachments: Attachment[];
  siteLocation: Location | null;
}

export function AttachmentSummary({ field, attachments }: AttachmentSummaryProps): ReactElement {
  return (
    <AppText variant="detail" color="secondaryText">
      {field.label} · {formatCount(attachments.length, field.type)}
    </AppText>
  );
}
