import { useStore } from 'zustand';

import type { StepContent } from '../../../../core/forms/formContent';
import type { FormDraft } from '../../../../core/forms/formDraft';
import { getSizeError } from '../../../../core/forms/formRules';
import { useUserServices } from '../../../../hooks/useServices';
import { useToast } from '../../../../hooks/useToast';
import type { FormEditor } from '../../../../services/forms/formEditor';

interface OpenFormDraft {
  editor: FormEditor;
  draft: FormDraft;
  steps: StepContent[];
  /** Returns whether `steps` is within the size limits, and tells the user if it is not. */
  checkSize: (steps: StepContent[]) => boolean;
  /** Applies `steps` if they pass `checkSize`. */
  setSteps: (steps: StepContent[]) => void;
}

/** The form builder's routes are opened only after the editor has been given a draft. */
export function useFormDraft(): OpenFormDraft {
  const showToast = useToast();
  const { editor } = useUserServices().formService;
  const draft = useStore(editor.store, () => editor.getDraft());

  function checkSize(steps: StepContent[]): boolean {
    const message = getSizeError(steps);
    if (message) {
      showToast({ message });
    }
    return !message;
  }

  function setSteps(steps: StepContent[]): void {
    if (checkSize(steps)) {
      editor.updateContent({ steps });
    }
  }

  return { editor, draft, steps: draft.content.steps, checkSize, setSteps };
}
