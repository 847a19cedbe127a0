import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { fetchFormSummary } from '../../../api/exports';
import type { FieldSummary, FormSummary } from '../../../api/types';
import { ScreenBody } from '../../../components/layout';
import { useRefreshControl } from '../../../components/layout/useRefreshControl';
import {
  IconTile,
  ListCard,
  ListRow,
  Notice,
  QueryContent,
  SegmentedControl,
  StateMessage,
} from '../../../components/ui';
import { getSubmissionBounds } from '../../../core/admin/dayRange';
import { formatCount } from '../../../core/formatting/quantities';
import { type FormSelection, FormSelectionScreen } from '../components/FormSelectionScreen';
import { StaleDataNotice } from '../components/StaleDataNotice';
import { useAdminQuery } from '../hooks/useAdminQuery';
import { useToday } from '../hooks/useToday';
import { FieldSummaryCard } from './FieldSummaryCard';

const PERIOD_OPTIONS = [
  { value: 'today', label: 'Today' },
  { value: 'allTime', label: 'All time' },
] as const;

function FormSummaryBody({ form, formPicker }: FormSelection): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const [period, setPeriod] = useState<'today' | 'allTime'>('today');
  const isToday = period === 'today';
  const bounds = getSubmissionBounds(isToday ? { firstDay: today, lastDay: today } : null);
  const summaryQuery = useAdminQuery({
    queryKey: ['summary', form.id, bounds],
    fetchData: (api) => fetchFormSummary(api, form.id, bounds),
  });
  const refreshControl = useRefreshControl(summaryQuery.refetch);
  const filter = { ...bounds, formId: form.id, excludeRejected: true };
  const periodLabel = isToday ? 'Today' : 'All time';

  function handleOpenTotal(): void {
    navigation.navigate('MatchingSurveys', { title: form.name, subtitle: periodLabel, filter });
  }

  function handleOpenOption({ fieldId, label }: FieldSummary, option: string): void {
    navigation.navigate('MatchingSurveys', {
      title: option,
      subtitle: `${periodLabel} · ${label}`,
      filter: { ...filter, fieldId, option },
    });
  }

  function renderSummary({ surveyCount, fields }: FormSummary): ReactElement {
    if (surveyCount === 0) {
      return (
        <StateMessage
          icon="chart-box-outline"
          title={isToday ? 'Nothing to count today' : 'Nothing to count yet'}
          message="Totals show here as surveys arrive. Rejected ones are left out."
          secondaryAction={
            isToday ? { label: 'Show all time', onPress: () => setPeriod('allTime') } : undefined
          }
        />
      );
    }
    return (
      <>
        <ListCard>
          <ListRow
            title={`${formatCount(surveyCount, 'survey')} ${isToday ? 'today' : 'in total'}`}
            detail="Not counting rejected ones"
            leading={<IconTile icon="clipboard-check" tone="success" />}
            onPress={handleOpenTotal}
          />
        </ListCard>
        {fields.map((field) => (
          <FieldSummaryCard
            key={field.fieldId}
            field={field}
            surveyCount={surveyCount}
            onPressOption={(option) => handleOpenOption(field, option)}
          />
        ))}
        {fields.length === 0 && (
          <Notice
            tone="info"
            message="This form has no choice fields to total."
            action={{
              label: 'Export its answers',
              onPress: () => navigation.navigate('Export', { formId: form.id }),
            }}
          />
        )}
      </>
    );
  }

  return (
    <ScreenBody refreshControl={refreshControl}>
      <StaleDataNotice query={summaryQuery} />
      {formPicker}
      <SegmentedControl
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        value={period}
        onChange={setPeriod}
      />
      <QueryContent query={summaryQuery}>{renderSummary}</QueryContent>
    </ScreenBody>
  );
}

export function FormSummaryScreen({ route }: StaticScreenProps<{ formId?: string }>): ReactElement {
  return (
    <FormSelectionScreen title="Summary" initialFormId={route.params.formId}>
      {(selection) => <FormSummaryBody {...selection} />}
    </FormSelectionScreen>
  );
}
