import type { ReactElement } from 'react';

import { ListCard, ListRow, StatusChip } from '../../../../components/ui';
import { StepNumberBadge } from './StepNumberBadge';

interface BuiltInStepCardProps {
  stepNumber: number;
  title: string;
  detail: string;
}

export function BuiltInStepCard({ stepNumber, title, detail }: BuiltInStepCardProps): ReactElement {
  return (
    <ListCard>
      <ListRow
        title={title}
        detail={detail}
        leading={<StepNumberBadge stepNumber={stepNumber} isMuted />}
        trailing={<StatusChip tone="neutral" icon="lock-outline" label="Built in" />}
      />
    </ListCard>
  );
}
