import { type RefObject, useEffect, useRef, useState } from 'react';
import { Keyboard, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { FormContent } from '../../../../core/forms/formContent';
import { type ErrorTarget, getFormErrors } from '../../../../core/forms/formRules';
import { playErrorHaptic } from '../../../../platform/haptics';

// Leaves the row above the error in view.
const SCROLL_MARGIN = 80;

export interface ErrorDisplay {
  getMessage: (target: ErrorTarget) => string | undefined;
  /** Returns the ref that the view of `target` takes if it is the one to scroll to. */
  getAnchor: (target: ErrorTarget) => RefObject<View | null> | undefined;
}

interface FormValidation {
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  errorDisplay: ErrorDisplay;
  /** Returns whether the form is valid. If not, shows its errors and scrolls to the first. */
  validateForm: () => boolean;
}

export function useFormValidation(content: FormContent): FormValidation {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const firstErrorRef = useRef<View>(null);
  const [failureCount, setFailureCount] = useState(0);
  const visibleErrors = failureCount > 0 ? getFormErrors(content) : null;
  const [firstTarget] = visibleErrors?.keys() ?? [];

  useEffect(() => {
    if (contentRef.current) {
      firstErrorRef.current?.measureLayout(contentRef.current, (_left, top) => {
        scrollViewRef.current?.scrollTo({ y: Math.max(top - SCROLL_MARGIN, 0) });
      });
    }
  }, [failureCount]);

  function validateForm(): boolean {
    Keyboard.dismiss();
    const isValid = getFormErrors(content).size === 0;
    setFailureCount(isValid ? 0 : failureCount + 1);
    if (!isValid) {
      playErrorHaptic();
    }
    return isValid;
  }

  const errorDisplay: ErrorDisplay = {
    getMessage: (target) => visibleErrors?.get(target),
    getAnchor: (target) => (target === firstTarget ? firstErrorRef : undefined),
  };
  return { scrollViewRef, contentRef, errorDisplay, validateForm };
}
