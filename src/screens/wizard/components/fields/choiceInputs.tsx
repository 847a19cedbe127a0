import { intersection } from 'es-toolkit/array/intersection';
import { xor } from 'es-toolkit/array/xor';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  ChoicePill,
  LabelledField,
  PickerField,
  RadioRow,
} from '../../../../components/ui';
import { formatAnswer } from '../../../../core/surveys/answerText';
import { isAnswered } from '../../../../core/surveys/fieldValidation';
import { createStyles, spacing } from '../../../../theme';
import type { AnswerInputProps } from './answerInputProps';
import { OptionSheet } from './OptionSheet';

const MAX_INLINE_ROW_COUNT = 8;
const MAX_INLINE_PILL_COUNT = 16;
const ERROR_BAR_WIDTH = 3;

interface ChoiceFieldProps extends AnswerInputProps {
  maxInlineCount: number;
  sheetSubtitle: string;
  renderOptions: (options: string[], closeSheet: () => void) => ReactNode;
}

/** Shows a short list of options in the step, and a long one in a sheet. */
function ChoiceField({
  field,
  labelProps,
  answer,
  onChange,
  maxInlineCount,
  sheetSubtitle,
  renderOptions,
}: ChoiceFieldProps): ReactElement {
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  if (field.options.length <= maxInlineCount) {
    return (
      <LabelledField {...labelProps}>
        <View style={Boolean(labelProps.errorMessage) && styles.invalid}>
          {renderOptions(field.options, closeSheet)}
        </View>
      </LabelledField>
    );
  }
  return (
    <>
      <PickerField
        {...labelProps}
        icon="format-list-bulleted"
        placeholder={`Choose from ${field.options.length} options`}
        valueText={isAnswered(answer) ? formatAnswer(field, answer) : null}
        onPress={() => setIsSheetOpen(true)}
        onClear={() => onChange(null)}
      />
      {isSheetOpen && (
        <OptionSheet
          title={field.label}
          subtitle={sheetSubtitle}
          options={field.options}
          renderOptions={(options) => renderOptions(options, closeSheet)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function SingleChoiceInput(props: AnswerInputProps): ReactElement {
  const styles = useStyles();
  const { field, answer, onChange } = props;

  function renderOptions(options: string[], closeSheet: () => void): ReactElement {
    return (
      <View role="radiogroup" aria-label={field.label} style={styles.rows}>
        {options.map((option) => (
          <RadioRow
            key={option}
            label={option}
            isSelected={option === answer}
            onPress={() => {
              onChange(option);
              closeSheet();
            }}
          />
        ))}
        {!field.required && isAnswered(answer) && (
          <Button
            variant="text"
            label="Clear answer"
            accessibilityLabel={`Clear answer: ${field.label}`}
            onPress={() => onChange(null)}
            style={styles.clearButton}
          />
        )}
      </View>
    );
  }

  return (
    <ChoiceField
      {...props}
      maxInlineCount={MAX_INLINE_ROW_COUNT}
      sheetSubtitle="Choose one"
      renderOptions={renderOptions}
    />
  );
}

export function MultiChoiceInput(props: AnswerInputProps): ReactElement {
  const styles = useStyles();
  const { field, answer, onChange } = props;
  const selection = Array.isArray(answer) ? answer : [];

  function toggleOption(option: string): void {
    // The answer lists its options in the form's order, whatever the order of the taps.
    onChange(intersection(field.options, xor(selection, [option])));
  }

  function renderOptions(options: string[]): ReactElement {
    return (
      <View role="group" aria-label={field.label} style={styles.pills}>
        {options.map((option) => (
          <ChoicePill
            key={option}
            label={option}
            isSelected={selection.includes(option)}
            onPress={() => toggleOption(option)}
          />
        ))}
      </View>
    );
  }

  return (
    <ChoiceField
      {...props}
      maxInlineCount={MAX_INLINE_PILL_COUNT}
      sheetSubtitle={`${selection.length} chosen`}
      renderOptions={renderOptions}
    />
  );
}

const useStyles = createStyles((palette) => ({
  rows: { gap: spacing.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  clearButton: { alignSelf: 'flex-end', marginTop: -spacing.sm, marginBottom: -spacing.md },
  // The bar is drawn in the screen's margin, so that the options do not move under a finger.
  invalid: {
    marginLeft: -spacing.sm - ERROR_BAR_WIDTH,
    paddingLeft: spacing.sm,
    borderLeftWidth: ERROR_BAR_WIDTH,
    borderColor: palette.tones.error.text,
  },
}));
