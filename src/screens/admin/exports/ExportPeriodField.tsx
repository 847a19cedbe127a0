import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateField, LabelledField, SegmentedControl } from '../../../components/ui';
import { type DayRange, moveRangeEnd } from '../../../core/admin/dayRange';
import { spacing } from '../../../theme';

const PERIOD_OPTIONS = [
  { value: 'allTime', label: 'All time' },
  { value: 'today', label: 'Today' },
  { value: 'custom', label: 'Dates' },
] as const;

const RANGE_ENDS = [
  { end: 'firstDay', label: 'First day' },
  { end: 'lastDay', label: 'Last day' },
] as const;

export interface ExportPeriod {
  kind: (typeof PERIOD_OPTIONS)[number]['value'];
  /** Applies while `kind` is `custom`. */
  customRange: DayRange;
}

interface ExportPeriodFieldProps {
  period: ExportPeriod;
  onChange: (period: ExportPeriod) => void;
}

export function ExportPeriodField({ period, onChange }: ExportPeriodFieldProps): ReactElement {
  const { kind, customRange } = period;

  function handleDayChange(end: keyof DayRange, day: string): void {
    onChange({ kind, customRange: moveRangeEnd(customRange, end, day) });
  }

  return (
    <>
      <LabelledField label="Submitted">
        <SegmentedControl
          accessibilityLabel="Submitted"
          options={PERIOD_OPTIONS}
          value={kind}
          onChange={(nextKind) => onChange({ kind: nextKind, customRange })}
        />
      </LabelledField>
      {kind === 'custom' && (
        <View style={styles.days}>
          {RANGE_ENDS.map(({ end, label }) => (
            <View key={end} style={styles.day}>
              <DateField
                label={label}
                value={customRange[end]}
                onChange={(day) => handleDayChange(end, day)}
              />
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: -spacing.sm },
  day: { flexGrow: 1, flexBasis: 164 },
});
