import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import {
  createStyles,
  getEmphasisBorder,
  getInputStyle,
  sizes,
  spacing,
  textVariants,
  usePalette,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { IsInSheetContext } from './sheetContext';

export interface InputBoxProps extends TextInputProps {
  ref?: (input: Pick<TextInput, 'focus'> | null | undefined) => void;
  icon?: IconName;
  /** A control at the right edge, such as an `IconButton`. */
  trailing?: ReactNode;
  isInvalid?: boolean;
}

/** An outlined text input without a visible label. */
export function InputBox({
  icon,
  trailing,
  isInvalid,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput;

  return (
    <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
      {icon && (
        <View style={styles.icon}>
          <Icon name={icon} size={22} color="secondaryText" />
        </View>
      )}
      <Input
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.primary}
        {...inputProps}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  box: getInputStyle(palette),
  focused: getEmphasisBorder(palette.primary),
  invalid: getEmphasisBorder(palette.tones.error.text),
  icon: { paddingLeft: spacing.md, marginRight: -spacing.sm },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: spacing.lg,
    // A line height misaligns single-line text on iOS.
    fontFamily: textVariants.body.fontFamily,
    fontSize: textVariants.body.fontSize,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { maxHeight: 200, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
}));
