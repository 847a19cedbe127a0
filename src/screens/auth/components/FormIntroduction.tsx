import type { ReactElement } from 'react';

import { type IconName, IconTile, ListCard, ListRow } from '../../../components/ui';
import type { Tone } from '../../../theme';

interface FormIntroductionProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
}

export function FormIntroduction({ icon, tone, ...rowProps }: FormIntroductionProps): ReactElement {
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} {...rowProps} />
    </ListCard>
  );
}
