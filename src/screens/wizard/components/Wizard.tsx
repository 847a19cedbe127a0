import { partition } from 'es-toolkit/array/partition';
import type { ReactElement, ReactNode } from 'react';

import type { FormStep } from '../../../api/types';
import { Screen, ScreenBody } from '../../../components/layout';
import { AnswerCards } from '../../../components/review/AnswerCards';
import { canRetryPhoto } from '../../../core/photos/capture';
import { isAttachmentType } from '../../../core/surveys/fieldValidation';
import { getReviewStepIndex } from '../../../core/surveys/survey';
import {
  listSurveyErrors,
  listWaitingPhotoErrors,
  type SurveyError,
} from '../../../core/surveys/surveyValidation';
import { useSurveyAttachments } from '../../../hooks/useSurveyAttachments';
import type { DraftEditor } from '../../../services/surveys/draftEditor';
import { useStepNavigation } from '../hooks/useStepNavigation';
import { AccuracyWarningDialog } from './AccuracyWarningDialog';
import { FailedPhotoNotice } from './FailedPhotoNotice';
import { StepActions } from './StepActions';
import { StepFields } from './StepFields';
import { StepProgress } from './StepProgress';
import { SubmitButton } from './SubmitButton';

function omitAttachmentFields(step: FormStep): FormStep {
  return { ...step, fields: step.fields.filter((field) => !isAttachmentType(field.type)) };
}

interface WizardProps {
  editor: DraftEditor;
  steps: FormStep[];
  /** Null in a form preview, which can attach nothing and so requires no attachment. */
  surveyId: string | null;
  renderHeader: (progress: ReactElement) => ReactElement;
  /** Shown at the top of every step. */
  notice?: ReactNode;
  isSubmitting?: boolean;
  onSubmit: () => void;
}

/** The Site step, the form's steps and Review, over one draft. */
export function Wizard({
  editor,
  steps,
  surveyId,
  renderHeader,
  notice,
  isSubmitting = false,
  onSubmit,
}: WizardProps): ReactElement {
  const { attachments, queuedPhotos, failedPhotos } = useSurveyAttachments(surveyId);
  // Next counts the photos that are still processing. Submit waits for them.
  const countedAttachments = [...attachments, ...queuedPhotos];
  const [recoverablePhotos, unusablePhotos] = partition(failedPhotos, canRetryPhoto);
  const reviewStepIndex = getReviewStepIndex(steps);

  function listErrors(): SurveyError[] {
    const content = editor.getContent();
    const checkedSteps = surveyId === null ? steps.map(omitAttachmentFields) : steps;
    // A recoverable photo blocks Submit, which would put it out of reach, but not Next.
    const waitingPhotos = content.stepIndex === reviewStepIndex ? recoverablePhotos : [];
    return [
      ...listSurveyErrors(content, checkedSteps, countedAttachments),
      ...listWaitingPhotoErrors(steps, waitingPhotos),
    ];
  }

  const navigation = useStepNavigation({ editor, reviewStepIndex, listErrors, onSubmit });
  const { stepIndex } = navigation;
  const formStep = steps[stepIndex - 1];
  const isReview = stepIndex === reviewStepIndex;

  const submitButton = (
    <SubmitButton
      queuedPhotoCount={queuedPhotos.length}
      isSubmitting={isSubmitting}
      onPress={navigation.submitIfValid}
    />
  );

  return (
    <Screen>
      {renderHeader(
        <StepProgress
          title={formStep?.title ?? (isReview ? 'Review' : 'Site')}
          stepIndex={stepIndex}
          stepCount={reviewStepIndex + 1}
        />,
      )}
      {isReview ? (
        <ScreenBody>
          {notice}
          <FailedPhotoNotice
            steps={steps}
            failedPhotos={unusablePhotos}
            onEditStep={navigation.editStep}
          />
          <AnswerCards
            {...editor.getContent()}
            steps={steps}
            attachments={attachments}
            errors={listErrors()}
            onEditStep={navigation.editStep}
          />
        </ScreenBody>
      ) : (
        <StepFields
          key={stepIndex}
          editor={editor}
          surveyId={surveyId}
          step={formStep}
          reportedError={navigation.reportedError}
          attachments={countedAttachments}
          notice={notice}
        />
      )}
      <StepActions navigation={navigation} submitButton={isReview ? submitButton : null} />
      {navigation.isAccuracyWarningOpen && (
        <AccuracyWarningDialog
          editor={editor}
          onConfirm={navigation.confirmAccuracy}
          onCancel={navigation.closeAccuracyWarning}
        />
      )}
    </Screen>
  );
}
