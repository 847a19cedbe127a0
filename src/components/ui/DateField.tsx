import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { Keyboard } from 'react-native';

import { formatDate, formatIsoDate } from '../../core/formatting/dates';
import { useAppServices, useViewAdapters } from '../../hooks/useServices';
import type { LabelledFieldProps } from './LabelledField';
import { PickerField } from './PickerField';

interface DateFieldProps extends LabelledFieldProps {
  /** YYYY-MM-DD. */
  value: string | null;
  onChange: (value: string) => void;
  onClear?: () => void;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { DatePicker } = useViewAdapters();
  const { clock } = useAppServices().device;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleOpen(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleSelect(date: Date): void {
    setIsPickerOpen(false);
    onChange(formatIsoDate(date));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon="calendar-blank-outline"
        placeholder="Choose a date"
        valueText={value === null ? null : formatDate(value)}
        onPress={handleOpen}
      />
      {isPickerOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value === null ? clock.getCurrentTime() : parseISO(value)}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={handleSelect}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
