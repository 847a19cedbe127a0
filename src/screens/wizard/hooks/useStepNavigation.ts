import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { AccessibilityInfo, Keyboard } from 'react-native';

import { SITE_STEP_INDEX } from '../../../core/surveys/survey';
import {
  needsAccuracyConfirmation,
  SITE_LOCATION_KEY,
  type SurveyError,
} from '../../../core/surveys/surveyValidation';
import { useBackHandler } from '../../../hooks/useBackHandler';
import { playErrorHaptic } from '../../../platform/haptics';
import type { DraftEditor } from '../../../services/surveys/draftEditor';
import { useDraftValue } from './useDraftValue';

interface StepNavigationOptions {
  editor: DraftEditor;
  reviewStepIndex: number;
  listErrors: () => SurveyError[];
  onSubmit: () => void;
}

export interface StepNavigation {
  stepIndex: number;
  /** The first error of the step, once the step has been checked. */
  reportedError: SurveyError | null;
  /** The step was opened from Review, so moving forward returns there. */
  isReturningToReview: boolean;
  isAccuracyWarningOpen: boolean;
  goForward: () => void;
  goBack: () => void;
  editStep: (stepIndex: number) => void;
  submitIfValid: () => void;
  confirmAccuracy: () => void;
  closeAccuracyWarning: () => void;
}

export function useStepNavigation({
  editor,
  reviewStepIndex,
  listErrors,
  onSubmit,
}: StepNavigationOptions): StepNavigation {
  const stepIndex = useDraftValue(editor, (content) => content.stepIndex);
  const [reportedError, setReportedError] = useState<SurveyError | null>(null);
  const [isReturningToReview, setIsReturningToReview] = useState(false);
  const [isAccuracyWarningOpen, setIsAccuracyWarningOpen] = useState(false);

  function findStepError(targetIndex: number): SurveyError | null {
    return listErrors().find((error) => error.stepIndex === targetIndex) ?? null;
  }

  function showStep(targetIndex: number, error: SurveyError | null = null): void {
    Keyboard.dismiss();
    setReportedError(error);
    editor.setStepIndex(targetIndex);
  }

  function reportError(error: SurveyError): void {
    playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(error.message);
    showStep(error.stepIndex, error);
    setIsAccuracyWarningOpen(
      error.fieldKey === SITE_LOCATION_KEY && needsAccuracyConfirmation(editor.getContent()),
    );
  }

  function goForward(): void {
    const error = findStepError(stepIndex);
    if (error) {
      reportError(error);
    } else {
      showStep(isReturningToReview ? reviewStepIndex : stepIndex + 1);
    }
  }

  function goBack(): void {
    setIsReturningToReview(false);
    showStep(stepIndex - 1);
  }

  function editStep(targetIndex: number): void {
    setIsReturningToReview(true);
    showStep(targetIndex, findStepError(targetIndex));
  }

  function submitIfValid(): void {
    const [error] = listErrors();
    if (error) {
      setIsReturningToReview(true);
      reportError(error);
    } else {
      onSubmit();
    }
  }

  function confirmAccuracy(): void {
    setIsAccuracyWarningOpen(false);
    editor.confirmAccuracy();
    goForward();
  }

  useBackHandler(goBack, useIsFocused() && stepIndex > SITE_STEP_INDEX);

  return {
    stepIndex,
    reportedError: reportedError?.stepIndex === stepIndex ? reportedError : null,
    isReturningToReview,
    isAccuracyWarningOpen,
    goForward,
    goBack,
    editStep,
    submitIfValid,
    confirmAccuracy,
    closeAccuracyWarning: () => setIsAccuracyWarningOpen(false),
  };
}
