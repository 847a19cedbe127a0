import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, radius } from '../../theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  accessibilityLabel: string;
}

export function ProgressBar({ fraction, accessibilityLabel }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percentage = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: { height: 6, borderRadius: radius.pill, backgroundColor: palette.divider },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: palette.primary },
}));
