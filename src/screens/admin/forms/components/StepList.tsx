import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Notice, SectionTitle } from '../../../../components/ui';
import { formatStepTitle, getStepNumber } from '../../../../core/forms/formText';
import { createStep, updateStep } from '../../../../core/forms/stepEditing';
import type { BuilderOverlay } from '../builderOverlay';
import { useFormDraft } from '../hooks/useFormDraft';
import type { ErrorDisplay } from '../hooks/useFormValidation';
import { BuiltInStepCard } from './BuiltInStepCard';
import { FieldActions } from './FieldActions';
import { ReorderSheet } from './ReorderSheet';
import { StepActions } from './StepActions';
import { StepCard } from './StepCard';

interface StepListProps {
  errorDisplay: ErrorDisplay;
}

/** Every step of the wizard, in order, with the form's own steps editable. */
export function StepList({ errorDisplay }: StepListProps): ReactElement {
  const { editor, steps, setSteps } = useFormDraft();
  const [overlay, setOverlay] = useState<BuilderOverlay | null>(null);
  const [addedStepId, setAddedStepId] = useState<string | null>(null);
  const stepsError = errorDisplay.getMessage('steps');

  function handleAddStep(): void {
    const step = createStep(editor.createId());
    setAddedStepId(step.id);
    setSteps([...steps, step]);
  }

  function renderOverlay(openOverlay: BuilderOverlay): ReactElement {
    if (openOverlay.kind === 'reorderSteps') {
      return (
        <ReorderSheet
          title="Reorder steps"
          subtitle="Site is always first, and Review is last."
          items={steps}
          getLabel={formatStepTitle}
          onChange={setSteps}
          onClose={() => setOverlay(null)}
        />
      );
    }
    return 'field' in openOverlay ? (
      <FieldActions {...openOverlay} setOverlay={setOverlay} />
    ) : (
      <StepActions {...openOverlay} setOverlay={setOverlay} />
    );
  }

  return (
    <>
      <SectionTitle
        title="Steps"
        action={
          steps.length > 1 && (
            <Button
              variant="text"
              icon="swap-vertical"
              label="Reorder"
              onPress={() => setOverlay({ kind: 'reorderSteps' })}
            />
          )
        }
      />
      <BuiltInStepCard stepNumber={1} title="Site" detail="Site label and location" />
      {stepsError !== undefined && (
        <View ref={errorDisplay.getAnchor('steps')}>
          <Notice tone="error" message={stepsError} />
        </View>
      )}
      {steps.map((step, index) => (
        <StepCard
          key={step.id}
          step={step}
          stepNumber={getStepNumber(index)}
          isJustAdded={step.id === addedStepId}
          errorDisplay={errorDisplay}
          onChangeTitle={(title) => setSteps(updateStep(steps, step.id, { title }))}
          setOverlay={setOverlay}
        />
      ))}
      <Button
        variant="outlined"
        icon="plus"
        label="Add step"
        onPress={handleAddStep}
        style={styles.addButton}
      />
      <BuiltInStepCard
        stepNumber={getStepNumber(steps.length)}
        title="Review"
        detail="Check and submit"
      />
      {overlay && renderOverlay(overlay)}
    </>
  );
}

const styles = StyleSheet.create({
  addButton: { borderStyle: 'dashed' },
});
