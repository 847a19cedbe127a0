import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export interface StatusChipProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusChip({ label, tone, icon }: StatusChipProps): ReactElement {
  const { tones } = usePalette();
  return (
    <View style={[styles.chip, { backgroundColor: tones[tone].fill }]}>
      {icon && <Icon name={icon} size={15} color={tone} />}
      <AppText variant="captionStrong" color={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
  },
});
