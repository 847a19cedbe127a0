import { type ReactElement, useState } from 'react';

import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';
import { LabelledField, type LabelledFieldProps } from './LabelledField';

export interface TextFieldProps extends LabelledFieldProps, InputBoxProps {
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  isRequired,
  errorMessage,
  isPassword = false,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  const passwordProps: InputBoxProps = {
    secureTextEntry: !isRevealed,
    autoCapitalize: 'none',
    autoCorrect: false,
    trailing: (
      <IconButton
        icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
        color="secondaryText"
        accessibilityLabel={isRevealed ? 'Hide characters' : 'Show characters'}
        onPress={() => setIsRevealed(!isRevealed)}
      />
    ),
  };

  return (
    <LabelledField label={label} hint={hint} isRequired={isRequired} errorMessage={errorMessage}>
      <InputBox
        aria-label={label}
        isInvalid={Boolean(errorMessage)}
        {...(isPassword && passwordProps)}
        {...inputProps}
      />
    </LabelledField>
  );
}
