import { addReceivedSurvey } from '../../../../test/factories/receivedSurveys';
import { createTestContext, restartServices } from '../../../../test/support/testContext';

const EXPORT_ROUTE = /\/export$/;

function downloadExport({ services, form }, overrides = {}, options = {}) {
  const request = { form, format: 'csv', dayRange: null, estimatedBytes: 100, ...overrides };
  return services.exportService.downloadExport(request, options);
}

function readText({ phone }, file) {
  return Buffer.from(phone.fileSystem.files.get(file.uri)).toString();
}

describe('downloadExport', () => {
  it('downloads the surveys submitted within dayRange, in local time', async () => {
    const context = await createTestContext({ role: 'admin' });
    addReceivedSurvey(context, {
      siteLabel: 'Inside',
      submittedAt: new Date(2027, 0, 8, 23, 59).toISOString(),
    });
    addReceivedSurvey(context, {
      siteLabel: 'Outside',
      submittedAt: new Date(2027, 0, 9).toISOString(),
    });

    const file = await downloadExport(context, {
      dayRange: { firstDay: '2027-01-08', lastDay: '2027-01-08' },
    });

    expect(readText(context, file)).toBe('Inside');
  });

  it('sends the phone’s time zone', async () => {
    const context = await createTestContext({ role: 'admin' });
    context.fakeServer.interceptNextRequest(
      EXPORT_ROUTE,
      async (_processRequest, { url }) => new Response(url),
    );
    jest
      .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
      .mockReturnValueOnce({ timeZone: 'Australia/Perth' });

    const requestUrl = new URL(readText(context, await downloadExport(context)));

    expect(requestUrl.searchParams.get('timeZone')).toBe('Australia/Perth');
  });

  it('refuses an export whose estimate exceeds the free space', async () => {
    const context = await createTestContext({ role: 'admin' });
    context.phone.fileSystem.availableBytes = 99;

    await expect(downloadExport(context)).rejects.toMatchObject({ code: 'storage_full' });
  });

  it('deletes the partial file of a failed download', async () => {
    const context = await createTestContext({ role: 'admin' });
    const { network, fileSystem } = context.phone;
    jest.spyOn(network, 'downloadFile').mockImplementation(async ({ destinationUri }) => {
      await fileSystem.writeBytes(destinationUri, new Uint8Array(8));
      throw new Error('connection reset');
    });

    await expect(downloadExport(context)).rejects.toMatchObject({ code: 'no_connection' });

    expect(fileSystem.files.size).toBe(0);
  });

  it('stops when cancelSignal aborts', async () => {
    const context = await createTestContext({ role: 'admin' });

    const download = downloadExport(context, {}, { cancelSignal: AbortSignal.abort() });

    await expect(download).rejects.toMatchObject({ code: 'cancelled' });
  });

  it('keeps an earlier export of the same process', async () => {
    const context = await createTestContext({ role: 'admin' });
    const earlierFile = await downloadExport(context);

    await downloadExport(context, { format: 'zip' });

    expect(context.phone.fileSystem.files.has(earlierFile.uri)).toBe(true);
  });

  it('leaves no file after the next launch', async () => {
    const context = await createTestContext({ role: 'admin' });
    await downloadExport(context);

    await restartServices(context);

    expect(context.phone.fileSystem.files.size).toBe(0);
  });
});

describe('downloadReport', () => {
  it('gives a surveyor the report under the site’s name', async () => {
    const context = await createTestContext({ role: 'surveyor' });
    const { id } = addReceivedSurvey(context, { siteLabel: '2/14 Ridge Road' });

    const file = await context.services.exportService.downloadReport(
      { id, siteLabel: '2/14 Ridge Road' },
      {},
    );

    expect(file.uri).toMatch(/\/exports\/2-14 Ridge Road site report\.pdf$/);
    expect(readText(context, file)).toBe('2/14 Ridge Road');
  });
});
