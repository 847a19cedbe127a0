import type { ReactElement } from 'react';

import { toggleSign } from '../core/surveys/numberInput';
import { IconButton, TextField, type TextFieldProps } from './ui';

const MAX_NUMBER_TEXT_LENGTH = 32;

interface NumberFieldProps extends TextFieldProps {
  /** The text as typed, which `parseNumberInput` reads. */
  value: string;
  onChangeText: (text: string) => void;
  /** Adds a sign button, because the decimal keypad has no minus key. Defaults to true. */
  isSigned?: boolean;
}

export function NumberField({ isSigned = true, ...fieldProps }: NumberFieldProps): ReactElement {
  const { label, value, onChangeText } = fieldProps;
  return (
    <TextField
      inputMode="decimal"
      autoCorrect={false}
      maxLength={MAX_NUMBER_TEXT_LENGTH}
      trailing={
        isSigned && (
          <IconButton
            icon="plus-minus-variant"
            color="primary"
            accessibilityLabel={`Change the sign of ${label}`}
            onPress={() => onChangeText(toggleSign(value))}
          />
        )
      }
      {...fieldProps}
    />
  );
}
