import type { ReactElement } from 'react';

import { RadioRow, Sheet } from '../../../components/ui';

export interface SheetOption<Value> {
  value: Value;
  label: string;
  detail?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: SheetOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Also called when an option is chosen. */
  onClose: () => void;
}

export function OptionSheet<Value extends string | null>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  function handleSelect(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {options.map((option) => (
        <RadioRow
          key={String(option.value)}
          label={option.label}
          detail={option.detail}
          isSelected={option.value === value}
          onPress={() => handleSelect(option.value)}
        />
      ))}
    </Sheet>
  );
}
