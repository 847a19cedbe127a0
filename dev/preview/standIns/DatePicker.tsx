import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '../../../src/components/ui';
import { formatIsoDate } from '../../../src/core/formatting/dates';
import type { DatePickerProps } from '../../../src/platform/datePicker';
import { fontFamilies, radius, spacing } from '../../../src/theme';

const INPUT_STYLE = {
  padding: spacing.md,
  border: '1px solid grey',
  borderRadius: radius.input,
  font: `16px ${fontFamilies.regular}`,
  colorScheme: 'light dark',
};

export function DatePicker(props: DatePickerProps): ReactElement {
  const [isoDate, setIsoDate] = useState(formatIsoDate(props.value));
  return (
    <ConfirmDialog
      title={props.title}
      message="Choose a date."
      confirmLabel="Done"
      onConfirm={isoDate === '' ? props.onDismiss : () => props.onSelect(parseISO(isoDate))}
      onCancel={props.onDismiss}
    >
      <input
        type="date"
        aria-label="Date"
        value={isoDate}
        min={props.minimumDate && formatIsoDate(props.minimumDate)}
        max={props.maximumDate && formatIsoDate(props.maximumDate)}
        onChange={(event) => setIsoDate(event.target.value)}
        style={INPUT_STYLE}
      />
    </ConfirmDialog>
  );
}
