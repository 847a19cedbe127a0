import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';

import { isNewDraft } from '../../../core/surveys/survey';
import { useAppServices, useUserServices } from '../../../hooks/useServices';
import { useErrorToast } from '../../../hooks/useToast';
import { playErrorHaptic, playSuccessHaptic } from '../../../platform/haptics';
import type { SurveyWithForm } from '../../../services/surveys/surveyService';
import { useAutomaticLocation } from '../hooks/useAutomaticLocation';
import { DraftHeader } from './DraftHeader';
import { RejectionNotice } from './RejectionNotice';
import { Wizard } from './Wizard';

interface DraftWizardProps extends SurveyWithForm {
  onSubmitted: () => void;
}

export function DraftWizard({ survey, form, onSubmitted }: DraftWizardProps): ReactElement {
  const showError = useErrorToast();
  const { clock } = useAppServices().device;
  const { surveyService } = useUserServices();
  const [editor] = useState(() => surveyService.startEditing(survey));
  const [isNew] = useState(() => isNewDraft(survey, clock.getCurrentTime()));

  useAutomaticLocation(editor, isNew);
  useEffect(() => () => void surveyService.finishEditing(survey.id), [surveyService, survey.id]);

  const submission = useMutation({
    async mutationFn() {
      await editor.saveChanges();
      await surveyService.submitSurvey(survey.id);
    },
    onSuccess() {
      playSuccessHaptic();
      onSubmitted();
    },
    onError(error) {
      playErrorHaptic();
      showError(error);
    },
  });

  return (
    <Wizard
      editor={editor}
      steps={form.steps}
      surveyId={survey.id}
      renderHeader={(progress) => (
        <DraftHeader editor={editor} formName={form.name}>
          {progress}
        </DraftHeader>
      )}
      notice={survey.rejection && <RejectionNotice rejection={survey.rejection} />}
      isSubmitting={submission.isPending || submission.isSuccess}
      onSubmit={() => submission.mutate()}
    />
  );
}
