import { buildFeature, buildPoint, buildSquare } from '../../../../test/factories/layers';
import { storeLayer } from '../../../../test/fakeServer/layerRoutes';
import { createTestContext, restartServices } from '../../../../test/support/testContext';
import { getPartKind } from '../../../core/layers/layerIndex';
import { MAX_LAYER_BYTES } from '../../../core/layers/layerSettings';
import { needsDownload } from '../../../core/layers/localLayer';

const SITE = { lat: -35.7, lon: 150.2 };
const FILE_ROUTE = /^GET .*geojson$/;

async function createLayerContext(options?) {
  const context = await createTestContext(options);
  const layer = storeLayer(context.fakeServer.state, { projectId: context.projectId }, [
    buildFeature(buildSquare(SITE, 0.1)),
  ]);
  await context.services.syncService.runSync();
  return { ...context, layer };
}

async function createDownloadedContext() {
  const context = await createLayerContext();
  await downloadLayer(context);
  return context;
}

/** The phone holds the polygon, and knows that the server's file is now a point. */
async function createOutdatedContext() {
  const context = await createDownloadedContext();
  const layer = storeLayer(context.fakeServer.state, context.layer, [buildPoint(SITE)]);
  await context.services.syncService.runSync();
  return { ...context, layer };
}

function downloadLayer({ services, layer }) {
  return services.layerService.downloader.downloadLayer(layer);
}

function findLocalLayer({ services, layer }) {
  return services.layerService.findLayer(layer.id);
}

function getDownloadState({ services, layer }) {
  return services.layerService.downloader.store.getState()[layer.id];
}

async function readFirstPartKind(context) {
  const { id, copy } = await findLocalLayer(context);
  return getPartKind(await context.services.layerService.openIndex(id, copy), 0);
}

function listLayerFiles({ phone }) {
  return [...phone.fileSystem.files.keys()].filter((uri) => uri.includes('/layers/'));
}

describe('downloading a layer', () => {
  it('stores a copy that opens offline after a restart', async () => {
    const context = await createDownloadedContext();
    context.phone.network.setStatus('disconnected');

    expect(await readFirstPartKind(await restartServices(context))).toBe('polygon');
  });

  it('requests the file once when it is started twice', async () => {
    const context = await createLayerContext();

    await Promise.all([downloadLayer(context), downloadLayer(context)]);

    expect(context.fakeServer.requestLog.filter((entry) => FILE_ROUTE.test(entry))).toHaveLength(1);
  });

  it('fails before any request when storage is low', async () => {
    const context = await createLayerContext();
    context.phone.fileSystem.availableBytes = 10_000;

    await downloadLayer(context);

    expect(getDownloadState(context)).toEqual({ phase: 'failed', errorCode: 'layer_storage_low' });
    expect(context.fakeServer.requestLog).not.toContainEqual(expect.stringMatching(FILE_ROUTE));
  });

  it('leaves no file or download state when it is cancelled', async () => {
    const context = await createLayerContext();
    context.fakeServer.interceptNextRequest(FILE_ROUTE, (processRequest) => {
      context.services.layerService.downloader.cancelDownload(context.layer.id);
      return processRequest();
    });

    await downloadLayer(context);

    expect(getDownloadState(context)).toBeUndefined();
    expect(listLayerFiles(context)).toEqual([]);
  });

  it('accepts a file that an admin replaced after the last pull', async () => {
    const context = await createLayerContext();
    storeLayer(context.fakeServer.state, context.layer, [buildPoint(SITE)]);

    await downloadLayer(context);

    expect(needsDownload(await findLocalLayer(context))).toBe(false);
  });
});

describe('updating a layer', () => {
  it('replaces the earlier copy and deletes its files', async () => {
    const context = await createOutdatedContext();

    await downloadLayer(context);

    expect(await readFirstPartKind(context)).toBe('point');
    expect(listLayerFiles(context)).toHaveLength(2);
  });

  it.each([
    ['no_connection', ({ phone }) => phone.network.setStatus('disconnected')],
    ['internal_error', ({ fakeServer }) => fakeServer.failNextRequest({ status: 500 })],
    [
      'layer_download_corrupt',
      ({ fakeServer }) =>
        fakeServer.interceptNextRequest(FILE_ROUTE, async () => new Response('{"type":')),
    ],
    [
      'storage_full',
      ({ phone, fakeServer, layer }) =>
        fakeServer.interceptNextRequest(FILE_ROUTE, (processRequest) => {
          // The GeoJSON file fits, and its index does not.
          phone.fileSystem.availableBytes = layer.bytes;
          return processRequest();
        }),
    ],
  ])('keeps the earlier copy after %s', async (errorCode, injectFault) => {
    const context = await createOutdatedContext();
    const earlierFiles = listLayerFiles(context);
    injectFault(context);

    await downloadLayer(context);

    expect(getDownloadState(context)).toEqual({ phase: 'failed', errorCode });
    expect(listLayerFiles(context)).toEqual(earlierFiles);
    expect(await readFirstPartKind(context)).toBe('polygon');
  });

  it('keeps only the earlier copy after a termination before the swap', async () => {
    const context = await createOutdatedContext();
    const earlierFiles = listLayerFiles(context);
    await new Promise((resolve) => {
      context.fakeServer.interceptNextRequest(FILE_ROUTE, (processRequest) => {
        context.phone.terminateProcess();
        context.services.layerService.downloader.store.subscribe(resolve);
        return processRequest();
      });
      void downloadLayer(context);
    });

    const restartedContext = await restartServices(context);

    expect(listLayerFiles(restartedContext)).toEqual(earlierFiles);
    expect(await readFirstPartKind(restartedContext)).toBe('polygon');
  });
});

describe('opening a copy', () => {
  it('does not read the whole GeoJSON file', async () => {
    const context = await createDownloadedContext();
    const [geojsonUri] = listLayerFiles(context);
    const readBytes = jest.spyOn(context.phone.fileSystem, 'readBytes');

    await readFirstPartKind(context);

    expect(readBytes).not.toHaveBeenCalledWith(geojsonUri);
  });

  it.each([
    ['is empty', () => new Uint8Array()],
    ['is truncated', (bytes) => bytes.slice(0, -8)],
    ['has another format version', (bytes) => bytes.with(0, 99)],
  ])('rebuilds an index that %s', async (_description, damageIndex) => {
    const context = await createDownloadedContext();
    const { files } = context.phone.fileSystem;
    const [, indexUri] = listLayerFiles(context);
    const intactIndex = files.get(indexUri);
    files.set(indexUri, damageIndex(intactIndex));

    await readFirstPartKind(context);

    expect(files.get(indexUri)).toEqual(intactIndex);
  });

  it('discards a copy whose files are missing', async () => {
    const context = await createDownloadedContext();
    context.phone.fileSystem.files.clear();

    await expect(readFirstPartKind(context)).rejects.toMatchObject({ code: 'layer_copy_damaged' });

    expect(await findLocalLayer(context)).toMatchObject({ copy: null });
  });
});

describe('a pull', () => {
  it('keeps the copy, visibility and opacity of a layer', async () => {
    const context = await createDownloadedContext();
    const display = { isVisible: false, opacity: 0.4 };
    await context.services.layerService.saveDisplay(context.layer.id, display);

    await context.services.syncService.runSync();

    expect(await findLocalLayer(context)).toMatchObject({
      ...display,
      copy: { sha256: context.layer.sha256 },
    });
  });

  it('deletes the files of a layer that an admin deleted', async () => {
    const context = await createDownloadedContext();
    context.fakeServer.state.layers.clear();

    await context.services.syncService.runSync();

    expect(listLayerFiles(context)).toEqual([]);
  });
});

it('deletes the files of a removed copy', async () => {
  const context = await createDownloadedContext();

  await context.services.layerService.downloader.removeCopy(context.layer.id);

  expect(listLayerFiles(context)).toEqual([]);
});

describe('creating a layer', () => {
  async function uploadFile(fileName, bytes) {
    const { phone, projectId, services } = await createLayerContext({ role: 'admin' });
    await phone.fileSystem.writeBytes('file:///upload', bytes);
    return services.layerService.createLayer(projectId, fileName, { fileUri: 'file:///upload' });
  }

  it('names it after its file, in a colour that no other layer has', async () => {
    const bytes = Buffer.from(JSON.stringify({ features: [buildPoint(SITE)] }));

    const layer = await uploadFile('water_points.geo.json', bytes);

    expect(layer).toMatchObject({ name: 'Water points', style: { color: '#8e44ad' } });
  });

  it('refuses a file over 20 MB', async () => {
    const upload = uploadFile('parcels.geojson', new Uint8Array(MAX_LAYER_BYTES + 1));

    await expect(upload).rejects.toMatchObject({ code: 'layer_too_large' });
  });
});
