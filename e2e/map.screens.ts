import { randomUUID } from 'node:crypto';

import { MapPage } from './pages/mapPage';
import { test } from './support/screenFixtures';

test('the map and its layers', async ({ app, page, captureScreen }) => {
  const mapPage = new MapPage(app);
  await app.signInAs('surveyor');
  await app.getButton(/^14 Ridge Road,/).waitFor();
  await captureScreen('layers-prompt');
  await app.openTab('Map');
  await app.pressButton('Map layers');
  await captureScreen('map-layers-not-downloaded');

  await app.pressButton('Downloads');
  await captureScreen('layers-downloads');
  await page.route('**/geojson', () => undefined);
  await app.pressButton('Download all');
  await captureScreen('layers-downloads-in-progress');
  await page.route('**/geojson', (route) => route.abort());
  await app.getButton('Cancel download of Fire extent').first().click();
  await app.setOffline(true);
  await captureScreen('layers-downloads-failed-offline');
  await page.unrouteAll();
  await app.setOffline(false);
  await app.pressButton('Download all');
  await app.getText(/^Nothing to download/).waitFor();
  await captureScreen('layers-downloads-ready');
  await app.getButton('Remove Fire extent').first().click();
  await captureScreen('layers-downloads-remove');
  await app.pressButton('Cancel');
  await app.pressButton('Go back');

  await app.pressButton('Pan to Fire extent');
  await captureScreen('map-layers');
  await page.reload();
  await app.openTab('Map');
  await mapPage.getPins().first().waitFor();
  await mapPage.waitForLayers();
  await captureScreen('map');
  await app.setOffline(true);
  await mapPage.recenterMap();
  await mapPage.tapMap(70, 50);
  await app.getButton('Start survey here').waitFor();
  await captureScreen('map-feature');
  await app.pressButton('Base map');
  await captureScreen('map-base-map');
});

test('outdated layers', async ({ app, page, captureScreen }) => {
  await app.signInAs('surveyor');
  await new MapPage(app).downloadLayers();
  await page.route('**/projects/*/layers', async (route) => {
    const response = await route.fetch();
    const layers = await response.json();
    const json = layers.map((layer) => ({ ...layer, sha256: '0'.repeat(64) }));
    await route.fulfill({ response, json });
  });
  await page.reload();
  await app.openTab('Settings');
  await app.pressButton(/^Layer downloads/);
  await app.getText('Update available').first().waitFor();
  await captureScreen('layers-downloads-update-available');
});

test('a crowded map', async ({ app, page, captureScreen }) => {
  await page.route(/\/surveys\?/, async (route) => {
    const response = await route.fetch();
    const surveyPage = await response.json();
    const items = surveyPage.items.flatMap((survey) =>
      Array.from({ length: 3 }, () => ({ ...survey, id: randomUUID(), attachments: [] })),
    );
    await route.fulfill({ response, json: { ...surveyPage, items } });
  });
  const mapPage = new MapPage(app);
  await app.signInAs('surveyor');
  await app
    .getButton(/^Menu for/)
    .first()
    .waitFor();
  await app.openTab('Map');
  await page
    .getByTitle(/^Group of/)
    .first()
    .waitFor();
  await captureScreen('map-clusters');
  await mapPage.recenterMap();
  await mapPage.getPins().last().dispatchEvent('click');
  await page.getByRole('dialog').waitFor();
  await captureScreen('map-overlapping-surveys');
});

test.describe('without location permission', () => {
  test.use({ permissions: [] });

  test('an empty project', async ({ app, page, server, captureScreen }) => {
    await app.registerWithInvite(await server.createProject('Stony Ridge fire'));
    await app.openTab('Map');
    await app.getButton('Allow location').waitFor();
    await captureScreen('map-location-denied');
    await app.pressButton('Map layers');
    await captureScreen('map-layers-empty');
    await app.pressButton('Downloads');
    await captureScreen('layers-downloads-empty');

    await page.evaluate(() => localStorage.setItem('hasMapsKey', 'false'));
    await page.reload();
    await app.openTab('Map');
    await captureScreen('map-no-key');
  });
});
