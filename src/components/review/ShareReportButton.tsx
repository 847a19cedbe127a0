import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useCancellation } from '../../hooks/useCancellation';
import { useUserServices } from '../../hooks/useServices';
import { useErrorToast } from '../../hooks/useToast';
import { Button } from '../ui';

interface ShareReportButtonProps {
  surveyId: string;
  siteLabel: string;
}

/** Downloads the PDF site report of a survey that the server holds, and opens the share sheet. */
export function ShareReportButton({ surveyId, siteLabel }: ShareReportButtonProps): ReactElement {
  const showError = useErrorToast();
  const { exportService } = useUserServices();
  const { createCancelSignal } = useCancellation();
  const share = useMutation({
    async mutationFn() {
      const cancelSignal = createCancelSignal();
      const file = await exportService.downloadReport(
        { id: surveyId, siteLabel },
        { cancelSignal },
      );
      await exportService.shareFile(file);
    },
  });

  return (
    <Button
      icon="share-variant"
      label="PDF report"
      isLoading={share.isPending}
      // A callback passed to `mutate` is skipped after the unmount that cancels the download.
      onPress={() => share.mutate(undefined, { onError: showError })}
    />
  );
}
