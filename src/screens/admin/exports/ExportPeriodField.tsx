import type { ReactElement } from 'react';

import { DateField, LabelledField, SegmentedControl } from '../../../components/ui';
import { type DayRange, moveRangeEnd } from '../../../core/admin/dayRange';

const PERIOD_OPTIONS = [
  { value: 'allTime', label: 'All time' },
  { value: 'today', label: 'Today' },
  { value: 'custom', label: 'Dates' },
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
        <>
          <DateField
            label="First day"
            value={customRange.firstDay}
            onChange={(day) => handleDayChange('firstDay', day)}
          />
          <DateField
            label="Last day"
            value={customRange.lastDay}
            onChange={(day) => handleDayChange('lastDay', day)}
          />
        </>
      )}
    </>
  );
}
