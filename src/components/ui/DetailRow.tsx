import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, spacing } from '../../theme';
import { AppText } from './AppText';

interface DetailRowProps {
  label: string;
  value: string;
  valueColor?: ColorName;
  /** Removes the vertical padding, for rows without dividers. */
  isCompact?: boolean;
}

/** A label and its value on one line. A value that does not fit wraps under the label. */
export function DetailRow({ label, value, valueColor, isCompact }: DetailRowProps): ReactElement {
  return (
    <View accessible style={[styles.row, !isCompact && styles.padded]}>
      <AppText variant="detail" color="secondaryText" style={styles.text}>
        {label}
      </AppText>
      <AppText variant="value" color={valueColor} style={styles.text}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg,
  },
  padded: { paddingVertical: spacing.md },
  text: { maxWidth: '100%' },
});
