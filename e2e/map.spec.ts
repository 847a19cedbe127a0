import { MapPage } from './pages/mapPage';
import { expect, test } from './support/fixtures';

const SEEDED_SURVEY_COUNT = 25;
const FIRE_COLOR = '#d9480f';

test('acceptance check 8: the map shows a pin for each survey and the location dot', async ({
  app,
}) => {
  const mapPage = new MapPage(app);
  await app.signInAs('surveyor');
  await app.getButton(/^14 Ridge Road,/).waitFor();
  await app.setOffline(true);

  await app.openTab('Map');

  await expect(mapPage.getPins()).toHaveCount(SEEDED_SURVEY_COUNT);
  await expect(mapPage.getLocationDot()).toBeInViewport();
});

test.describe('with downloaded layers and no network', () => {
  test.beforeEach(async ({ app }) => {
    await app.signInAs('surveyor');
    await new MapPage(app).downloadLayers();
    await app.setOffline(true);
    await app.openTab('Map');
    await new MapPage(app).recenterMap();
  });

  test('acceptance check 9: each layer control shows on the map', async ({ app }) => {
    const mapPage = new MapPage(app);
    const fireAtFortyPercent = mapPage.getShapes(`${FIRE_COLOR}66`).first();
    await app.pressButton('Map layers');

    await mapPage.setOpacity('Fire extent', 0.4);
    await expect(fireAtFortyPercent).toBeVisible();

    await mapPage.toggleLayer('Fire extent');
    await expect(mapPage.getShapes(FIRE_COLOR)).toHaveCount(0);

    await mapPage.toggleLayer('Fire extent');
    await expect(fireAtFortyPercent).toBeVisible();

    await app.pressButton('Pan to Fire extent');
    const sheetHeader = await app.getButton('Close map panel').boundingBox();
    await expect(async () => {
      const { x, y, width, height } = await fireAtFortyPercent.boundingBox();
      expect(Math.min(x, y)).toBeGreaterThan(0);
      expect(width).toBeGreaterThan(150);
      expect(y + height).toBeLessThan(sheetHeader.y);
    }).toPass();

    await expect(app.getText('0 km · you are inside').first()).toBeVisible();
    await expect(app.getText(/^0\.\d\d km [a-z-]+$/).first()).toBeVisible();
  });

  test('a tapped parcel starts a survey with its address', async ({ app, page }) => {
    await new MapPage(app).tapMap(70, 50);

    await app.pressButton('Start survey here');
    await app.pressButton(/^Rapid damage assessment/);

    await expect(page.getByRole('textbox').first()).toHaveValue(/^\d+ Ridge Road$/);
  });
});
