import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, type Tone, usePalette } from '../../theme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  /** Overrides `tone`, for a layer's own colour. */
  hexColor?: string;
}

/** The leading visual of a row: an icon on a tinted square. */
export function IconTile({ icon, tone = 'info', hexColor }: IconTileProps): ReactElement {
  const { tones } = usePalette();
  const backgroundColor = hexColor ? applyOpacity(hexColor, 0.16) : tones[tone].fill;
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Icon name={icon} color={tone} hexColor={hexColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 44, height: 44, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
});
