import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui';
import { COMPACT_FONT_SCALE_LIMIT, createStyles, radius, spacing } from '../../../theme';

const MAX_SPACED_SEGMENT_COUNT = 16;

interface StepProgressProps {
  title: string;
  stepIndex: number;
  stepCount: number;
}

export function StepProgress({ title, stepIndex, stepCount }: StepProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <View
        aria-hidden
        style={[styles.segments, stepCount > MAX_SPACED_SEGMENT_COUNT && styles.denseSegments]}
      >
        {Array.from({ length: stepCount }, (_, index) => (
          <View key={index} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
        ))}
      </View>
      <View aria-live="polite" style={styles.titleRow}>
        <AppText
          role="heading"
          variant="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.title}
        >
          {title}
        </AppText>
        <AppText
          variant="detail"
          color="secondaryText"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          Step {stepIndex + 1} of {stepCount}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  progress: { gap: 10, paddingTop: spacing.xs, paddingBottom: spacing.md },
  segments: { flexDirection: 'row', gap: spacing.xs },
  denseSegments: { gap: 1 },
  segment: { flex: 1, height: 6, borderRadius: radius.pill, backgroundColor: palette.divider },
  reachedSegment: { backgroundColor: palette.primary },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
