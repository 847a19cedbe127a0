import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import type { SurveyStatus } from '../../../api/types';
import { SURVEY_STATUS_APPEARANCE } from '../../../components/surveyStatus';
import { spacing } from '../../../theme';
import type { SheetOption } from '../components/OptionSheet';
import { useMembers, useServerForms } from '../hooks/useProjectResources';
import { FilterChip } from './FilterChip';

const { synced, submitted, rejected } = SURVEY_STATUS_APPEARANCE;

const STATUS_OPTIONS: SheetOption<SurveyStatus>[] = [
  { value: 'synced', label: synced.label, detail: 'Everything has arrived' },
  { value: 'submitted', label: submitted.label, detail: 'Photos or files still to come' },
  { value: 'rejected', label: rejected.label, detail: 'Waiting for changes' },
];

export interface ReviewFilters {
  formId: string | null;
  status: SurveyStatus | null;
  authorId: string | null;
}

interface ReviewFilterBarProps {
  filters: ReviewFilters;
  onChange: (filters: ReviewFilters) => void;
}

export function ReviewFilterBar({ filters, onChange }: ReviewFilterBarProps): ReactElement {
  const forms = useServerForms().data ?? [];
  const members = useMembers().data ?? [];
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <FilterChip
        name="Form"
        unfilteredLabel="All forms"
        options={forms.map(({ id, name }) => ({ value: id, label: name }))}
        value={filters.formId}
        onChange={(formId) => onChange({ ...filters, formId })}
      />
      <FilterChip
        name="Status"
        unfilteredLabel="Any status"
        options={STATUS_OPTIONS}
        value={filters.status}
        onChange={(status) => onChange({ ...filters, status })}
      />
      <FilterChip
        name="Author"
        unfilteredLabel="Everyone"
        options={members.map(({ userId, name, email }) => ({
          value: userId,
          label: name,
          detail: email,
        }))}
        value={filters.authorId}
        onChange={(authorId) => onChange({ ...filters, authorId })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
