import type { ReactElement } from 'react';

import { MAX_NAME_LENGTH } from '../../core/limits';
import { IconButton } from './IconButton';
import { InputBox } from './InputBox';

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  return (
    <InputBox
      {...props}
      aria-label={props.placeholder}
      icon="magnify"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={MAX_NAME_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            color="secondaryText"
            accessibilityLabel="Clear search"
            onPress={() => props.onChangeText('')}
          />
        )
      }
    />
  );
}
