import type { Tone } from '../../theme';
import type { IconName } from '../ui';

interface FileAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
}

const DEFAULT_APPEARANCE: FileAppearance = { label: 'File', icon: 'file-outline', tone: 'neutral' };

/** The first pattern that matches the MIME type applies. */
const APPEARANCES: [RegExp, FileAppearance][] = [
  [/pdf/, { label: 'PDF', icon: 'file-pdf-box', tone: 'error' }],
  [/sheet|excel|csv|comma-sep/, { label: 'Spreadsheet', icon: 'file-table', tone: 'success' }],
  [/^text|word|opendocument|rtf/, { label: 'Document', icon: 'file-document', tone: 'info' }],
  [/^image/, { label: 'Image', icon: 'file-image', tone: 'info' }],
  [/^video/, { label: 'Video', icon: 'file-video', tone: 'warning' }],
  [/^audio/, { label: 'Audio', icon: 'file-music', tone: 'warning' }],
  [/zip|compressed/, { label: 'Archive', icon: 'folder-zip', tone: 'neutral' }],
];

export function getFileAppearance(mime: string): FileAppearance {
  return APPEARANCES.find(([pattern]) => pattern.test(mime))?.[1] ?? DEFAULT_APPEARANCE;
}
