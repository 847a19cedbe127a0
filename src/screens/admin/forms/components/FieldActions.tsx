import type { ReactElement } from 'react';

import { ConfirmDialog, MenuSheet, RadioRow, Sheet } from '../../../../components/ui';
import {
  describeField,
  formatFieldLabel,
  formatStepTitle,
  getStepNumber,
} from '../../../../core/forms/formText';
import { deleteField, duplicateField, moveFieldToStep } from '../../../../core/forms/stepEditing';
import type { FieldOverlay, OverlaySetter } from '../builderOverlay';
import { useFormDraft } from '../hooks/useFormDraft';

interface FieldActionsProps extends FieldOverlay {
  setOverlay: OverlaySetter;
}

/** The sheets and dialogs that act on one field. */
export function FieldActions({ kind, stepId, field, setOverlay }: FieldActionsProps): ReactElement {
  const { editor, steps, setSteps } = useFormDraft();
  const label = formatFieldLabel(field);
  const hasSiblings = steps.some((step) => step.id === stepId && step.fields.length > 1);
  const handleClose = (): void => setOverlay(null);

  function handleMove(targetStepId: string): void {
    handleClose();
    if (targetStepId !== stepId) {
      setSteps(moveFieldToStep(steps, field, targetStepId));
    }
  }

  switch (kind) {
    case 'fieldMenu':
      return (
        <MenuSheet
          title={label}
          subtitle={describeField(field)}
          onClose={handleClose}
          items={[
            hasSiblings && {
              icon: 'sort',
              label: 'Reorder fields',
              onPress: () => setOverlay({ kind: 'reorderFields', stepId }),
            },
            steps.length > 1 && {
              icon: 'arrow-right-bottom',
              label: 'Move to another step',
              onPress: () => setOverlay({ kind: 'moveField', stepId, field }),
            },
            {
              icon: 'content-copy',
              label: 'Duplicate field',
              onPress: () => setSteps(duplicateField(steps, field.id, editor.createId())),
            },
            {
              icon: 'trash-can-outline',
              label: 'Delete field',
              isDestructive: true,
              onPress: () => setOverlay({ kind: 'deleteField', stepId, field }),
            },
          ]}
        />
      );
    case 'moveField':
      return (
        <Sheet title="Move to another step" subtitle={label} onClose={handleClose}>
          {steps.map((step, index) => (
            <RadioRow
              key={step.id}
              label={formatStepTitle(step)}
              detail={`Step ${getStepNumber(index)}`}
              isSelected={step.id === stepId}
              onPress={() => handleMove(step.id)}
            />
          ))}
        </Sheet>
      );
    case 'deleteField':
      return (
        <ConfirmDialog
          title={`Delete “${label}”?`}
          message="New surveys won’t ask for it. Answers already collected are kept."
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            handleClose();
            setSteps(deleteField(steps, field.id));
          }}
          onCancel={handleClose}
        />
      );
  }
}
