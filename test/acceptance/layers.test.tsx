import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildForm } from '../factories/forms';
import { buildFeature, buildPoint, buildSquare } from '../factories/layers';
import { SITE_LOCATION } from '../fakeAdapters/fakeLocation';
import { storeLayer } from '../fakeServer/layerRoutes';
import { openTab, pressButton, pressControl } from '../pages/controls';
import { getVisibleBounds, openMapTab, pressMap, waitForPreview } from '../pages/mapPage';
import { launchApp } from '../support/launchApp';
import { createLayerContext, PARCEL_CENTER } from '../support/layerContext';
import { holdNextRequest } from '../sync/faults';

async function launchOfflineMap(options?) {
  const context = await createLayerContext(options);
  await context.services.layerService.downloader.downloadLayer(context.layer);
  context.phone.network.setStatus('disconnected');
  await launchLayersSheet(context);
  return context;
}

async function launchLayersSheet({ phone }) {
  await launchApp(phone);
  await openMapTab();
  await pressButton('Map layers');
}

async function setOpacity(percentage) {
  await fireEventAsync(await screen.findByLabelText('Parcels opacity'), 'valueChange', percentage);
}

function findPolygon() {
  return screen.findByTestId('Polygon');
}

describe('acceptance check 9: offline layer controls', () => {
  it('draws the layer at 40% opacity', async () => {
    await launchOfflineMap();

    await setOpacity(40);

    expect((await findPolygon()).props).toMatchObject({
      strokeColor: '#d9480f66',
      fillColor: '#d9480f1f',
    });
  });

  it('hides the layer and shows it again', async () => {
    await launchOfflineMap();
    await findPolygon();

    await pressControl('switch', 'Show Parcels');
    expect(screen.queryByTestId('Polygon')).not.toBeOnTheScreen();

    await pressControl('switch', 'Show Parcels');
    expect(await findPolygon()).toBeOnTheScreen();
  });

  it('fits the bounding box above the sheet on Pan to', async () => {
    const features = [buildFeature(buildSquare({ lat: -34, lon: 151 }, 0.1))];
    await launchOfflineMap({ features });

    await pressButton('Pan to Parcels');

    const { west, south, east, north } = getVisibleBounds();
    const upperHalf = { north, south: (south + north) / 2 };
    expect((west + east) / 2).toBeCloseTo(151);
    expect(upperHalf.north).toBeGreaterThan(-33.9);
    expect(upperHalf.south).toBeLessThan(-34.1);
    expect(upperHalf.north - upperHalf.south).toBeLessThan(0.4);
  });

  it('shows the distance in kilometres', async () => {
    await launchOfflineMap();

    expect(await screen.findByText('0.11 km north')).toBeVisible();
  });
});

describe('the Layers sheet', () => {
  it('recomputes no geometry when the opacity changes', async () => {
    await launchOfflineMap();
    const { coordinates } = (await findPolygon()).props;

    await setOpacity(40);

    expect((await findPolygon()).props.coordinates).toBe(coordinates);
  });

  it('keeps the opacity after a restart', async () => {
    const context = await launchOfflineMap();
    await setOpacity(40);

    await launchLayersSheet(context);

    expect(await screen.findByText('40%')).toBeVisible();
  });

  it('keeps a layer hidden after a restart', async () => {
    const context = await launchOfflineMap();
    await pressControl('switch', 'Show Parcels');

    await launchLayersSheet(context);

    expect(await screen.findByRole('switch', { name: 'Show Parcels' })).not.toBeChecked();
  });

  it('updates the distance when the user walks inside a polygon', async () => {
    const { phone } = await launchOfflineMap();

    await act(async () => phone.location.reportPosition({ ...PARCEL_CENTER, accuracyM: 4 }));

    expect(await screen.findByText('0 km · you are inside')).toBeVisible();
  });

  it('shows a dash for the distance without a fix', async () => {
    const context = await launchOfflineMap();
    context.phone.location.position = null;

    await launchLayersSheet(context);
    await findPolygon();

    expect(screen.getByText('—')).toBeVisible();
  });

  it('downloads a layer that is not on the phone', async () => {
    await launchLayersSheet(await createLayerContext());

    await pressButton('Download Parcels');

    expect(await findPolygon()).toBeOnTheScreen();
  });
});

it('shows a notice when the budget omits features', async () => {
  await launchOfflineMap({ features: Array(601).fill(buildPoint(SITE_LOCATION)) });

  expect(await screen.findByText('Some features not drawn. Zoom in.')).toBeVisible();
  expect(screen.getByText('Partly drawn')).toBeVisible();
});

describe('a tapped feature', () => {
  async function tapParcel() {
    await launchOfflineMap();
    await findPolygon();
    await pressMap({ lat: -35.7108, lon: 150.178 });
  }

  it('shows its properties and distance', async () => {
    await tapParcel();

    expect(await screen.findByText('Rural')).toBeVisible();
    expect(screen.getByText('Parcels · 0.11 km north')).toBeVisible();
  });

  it('starts a survey with its label and position', async () => {
    await tapParcel();

    await pressButton('Start survey here');
    await pressButton(/Test assessment/);

    expect(await screen.findByDisplayValue('16 Ridge Road')).toBeVisible();
    expect(screen.getByText(/35.71050° S, 150.17780° E/)).toBeVisible();
  });
});

describe('Layer downloads', () => {
  async function launchLayerDownloads({ phone }) {
    await launchApp(phone);
    await openTab('Settings');
    await pressButton(/Layer downloads/);
  }

  it('downloads a missing layer on Download all', async () => {
    await launchLayerDownloads(await createLayerContext());

    await pressButton('Download all');

    expect(await screen.findByText('Ready offline')).toBeVisible();
  });

  describe('during a download', () => {
    let context;
    let download;

    beforeEach(async () => {
      context = await createLayerContext();
      download = holdNextRequest(context.fakeServer, /geojson$/);
      await launchLayerDownloads(context);
    });

    afterEach(async () => {
      download.releaseRequest();
      await screen.findByText('Ready offline');
    });

    it('shows the received percentage in a progress bar', async () => {
      const downloadFile = jest.spyOn(context.phone.network, 'downloadFile');
      await pressButton('Download Parcels');
      await download.arrival;

      await act(async () => downloadFile.mock.lastCall[0].onProgress(context.layer.bytes / 4));

      const progressBar = screen.getByRole('progressbar', { name: 'Parcels download' });
      expect(progressBar).toHaveAccessibilityValue({ now: 25 });
    });
  });

  it('offers Download again after a cancellation', async () => {
    const context = await createLayerContext();
    context.fakeServer.interceptNextRequest(/geojson$/, () => new Promise(() => undefined));
    await launchLayerDownloads(context);
    await pressButton('Download Parcels');

    await pressButton('Cancel download of Parcels');

    expect(await screen.findByRole('button', { name: 'Download Parcels' })).toBeVisible();
  });

  it('removes a copy after confirmation', async () => {
    const context = await createLayerContext();
    await context.services.layerService.downloader.downloadLayer(context.layer);
    await launchLayerDownloads(context);

    await pressButton('Remove Parcels');
    await pressButton('Remove');

    expect(await screen.findByRole('button', { name: 'Download Parcels' })).toBeVisible();
  });

  it('shows a message when storage is low', async () => {
    const context = await createLayerContext();
    context.phone.fileSystem.availableBytes = 10_000;
    await launchLayerDownloads(context);

    await pressButton('Download Parcels');

    expect(await screen.findByText(/Not enough storage/)).toBeVisible();
  });
});

describe('the download prompt', () => {
  it('downloads a layer of two forms once', async () => {
    const { fakeServer, phone, projectId, layer } = await createLayerContext();
    layer.formIds.push(fakeServer.publishForm(buildForm(projectId, { name: 'Rural losses' })).id);
    await launchApp(phone);

    await pressButton(/^Download now/);
    await waitForPreview();

    expect(await screen.findAllByText('Ready offline')).toHaveLength(2);
    expect(fakeServer.requestLog.filter((entry) => entry.endsWith('geojson'))).toHaveLength(1);
  });

  it('stays dismissed until the layer has a new file', async () => {
    const { fakeServer, phone, layer } = await createLayerContext();
    await launchApp(phone);
    await pressButton('Dismiss');
    await waitFor(() => expect(screen.queryAllByText(/^Download 1 map layer/).length).toBe(0));

    storeLayer(fakeServer.state, layer, [buildPoint(SITE_LOCATION)]);
    await launchApp(phone);

    expect(await screen.findByText(/^Download 1 map layer/)).toBeVisible();
  });

  it('offers an update for an outdated copy', async () => {
    const { fakeServer, phone, services, layer } = await createLayerContext();
    await services.layerService.downloader.downloadLayer(layer);
    storeLayer(fakeServer.state, layer, [buildPoint(SITE_LOCATION)]);

    await launchApp(phone);

    expect(await screen.findByText(/^Update 1 map layer/)).toBeVisible();
  });
});
