import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import type { FormStep } from '../../api/types';
import { StackHeader } from '../../components/layout';
import { Button } from '../../components/ui';
import { EMPTY_DRAFT_CONTENT, getReviewStepIndex } from '../../core/surveys/survey';
import { useToast } from '../../hooks/useToast';
import { DraftEditor } from '../../services/surveys/draftEditor';
import { Wizard } from './components/Wizard';
import { useAutomaticLocation } from './hooks/useAutomaticLocation';
import { useDraftValue } from './hooks/useDraftValue';

/** The wizard over a form that an admin is editing. It saves nothing. */
export function FormPreviewScreen({
  route,
}: StaticScreenProps<{ name: string; steps: FormStep[] }>): ReactElement {
  const { name, steps } = route.params;
  const navigation = useNavigation();
  const showToast = useToast();
  const [editor] = useState(() => new DraftEditor(EMPTY_DRAFT_CONTENT, null));
  const stepIndex = useDraftValue(editor, (content) => content.stepIndex);

  useAutomaticLocation(editor, true);

  function handleSubmit(): void {
    navigation.goBack();
    showToast({ message: 'Preview finished. Nothing was saved.' });
  }

  const skipButton = stepIndex < getReviewStepIndex(steps) && (
    <Button variant="text" label="Skip step" onPress={() => editor.setStepIndex(stepIndex + 1)} />
  );

  return (
    <Wizard
      editor={editor}
      steps={steps}
      surveyId={null}
      renderHeader={(progress) => (
        <StackHeader
          exitKind="close"
          title={name}
          subtitle="Preview · nothing is saved"
          action={skipButton}
        >
          {progress}
        </StackHeader>
      )}
      onSubmit={handleSubmit}
    />
  );
}
