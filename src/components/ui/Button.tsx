import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getColor, radius, sizes, spacing, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  icon?: IconName;
  trailingIcon?: IconName;
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Names the object when `label` repeats on a screen, as in "Retry 3 Quarry Track". */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  trailingIcon,
  isDestructive = false,
  isDisabled = false,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const palette = usePalette();
  const accentColor = isDestructive ? 'error' : 'primary';
  const contentColor = variant === 'filled' ? 'onPrimary' : accentColor;
  const variantStyles = {
    filled: [styles.boxed, { backgroundColor: getColor(palette, accentColor) }],
    outlined: [styles.boxed, styles.outlined, { borderColor: getColor(palette, accentColor) }],
    text: styles.text,
  };

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden size={18} color={getColor(palette, contentColor)} />
      )}
      {icon && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <AppText
        variant={variant === 'text' ? 'action' : 'label'}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={20} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  boxed: {
    minHeight: sizes.control,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  outlined: { borderWidth: 1 },
  text: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
