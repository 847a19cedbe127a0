import type { ReactElement } from 'react';

import { StepNumberBadge } from './StepNumberBadge';
import { ListCard, ListRow, StatusChip } from '../../../../components/ui';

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
