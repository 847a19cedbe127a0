import type { ReactElement } from 'react';
import { Avatar } from 'react-native-paper';

import { getInitials } from '../../core/formatting/text';
import { fontFamilies, usePalette } from '../../theme';

interface InitialsAvatarProps {
  name: string;
  size?: number;
}

export function InitialsAvatar({ name, size = 44 }: InitialsAvatarProps): ReactElement {
  const { info } = usePalette().tones;
  return (
    <Avatar.Text
      aria-hidden
      label={getInitials(name)}
      size={size}
      color={info.text}
      maxFontSizeMultiplier={1}
      style={{ backgroundColor: info.fill }}
      labelStyle={{ fontFamily: fontFamilies.semibold, fontSize: size * 0.36 }}
    />
  );
}
