import filenamify from 'filenamify/browser';

import type { ExportFormat } from '../../api/types';
import type { DayRange } from './dayRange';

// At four UTF-8 bytes each, this leaves room for the dates in a 255-byte file name.
const MAX_TITLE_CODE_POINTS = 55;

// expo-file-system does not percent-encode these, and Android refuses them in a file URI.
const URI_RESERVED_PATTERN = /[[\]^]/g;
const HIDDEN_FILE_PREFIX_PATTERN = /^[.\s]+/;

function sanitizeTitle(title: string): string {
  // filenamify decomposes accents, and its own truncation can split a surrogate pair.
  const safeTitle = filenamify(title, { replacement: '-', maxLength: Infinity })
    .normalize()
    .replace(URI_RESERVED_PATTERN, '')
    .replace(HIDDEN_FILE_PREFIX_PATTERN, '');
  return Array.from(safeTitle).slice(0, MAX_TITLE_CODE_POINTS).join('').trim() || 'Unnamed';
}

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
  return `${sanitizeTitle(formName)} ${describeDays(dayRange, today)}.${format}`;
}

export function getReportFileName(siteLabel: string): string {
  return `${sanitizeTitle(siteLabel)} site report.pdf`;
}
