import type { ReactElement, ReactNode } from 'react';

import { ActionBar } from '../../../components/layout';
import { Button } from '../../../components/ui';
import { SITE_STEP_INDEX } from '../../../core/surveys/survey';
import type { StepNavigation } from '../hooks/useStepNavigation';

interface StepActionsProps {
  navigation: StepNavigation;
  /** Replaces Next on the Review step. */
  submitButton: ReactNode;
}

export function StepActions({ navigation, submitButton }: StepActionsProps): ReactElement {
  const { stepIndex, isReturningToReview, goBack, goForward } = navigation;
  const forwardButton = isReturningToReview ? (
    <Button label="Return to Review" onPress={goForward} />
  ) : (
    <Button label="Next" trailingIcon="arrow-right" onPress={goForward} />
  );
  return (
    <ActionBar
      secondary={
        stepIndex > SITE_STEP_INDEX && <Button variant="outlined" label="Back" onPress={goBack} />
      }
      primary={submitButton ?? forwardButton}
    />
  );
}
