import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components/ui';
import { COMPACT_FONT_SCALE_LIMIT, createStyles, radius } from '../../../../theme';

interface StepNumberBadgeProps {
  stepNumber: number;
  isMuted?: boolean;
}

export function StepNumberBadge({ stepNumber, isMuted }: StepNumberBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isMuted && styles.muted]}>
      <AppText
        variant="action"
        color={isMuted ? 'text' : 'onPrimary'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
      >
        {stepNumber}
      </AppText>
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  badge: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
  },
  muted: { backgroundColor: palette.divider },
}));
