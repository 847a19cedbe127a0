import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { createStyles, radius, spacing } from '../../theme';
import { Card } from './Card';

interface SkeletonListProps {
  rowCount?: number;
}

/** Pulsing placeholder cards for content that is loading. */
export function SkeletonList({ rowCount = 4 }: SkeletonListProps): ReactElement {
  const styles = useStyles();
  const opacity = useSharedValue(1);

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, { opacity }]}
    >
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.row}>
          <View style={styles.tile} />
          <View style={styles.lines}>
            <View style={styles.line} />
            <View style={[styles.line, styles.shortLine]} />
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles((palette) => ({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  tile: { width: 56, height: 56, borderRadius: radius.input, backgroundColor: palette.divider },
  lines: { flex: 1, gap: spacing.md },
  line: { width: '75%', height: 12, borderRadius: radius.pill, backgroundColor: palette.divider },
  shortLine: { width: '45%' },
}));
