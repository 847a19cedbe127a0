import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { OptionCount } from '../../../api/types';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { formatCount, formatInteger } from '../../../core/formatting/quantities';
import { createStyles, radius, sizes, spacing } from '../../../theme';

const CHEVRON_SIZE = 20;

interface OptionBarProps extends OptionCount {
  /** The count that fills the bar. */
  surveyCount: number;
  onPress: () => void;
}

export function OptionBar({ option, count, surveyCount, onPress }: OptionBarProps): ReactElement {
  const styles = useStyles();
  const accessibilityLabel = `${option}: ${formatCount(count, 'survey')}`;
  const color = count === 0 ? 'secondaryText' : 'text';
  const bar = (
    <View style={styles.body}>
      <View style={styles.labels}>
        <AppText variant="value" color={color} style={styles.option}>
          {option}
        </AppText>
        <AppText variant="label" color={color}>
          {formatInteger(count)}
        </AppText>
      </View>
      <View style={styles.track}>
        {count > 0 && <View style={[styles.fill, { width: `${(count / surveyCount) * 100}%` }]} />}
      </View>
    </View>
  );

  if (count === 0) {
    return (
      <View accessible style={[styles.row, styles.withoutChevron]}>
        {bar}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {bar}
      <Icon name="chevron-right" size={CHEVRON_SIZE} color="secondaryText" />
    </Touchable>
  );
}

const useStyles = createStyles((palette) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginRight: -spacing.xs,
    paddingVertical: spacing.xs,
  },
  withoutChevron: { paddingRight: CHEVRON_SIZE + spacing.sm },
  body: { flex: 1, gap: spacing.xs },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  option: { flex: 1 },
  track: { height: 10, borderRadius: radius.pill, backgroundColor: palette.mutedSurface },
  fill: {
    height: '100%',
    minWidth: 10,
    borderRadius: radius.pill,
    backgroundColor: palette.primary,
  },
}));
