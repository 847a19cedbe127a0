import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import type { Form } from '../../../api/types';
import { ActionBar, Screen, ScreenBody } from '../../../components/layout';
import { Button, StateMessage } from '../../../components/ui';
import type { LocalSurvey } from '../../../core/surveys/survey';
import { useActiveProject } from '../../../hooks/useActiveProject';
import { useForms } from '../../../hooks/useForms';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import type { SurveyWithForm } from '../../../services/surveys/surveyService';
import { LockedSurveyHeader } from './LockedSurveyHeader';

function describeDelivery({ syncState }: LocalSurvey, isOnline: boolean): string {
  if (syncState === 'uploaded') {
    return 'It has been uploaded, and your coordinator can see it.';
  }
  if (syncState === 'error') {
    return 'It couldn’t be uploaded, but it is safe on this phone. The Sync tab says why.';
  }
  return isOnline
    ? 'It is uploading now. You don’t need to wait.'
    : 'It is safe on this phone, and will upload when you have signal.';
}

/** Confirms a submission, and offers the next survey on the current version of the same form. */
export function SubmissionReceipt({ survey, form }: SurveyWithForm): ReactElement {
  const navigation = useNavigation();
  const { surveyService } = useUserServices();
  const { isMember } = useActiveProject();
  const nextForm = useForms().data?.find(({ id, published }) => id === survey.formId && published);
  const nextSurvey = useMutation({
    mutationFn: (currentForm: Form) => surveyService.createDraft(currentForm),
    onSuccess: ({ id }) => navigation.dispatch(StackActions.replace('Wizard', { surveyId: id })),
    onError: useErrorToast(),
  });

  function handleStartNext(): void {
    if (nextForm && (nextSurvey.isIdle || nextSurvey.isError)) {
      nextSurvey.mutate(nextForm);
    }
  }

  return (
    <Screen>
      <LockedSurveyHeader survey={survey} form={form} />
      <ScreenBody>
        <StateMessage
          icon="check-bold"
          tone="success"
          title="Survey submitted"
          message={describeDelivery(survey, useIsOnline())}
          action={
            isMember && nextForm
              ? { label: 'Start next survey', onPress: handleStartNext }
              : undefined
          }
        />
      </ScreenBody>
      {/* The second tap of a double tap on Submit lands here, so this must not create a draft. */}
      <ActionBar
        primary={<Button variant="outlined" label="Done" onPress={() => navigation.goBack()} />}
      />
    </Screen>
  );
}
