import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Screen, ScreenBody, StackHeader } from '../../components/layout';
import { ErrorState, SkeletonList } from '../../components/ui';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useUserServices } from '../../hooks/useServices';
import { useSurveyAttachments } from '../../hooks/useSurveyAttachments';
import { DraftWizard } from './components/DraftWizard';
import { LockedSurvey } from './components/LockedSurvey';
import { SubmissionReceipt } from './components/SubmissionReceipt';

export function WizardScreen({ route }: StaticScreenProps<{ surveyId: string }>): ReactElement {
  const { surveyId } = route.params;
  const { surveyService } = useUserServices();
  const [submittedSurveyId, setSubmittedSurveyId] = useState<string | null>(null);
  const { isLoading: areAttachmentsLoading } = useSurveyAttachments(surveyId);
  const { data, error, refetch } = useLocalQuery({
    queryKey: ['openedSurvey', surveyId],
    topics: ['surveys'],
    queryFn: () => surveyService.openSurvey(surveyId),
  });

  if (!data || areAttachmentsLoading) {
    return (
      <Screen>
        <StackHeader exitKind="close" title="Survey" />
        <ScreenBody>
          {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <SkeletonList />}
        </ScreenBody>
      </Screen>
    );
  }
  if (data.survey.status === 'draft') {
    return (
      <DraftWizard key={surveyId} {...data} onSubmitted={() => setSubmittedSurveyId(surveyId)} />
    );
  }
  return submittedSurveyId === surveyId ? (
    <SubmissionReceipt {...data} />
  ) : (
    <LockedSurvey {...data} />
  );
}
