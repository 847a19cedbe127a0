import type { DownloadOptions } from '../../api/client';
import { downloadFormExport, downloadSurveyReport } from '../../api/exports';
import type { ExportFormat, Form } from '../../api/types';
import { type DayRange, getSubmissionBounds } from '../../core/admin/dayRange';
import { getExportFileName, getReportFileName } from '../../core/admin/exportFileNames';
import { formatIsoDate } from '../../core/formatting/dates';
import { assertFreeSpace } from '../freeSpace';
import type { ServiceContext } from '../serviceContext';

const MIME_TYPES: Record<ExportFormat, string> = {
  csv: 'text/csv',
  geojson: 'application/geo+json',
  zip: 'application/zip',
};

export interface ExportRequest {
  form: Pick<Form, 'id' | 'name'>;
  format: ExportFormat;
  /** Null means all time. */
  dayRange: DayRange | null;
  estimatedBytes: number;
}

export interface ExportedFile {
  name: string;
  uri: string;
  mime: string;
}

type TransferOptions = Pick<DownloadOptions, 'onProgress' | 'cancelSignal'>;

function getTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** Downloads exports and site reports into the cache directory, for the share sheet. */
export class ExportService {
  constructor(private readonly context: ServiceContext) {}

  async downloadExport(request: ExportRequest, options: TransferOptions): Promise<ExportedFile> {
    const { api, device } = this.context;
    const { form, format, dayRange, estimatedBytes } = request;
    const today = formatIsoDate(device.clock.getCurrentTime());
    const name = getExportFileName({ formName: form.name, format, dayRange, today });
    const query = { format, timeZone: getTimeZone(), ...getSubmissionBounds(dayRange) };
    const uri = await this.writeCacheFile(name, async (destinationUri) => {
      await assertFreeSpace(this.context, estimatedBytes);
      await downloadFormExport(api, form.id, { ...options, query, destinationUri });
    });
    return { name, uri, mime: MIME_TYPES[format] };
  }

  async downloadReport(
    survey: { id: string; siteLabel: string },
    options: TransferOptions,
  ): Promise<ExportedFile> {
    const name = getReportFileName(survey.siteLabel);
    const query = { timeZone: getTimeZone() };
    const uri = await this.writeCacheFile(name, (destinationUri) =>
      downloadSurveyReport(this.context.api, survey.id, { ...options, query, destinationUri }),
    );
    return { name, uri, mime: 'application/pdf' };
  }

  shareFile({ uri, mime }: ExportedFile): Promise<void> {
    return this.context.device.sharing.shareFile(uri, mime);
  }

  /** Runs only at launch, because a receiving app can still be reading a file just shared. */
  async deleteDownloadedFiles(): Promise<void> {
    const { fileSystem } = this.context.device;
    const files = await fileSystem.listFiles(fileSystem.getCacheUri(this.getDirectoryPath()));
    for (const { uri } of files) {
      await fileSystem.deleteFile(uri);
    }
  }

  /** Returns the file's URI. A failure of `writeFile` leaves no partial file. */
  private async writeCacheFile(
    fileName: string,
    writeFile: (uri: string) => Promise<void>,
  ): Promise<string> {
    const { fileSystem } = this.context.device;
    const uri = fileSystem.getCacheUri(`${this.getDirectoryPath()}/${fileName}`);
    try {
      await writeFile(uri);
      return uri;
    } catch (error) {
      await fileSystem.deleteFile(uri);
      throw error;
    }
  }

  private getDirectoryPath(): string {
    return `${this.context.userDirectory}/exports`;
  }
}
