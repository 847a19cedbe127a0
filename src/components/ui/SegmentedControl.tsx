import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, getCardStyle, radius, sizes, spacing } from '../../theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  accessibilityLabel: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  accessibilityLabel,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.touchTarget}
        >
          <View style={[styles.segment, option.value === value && styles.selectedSegment]}>
            <AppText variant={option.value === value ? 'action' : 'value'} style={styles.label}>
              {option.label}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  track: { flexDirection: 'row', borderRadius: radius.card, backgroundColor: palette.divider },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, padding: 3 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: spacing.xs },
  selectedSegment: {
    ...getCardStyle(palette),
    borderRadius: 9,
    backgroundColor: palette.raisedSurface,
  },
  label: { textAlign: 'center' },
}));
