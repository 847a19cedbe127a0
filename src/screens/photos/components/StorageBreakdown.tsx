import { sum } from 'es-toolkit/math/sum';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/ui';
import { formatBytes } from '../../../core/formatting/quantities';
import type { StorageCategory, StorageUsage } from '../../../services/attachments/storageService';
import { radius, spacing, type Tone, usePalette } from '../../../theme';

const CATEGORIES: { category: StorageCategory; label: string; tone: Tone }[] = [
  { category: 'photos', label: 'Photos', tone: 'info' },
  { category: 'files', label: 'Files', tone: 'warning' },
  { category: 'layers', label: 'Map layers', tone: 'success' },
  { category: 'surveys', label: 'Surveys and forms', tone: 'neutral' },
];

type StorageBreakdownProps = Pick<StorageUsage, 'bytesByCategory' | 'availableBytes'>;

/** The total, a bar divided by category, and its legend. */
export function StorageBreakdown({
  bytesByCategory,
  availableBytes,
}: StorageBreakdownProps): ReactElement {
  const { tones } = usePalette();
  const segments = CATEGORIES.map(({ category, label, tone }) => ({
    label,
    bytes: bytesByCategory[category],
    backgroundColor: tones[tone].accent,
  }));

  return (
    <>
      <View accessible style={styles.totals}>
        <AppText variant="section">{formatBytes(sum(Object.values(bytesByCategory)))} used</AppText>
        {availableBytes !== null && (
          <AppText variant="detail" color="secondaryText">
            {formatBytes(availableBytes)} free
          </AppText>
        )}
      </View>
      <View aria-hidden style={styles.bar}>
        {segments
          .filter(({ bytes }) => bytes > 0)
          .map(({ label, bytes, backgroundColor }) => (
            <View key={label} style={[styles.segment, { flexGrow: bytes, backgroundColor }]} />
          ))}
      </View>
      <View style={styles.legend}>
        {segments.map(({ label, bytes, backgroundColor }) => (
          <View key={label} accessible style={styles.legendRow}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <AppText variant="detail" color="secondaryText" style={styles.legendLabel}>
              {label}
            </AppText>
            <AppText variant="value">{formatBytes(bytes)}</AppText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  totals: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  bar: { height: 10, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.pill },
  segment: { minWidth: spacing.xs },
  legend: { gap: spacing.sm },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  legendLabel: { flex: 1 },
  swatch: { width: 10, height: 10, borderRadius: radius.pill },
});
