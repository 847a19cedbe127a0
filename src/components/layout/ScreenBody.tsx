import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { contentColumn, spacing } from '../../theme';

// Keeps the focused input and its error above the action bar, which sits on the keyboard.
const KEYBOARD_CLEARANCE = 132;

type ScreenBodyProps = ComponentProps<typeof KeyboardAwareScrollView>;

/** The scrolling column of a screen. */
export function ScreenBody({
  contentContainerStyle,
  ...scrollViewProps
}: ScreenBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.lg },
        contentContainerStyle,
      ]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...contentColumn, flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
