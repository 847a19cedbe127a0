import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { FieldType } from '../../../api/types';
import { ActionBar, FormBody, Screen, StackHeader } from '../../../components/layout';
import { Button, ListCard, PickerField, TextField } from '../../../components/ui';
import { getFieldErrors } from '../../../core/forms/fieldRules';
import { type FieldContent, isChoiceType, listFields } from '../../../core/forms/formContent';
import {
  describeRequirement,
  FIELD_TYPE_LABELS,
  formatFormName,
  getStepNumber,
} from '../../../core/forms/formText';
import { createField, upsertField } from '../../../core/forms/stepEditing';
import { isAttachmentType } from '../../../core/surveys/fieldValidation';
import { useToast } from '../../../hooks/useToast';
import { playErrorHaptic } from '../../../platform/haptics';
import { FieldTypeSheet } from './components/FieldTypeSheet';
import { LimitFields } from './components/LimitFields';
import { OptionsEditor } from './components/OptionsEditor';
import { SwitchRow } from './components/SwitchRow';
import { FIELD_TYPE_APPEARANCES } from './fieldTypes';
import { useFormDraft } from './hooks/useFormDraft';

/** If the draft has no `fieldId`, the first edit adds a field of `type` to the step `stepId`. */
type FieldEditorScreenProps = StaticScreenProps<{
  stepId: string;
  fieldId: string;
  type: FieldType;
}>;

/** Edits the open draft directly, so that leaving or a restart loses nothing. */
export function FieldEditorScreen({ route }: FieldEditorScreenProps): ReactElement {
  const { stepId, fieldId, type: initialType } = route.params;
  const navigation = useNavigation();
  const showToast = useToast();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { draft, steps, setSteps } = useFormDraft();
  const [areErrorsVisible, setAreErrorsVisible] = useState(() =>
    listFields(steps).some(({ id }) => id === fieldId),
  );
  const [isTypeSheetOpen, setIsTypeSheetOpen] = useState(false);
  const field =
    listFields(steps).find(({ id }) => id === fieldId) ?? createField(fieldId, initialType);
  const errors = areErrorsVisible ? getFieldErrors(field) : {};
  const stepNumber = getStepNumber(steps.findIndex(({ id }) => id === stepId));

  function updateField(changes: Partial<FieldContent>): void {
    setSteps(upsertField(steps, stepId, { ...field, ...changes }));
  }

  function handleDone(): void {
    Keyboard.dismiss();
    const [firstError] = Object.values(getFieldErrors(field));
    if (firstError === undefined) {
      navigation.goBack();
      return;
    }
    playErrorHaptic();
    setAreErrorsVisible(true);
    scrollViewRef.current?.scrollTo({ y: 0 });
    // The marked input can be below the visible part of a long field.
    showToast({ message: firstError });
  }

  return (
    <Screen>
      <StackHeader
        title={`${FIELD_TYPE_LABELS[field.type]} field`}
        subtitle={`Step ${stepNumber} · ${formatFormName(draft.content.name)}`}
      />
      <FormBody ref={scrollViewRef}>
        <TextField
          label="Label"
          isRequired
          placeholder={`Such as ${FIELD_TYPE_APPEARANCES[field.type].example}`}
          multiline
          enterKeyHint="done"
          submitBehavior="blurAndSubmit"
          autoFocus={field.label === ''}
          value={field.label}
          errorMessage={errors.label}
          onChangeText={(text) => updateField({ label: text.replace(/[\r\n]+/g, ' ') })}
        />
        <PickerField
          label="Type"
          placeholder="Choose a type"
          icon={FIELD_TYPE_APPEARANCES[field.type].icon}
          valueText={FIELD_TYPE_LABELS[field.type]}
          onPress={() => setIsTypeSheetOpen(true)}
        />
        {isChoiceType(field.type) && (
          <OptionsEditor
            options={field.options}
            isMultiChoice={field.type === 'multi_choice'}
            errorMessage={errors.options}
            onChange={(options) => updateField({ options })}
          />
        )}
        {(field.type === 'number' || isAttachmentType(field.type)) && (
          <LimitFields field={field} errors={errors} onChange={updateField} />
        )}
        <ListCard>
          <SwitchRow
            title="Required"
            detail={describeRequirement(field)}
            value={field.required}
            onChange={(required) => updateField({ required })}
          />
        </ListCard>
        <TextField
          label="Hint"
          placeholder="Guidance shown under the label"
          multiline
          value={field.hint}
          errorMessage={errors.hint}
          onChangeText={(hint) => updateField({ hint })}
        />
      </FormBody>
      <ActionBar primary={<Button icon="check" label="Done" onPress={handleDone} />} />
      {isTypeSheetOpen && (
        <FieldTypeSheet
          title="Change the type"
          onSelect={(type) => updateField({ type })}
          onClose={() => setIsTypeSheetOpen(false)}
        />
      )}
    </Screen>
  );
}
