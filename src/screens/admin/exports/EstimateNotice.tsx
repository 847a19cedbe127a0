import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { ExportEstimate, ExportFormat } from '../../../api/types';
import { Notice } from '../../../components/ui';
import { getErrorMessage } from '../../../core/errorMessages';
import { formatBytes, formatCount } from '../../../core/formatting/quantities';

interface EstimateNoticeProps {
  query: UseQueryResult<ExportEstimate>;
  format: ExportFormat;
}

export function EstimateNotice({ query, format }: EstimateNoticeProps): ReactElement {
  if (query.isPending) {
    return <Notice tone="info" icon="timer-sand" message="Working out the size…" />;
  }
  if (query.isLoadingError) {
    const action = { label: 'Try again', onPress: () => void query.refetch() };
    return <Notice tone="warning" message={getErrorMessage(query.error)} action={action} />;
  }

  const { surveyCount, attachmentCount, estimatedBytes } = query.data;
  if (surveyCount === 0) {
    return (
      <Notice
        tone="warning"
        title="No surveys to export"
        message="Choose another form or other dates."
      />
    );
  }
  const size = `About ${formatBytes(estimatedBytes[format])}`;
  const attachments = formatCount(attachmentCount, 'photo or file', 'photos and files');
  return (
    <Notice
      tone="info"
      icon="file-download-outline"
      title={format === 'zip' ? `${size} · ${attachments}` : size}
      message="Includes any rejected surveys."
    />
  );
}
