import type { StaticScreenProps } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { type ReactElement, useState } from 'react';

import { formatIsoDate } from '../../../core/formatting/dates';
import { type FormSelection, FormSelectionScreen } from '../components/FormSelectionScreen';
import { useToday } from '../hooks/useToday';
import { type ExportOptions, ExportOptionsForm } from './ExportOptionsForm';
import { ExportProgress } from './ExportProgress';
import { ExportResult } from './ExportResult';
import { useExportDownload } from './useExportDownload';

function getDefaultOptions(today: string): ExportOptions {
  const pastWeek = { firstDay: formatIsoDate(subDays(parseISO(today), 6)), lastDay: today };
  return { format: 'csv', period: { kind: 'allTime', customRange: pastWeek } };
}

function ExportBody(selection: FormSelection): ReactElement {
  const [options, setOptions] = useState(getDefaultOptions(useToday()));
  const { download, receivedBytes, startExport, cancelExport, shareFile } = useExportDownload();

  function handleOptionsChange(nextOptions: ExportOptions): void {
    download.reset();
    setOptions(nextOptions);
  }

  if (download.isPending) {
    return (
      <ExportProgress
        receivedBytes={receivedBytes}
        estimatedBytes={download.variables.estimatedBytes}
        onCancel={cancelExport}
      />
    );
  }
  if (download.isSuccess) {
    return (
      <ExportResult
        fileName={download.data.name}
        onShare={() => shareFile(download.data)}
        onRestart={download.reset}
      />
    );
  }
  return (
    <ExportOptionsForm
      {...selection}
      options={options}
      error={download.error}
      onChange={handleOptionsChange}
      onSubmit={startExport}
    />
  );
}

export function ExportScreen({ route }: StaticScreenProps<{ formId?: string }>): ReactElement {
  return (
    <FormSelectionScreen title="Export" initialFormId={route.params.formId}>
      {(selection) => <ExportBody {...selection} />}
    </FormSelectionScreen>
  );
}
