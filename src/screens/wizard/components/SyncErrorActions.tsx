import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { ActionBar } from '../../../components/layout';
import { Button, ConfirmDialog } from '../../../components/ui';
import { formatSiteLabel } from '../../../core/formatting/text';
import type { LocalSurvey } from '../../../core/surveys/survey';
import { useUserServices } from '../../../hooks/useServices';

interface SyncErrorActionsProps {
  survey: LocalSurvey;
}

export function SyncErrorActions({ survey }: SyncErrorActionsProps): ReactElement {
  const { surveyService, syncService } = useUserServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const retry = useMutation({ mutationFn: () => syncService.retrySurvey(survey.id) });
  const reopening = useMutation({ mutationFn: () => surveyService.reopenSurvey(survey.id) });

  function handleReopen(): void {
    setIsConfirming(false);
    reopening.mutate();
  }

  return (
    <>
      <ActionBar
        error={reopening.error ?? retry.error}
        secondary={
          <Button variant="outlined" label="Reopen" onPress={() => setIsConfirming(true)} />
        }
        primary={
          <Button
            icon="refresh"
            label="Retry"
            isLoading={retry.isPending}
            onPress={() => retry.mutate()}
          />
        }
      />
      {isConfirming && (
        <ConfirmDialog
          title={`Reopen ${formatSiteLabel(survey.siteLabel)}?`}
          message="It becomes a draft with all its answers, and won’t upload until you submit it again."
          confirmLabel="Reopen as draft"
          onConfirm={handleReopen}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
