import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import { type ColorName, getColor, usePalette } from '../../theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Overrides `color` with a value from outside the text colours, such as a layer's colour. */
  hexColor?: string;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'text', hexColor }: IconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={hexColor ?? getColor(palette, color)}
    />
  );
}
