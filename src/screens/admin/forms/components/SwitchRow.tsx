import type { ReactElement, ReactNode } from 'react';

import { ListRow, Toggle } from '../../../../components/ui';

interface SwitchRowProps {
  title: string;
  detail: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      trailing={<Toggle accessibilityLabel={rowProps.title} value={value} onChange={onChange} />}
    />
  );
}
