import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorName, getColor, type TextVariant, textVariants, usePalette } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'text',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      {...textProps}
      style={[textVariants[variant], { color: getColor(palette, color) }, style]}
    />
  );
}
