import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { boxShadows, spacing } from '../../theme';
import { Button } from './Button';

/** Bottom padding that lets the last row of a list scroll clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

interface FloatingButtonProps {
  label: string;
  onPress: () => void;
}

/** The "add" action of a list screen, at the bottom right of its parent. */
export function FloatingButton({ label, onPress }: FloatingButtonProps): ReactElement {
  return <Button icon="plus" label={label} onPress={onPress} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    minHeight: 56,
    paddingHorizontal: spacing.xl,
    borderRadius: spacing.lg,
    boxShadow: boxShadows.floating,
  },
});
