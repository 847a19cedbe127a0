import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { FieldSummary } from '../../../api/types';
import { AppText, Card } from '../../../components/ui';
import { formatInteger } from '../../../core/formatting/quantities';
import { OptionBar } from './OptionBar';

interface FieldSummaryCardProps {
  field: FieldSummary;
  surveyCount: number;
  onPressOption: (option: string) => void;
}

export function FieldSummaryCard({
  field,
  surveyCount,
  onPressOption,
}: FieldSummaryCardProps): ReactElement {
  const share = `${formatInteger(field.answeredCount)} of ${formatInteger(surveyCount)}`;
  return (
    <Card>
      <View>
        <AppText role="heading" variant="label">
          {field.label}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {field.type === 'multi_choice' ? `${share} chose one or more` : `${share} answered`}
        </AppText>
      </View>
      <View>
        {field.options.map(({ option, count }) => (
          <OptionBar
            key={option}
            option={option}
            count={count}
            surveyCount={surveyCount}
            onPress={() => onPressOption(option)}
          />
        ))}
      </View>
    </Card>
  );
}
