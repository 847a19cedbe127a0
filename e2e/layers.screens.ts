import { range } from 'es-toolkit/math/range';

import { buildPoint } from '../test/factories/layers';
import { MapPage } from './pages/mapPage';
import { test } from './support/screenFixtures';

const LONG_FILE_NAME =
  'hazardous_trees_marked_by_the_second_strike_team_along_the_eastern_containment_line.geojson';

function buildTree(step: number) {
  const radius = 0.0004 * Math.sqrt(step);
  const position = {
    lat: -35.712 + radius * Math.sin(2.4 * step),
    lon: 150.177 + radius * Math.cos(2.4 * step),
  };
  return buildPoint(position, { tag: `Tree ${step}`, species: 'Spotted gum' });
}

test('the admin’s layers', async ({ app, page, captureScreen }) => {
  const mapPage = new MapPage(app);
  await app.signInAs('admin');
  await mapPage.openAdminLayers();
  await app.getButton(/^Fire extent/).waitFor();
  await captureScreen('admin-layers');

  await app.pressButton(/^Fire extent/);
  await captureScreen('admin-layer-not-downloaded');
  await app.pressButton('Download Fire extent');
  await app.getButton('Open full preview').waitFor();
  await captureScreen('admin-layer');
  await app.pressButton('Label: Name');
  await captureScreen('admin-layer-label');
  await page.getByRole('dialog').getByRole('radio').last().click();
  await app.pressButton('Delete layer');
  await captureScreen('admin-layer-delete');
  await app.pressButton('Cancel');
  await captureScreen('admin-layer-settings');
  await app.pressButton('Go back');
  await captureScreen('admin-layer-discard');
});

test('uploading a layer', async ({ app, page, server, captureScreen }) => {
  const mapPage = new MapPage(app);
  await app.registerWithInvite(await server.createProject('Stony Ridge fire'));
  await page.route('**/layers', (route) => route.abort());
  await mapPage.openAdminLayers();
  await app.getButton('Try again').waitFor();
  await captureScreen('admin-layers-offline');
  await page.unroute('**/layers');
  await app.pressButton('Try again');
  await app.getText('No layers yet').waitFor();
  await captureScreen('admin-layers-empty');

  await mapPage.uploadLayerFile('isochrones.geojson', {
    type: 'Point',
    coordinates: [240_000, 5_900_000],
  });
  await app.getButton('Choose a file').waitFor();
  await captureScreen('admin-layers-refused');

  const heldRequests = [];
  await page.route('**/layers', (route) => heldRequests.push(route), { times: 1 });
  const features = [
    ...range(900).map(buildTree),
    { type: 'Feature', geometry: null, properties: {} },
  ];
  await mapPage.uploadLayerFile(LONG_FILE_NAME, { type: 'FeatureCollection', features });
  await captureScreen('admin-layers-uploading');
  await heldRequests[0].continue();
  await app.getButton('Open full preview').waitFor();
  await captureScreen('admin-layer-uploaded');
  await app.pressButton('Open full preview');
  await captureScreen('admin-layer-preview');

  await page.reload();
  await app.openTab('Map');
  await app.pressButton('Map layers');
  await app.pressButton(/^Pan to/);
  await captureScreen('map-over-budget');
});
