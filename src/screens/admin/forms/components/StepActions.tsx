import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { FieldType } from '../../../../api/types';
import { ConfirmDialog, MenuSheet } from '../../../../components/ui';
import { formatCount } from '../../../../core/formatting/quantities';
import { formatFieldLabel, formatStepTitle } from '../../../../core/forms/formText';
import {
  createField,
  deleteStep,
  duplicateStep,
  updateStep,
  upsertField,
} from '../../../../core/forms/stepEditing';
import type { OverlaySetter, StepOverlay } from '../builderOverlay';
import { useFormDraft } from '../hooks/useFormDraft';
import { FieldTypeSheet } from './FieldTypeSheet';
import { ReorderSheet } from './ReorderSheet';

interface StepActionsProps extends StepOverlay {
  setOverlay: OverlaySetter;
}

/** The sheets and dialogs that act on one step. */
export function StepActions({ kind, stepId, setOverlay }: StepActionsProps): ReactElement | null {
  const navigation = useNavigation();
  const { editor, steps, checkSize, setSteps } = useFormDraft();
  const step = steps.find(({ id }) => id === stepId);
  if (!step) {
    return null;
  }
  const title = formatStepTitle(step);
  const fieldCountText = formatCount(step.fields.length, 'field');
  const handleClose = (): void => setOverlay(null);

  function handleAddField(type: FieldType): void {
    const field = createField(editor.createId(), type);
    if (checkSize(upsertField(steps, stepId, field))) {
      navigation.navigate('FieldEditor', { stepId, fieldId: field.id, type });
    }
  }

  switch (kind) {
    case 'addField':
      return <FieldTypeSheet title="Add a field" onSelect={handleAddField} onClose={handleClose} />;
    case 'stepMenu':
      return (
        <MenuSheet
          title={title}
          subtitle={fieldCountText}
          onClose={handleClose}
          items={[
            steps.length > 1 && {
              icon: 'swap-vertical',
              label: 'Reorder steps',
              onPress: () => setOverlay({ kind: 'reorderSteps' }),
            },
            step.fields.length > 1 && {
              icon: 'sort',
              label: 'Reorder fields',
              onPress: () => setOverlay({ kind: 'reorderFields', stepId }),
            },
            {
              icon: 'content-copy',
              label: 'Duplicate step',
              onPress: () => setSteps(duplicateStep(steps, stepId, editor.createId)),
            },
            {
              icon: 'trash-can-outline',
              label: 'Delete step',
              isDestructive: true,
              onPress: () => setOverlay({ kind: 'deleteStep', stepId }),
            },
          ]}
        />
      );
    case 'reorderFields':
      return (
        <ReorderSheet
          title="Reorder fields"
          subtitle={title}
          items={step.fields}
          getLabel={formatFieldLabel}
          onChange={(fields) => setSteps(updateStep(steps, stepId, { fields }))}
          onClose={handleClose}
        />
      );
    case 'deleteStep':
      return (
        <ConfirmDialog
          title={`Delete “${title}”?`}
          message={`This step has ${fieldCountText}. Answers already collected are kept.`}
          confirmLabel="Delete"
          isDestructive
          onConfirm={() => {
            handleClose();
            setSteps(deleteStep(steps, stepId));
          }}
          onCancel={handleClose}
        />
      );
  }
}
