import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button, FieldError, FieldLabel, IconButton, InputBox } from '../../../../components/ui';
import { getOptionCountError, listOptionErrors } from '../../../../core/forms/fieldRules';
import { setOptionText } from '../../../../core/forms/optionList';
import { useToast } from '../../../../hooks/useToast';
import { spacing } from '../../../../theme';
import { NEXT_FIELD_PROPS } from '../../../auth/accountInputProps';
import { PasteOptionsSheet } from './PasteOptionsSheet';
import { ReorderSheet } from './ReorderSheet';

// Hundreds of native inputs would delay opening the editor, and every keystroke in it.
const COLLAPSED_ROW_COUNT = 20;

interface OptionsEditorProps {
  options: string[];
  isMultiChoice: boolean;
  errorMessage?: string;
  onChange: (options: string[]) => void;
}

export function OptionsEditor({
  options,
  isMultiChoice,
  errorMessage,
  onChange,
}: OptionsEditorProps): ReactElement {
  const showToast = useToast();
  const inputsRef = useRef<(Pick<TextInput, 'focus'> | null | undefined)[]>([]);
  const [openSheet, setOpenSheet] = useState<'paste' | 'reorder' | null>(null);
  const [addedIndex, setAddedIndex] = useState<number | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleOptions = isExpanded ? options : options.slice(0, COLLAPSED_ROW_COUNT);
  const rowErrors = errorMessage === undefined ? [] : listOptionErrors(visibleOptions);

  function setOptions(nextOptions: string[]): void {
    const message = getOptionCountError(nextOptions.length);
    if (message) {
      showToast({ message });
    } else {
      onChange(nextOptions);
    }
  }

  function handleAddRow(): void {
    setIsExpanded(true);
    setAddedIndex(options.length);
    setOptions([...options, '']);
  }

  function focusRow(index: number): void {
    if (index < options.length) {
      inputsRef.current[index]?.focus();
    } else {
      handleAddRow();
    }
  }

  return (
    <View style={styles.column}>
      <View style={styles.header}>
        <FieldLabel label="Options" isRequired />
        {options.filter(Boolean).length > 1 && (
          <Button
            variant="text"
            icon="swap-vertical"
            label="Reorder"
            accessibilityLabel="Reorder options"
            onPress={() => setOpenSheet('reorder')}
            style={styles.reorderButton}
          />
        )}
      </View>
      {visibleOptions.map((option, index) => (
        <View key={index} style={styles.column}>
          <InputBox
            {...NEXT_FIELD_PROPS}
            ref={(input) => {
              inputsRef.current[index] = input;
            }}
            aria-label={`Option ${index + 1}`}
            placeholder={`Option ${index + 1}`}
            icon={isMultiChoice ? 'checkbox-blank-outline' : 'radiobox-blank'}
            // A single-line input would join the lines of a pasted list.
            multiline
            autoFocus={index === addedIndex}
            value={option}
            isInvalid={rowErrors[index] !== undefined}
            onChangeText={(text) => setOptions(setOptionText(options, index, text))}
            onSubmitEditing={() => focusRow(index + 1)}
            trailing={
              <IconButton
                icon="close"
                color="secondaryText"
                accessibilityLabel={`Remove option ${index + 1}`}
                onPress={() => onChange(options.filter((_, rowIndex) => rowIndex !== index))}
              />
            }
          />
          <FieldError message={rowErrors[index]} />
        </View>
      ))}
      {visibleOptions.length < options.length && (
        <Button
          variant="outlined"
          label={`Show all ${options.length} options`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {!rowErrors.some(Boolean) && <FieldError message={errorMessage} />}
      <View style={styles.actions}>
        <Button variant="text" icon="plus" label="Add option" onPress={handleAddRow} />
        <Button
          variant="text"
          icon="clipboard-list-outline"
          label="Paste a list"
          onPress={() => setOpenSheet('paste')}
        />
      </View>
      {openSheet === 'paste' && (
        <PasteOptionsSheet
          options={options}
          onChange={onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'reorder' && (
        <ReorderSheet
          title="Reorder options"
          items={options.filter(Boolean)}
          getLabel={(option) => option}
          onChange={onChange}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  reorderButton: { marginVertical: -spacing.lg },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
});
