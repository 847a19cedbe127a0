import type { ReactElement } from 'react';

import { fetchExportEstimate } from '../../../api/exports';
import type { ExportFormat } from '../../../api/types';
import { ActionBar, FormBody } from '../../../components/layout';
import { Button, LabelledField, RadioRow } from '../../../components/ui';
import { getSubmissionBounds } from '../../../core/admin/dayRange';
import { formatCount } from '../../../core/formatting/quantities';
import type { ExportRequest } from '../../../services/exports/exportService';
import type { FormSelection } from '../components/FormSelectionScreen';
import { useAdminQuery } from '../hooks/useAdminQuery';
import { useToday } from '../hooks/useToday';
import { EstimateNotice } from './EstimateNotice';
import { type ExportPeriod, ExportPeriodField } from './ExportPeriodField';

const FORMAT_OPTIONS: { format: ExportFormat; label: string; detail: string }[] = [
  { format: 'csv', label: 'Spreadsheet (CSV)', detail: 'One row per survey. Opens in Excel.' },
  { format: 'geojson', label: 'Map data (GeoJSON)', detail: 'One point per survey, for GIS.' },
  { format: 'zip', label: 'Everything (ZIP)', detail: 'Both of those, with all photos and files.' },
];

export interface ExportOptions {
  format: ExportFormat;
  period: ExportPeriod;
}

interface ExportOptionsFormProps extends FormSelection {
  options: ExportOptions;
  /** The failure of the last download. */
  error: Error | null;
  onChange: (options: ExportOptions) => void;
  onSubmit: (request: ExportRequest) => void;
}

export function ExportOptionsForm({
  form,
  formPicker,
  options,
  error,
  onChange,
  onSubmit,
}: ExportOptionsFormProps): ReactElement {
  const today = useToday();
  const { format, period } = options;
  const dayRange = {
    allTime: null,
    today: { firstDay: today, lastDay: today },
    custom: period.customRange,
  }[period.kind];
  const estimateQuery = useAdminQuery({
    queryKey: ['exportEstimate', form.id, dayRange],
    fetchData: (api) => fetchExportEstimate(api, form.id, getSubmissionBounds(dayRange)),
  });
  const estimate = estimateQuery.data;
  const surveyCount = estimate?.surveyCount ?? 0;

  function handleSubmit(): void {
    if (estimate) {
      onSubmit({ form, format, dayRange, estimatedBytes: estimate.estimatedBytes[format] });
    }
  }

  return (
    <>
      <FormBody>
        {formPicker}
        <ExportPeriodField
          period={period}
          onChange={(nextPeriod) => onChange({ format, period: nextPeriod })}
        />
        <LabelledField label="Format">
          {FORMAT_OPTIONS.map((option) => (
            <RadioRow
              key={option.format}
              label={option.label}
              detail={option.detail}
              isSelected={option.format === format}
              onPress={() => onChange({ format: option.format, period })}
            />
          ))}
        </LabelledField>
        <EstimateNotice query={estimateQuery} format={format} />
      </FormBody>
      <ActionBar
        error={error}
        primary={
          <Button
            icon="export-variant"
            label={surveyCount > 0 ? `Export ${formatCount(surveyCount, 'survey')}` : 'Export'}
            isDisabled={surveyCount === 0}
            onPress={handleSubmit}
          />
        }
      />
    </>
  );
}
