import type { ExportFormat } from '../../api/types';
import { sanitizeFileStem } from '../fileNames';
import type { DayRange } from './dayRange';

function describeDays(dayRange: DayRange | null, today: string): string {
  if (dayRange === null) {
    return `to ${today}`;
  }
  const { firstDay, lastDay } = dayRange;
  return firstDay === lastDay ? firstDay : `${firstDay} to ${lastDay}`;
}

interface ExportDescription {
  formName: string;
  format: ExportFormat;
  dayRange: DayRange | null;
  today: string;
}

export function getExportFileName({
  formName,
  format,
  dayRange,
  today,
}: ExportDescription): string {
  return `${sanitizeFileStem(formName)} ${describeDays(dayRange, today)}.${format}`;
}

export function getReportFileName(siteLabel: string): string {
  return `${sanitizeFileStem(siteLabel)} site report.pdf`;
}
