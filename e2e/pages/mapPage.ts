import type { Locator } from '@playwright/test';

import type { AppPage } from './appPage';

const SLIDER_THUMB_SIZE = 20;

/** The Map tab, Layer downloads, and the admin's layer upload. */
export class MapPage {
  constructor(private readonly app: AppPage) {}

  getPins(): Locator {
    return this.app.page.getByTitle(/ pin, /);
  }

  getLocationDot(): Locator {
    return this.app.page.getByTitle('Your location');
  }

  /** Returns the drawn shapes whose outline colour starts with `color` (#rrggbb or #rrggbbaa). */
  getShapes(color: string): Locator {
    return this.app.page.locator(`.leaflet-overlay-pane path[stroke^="${color}"]`);
  }

  /** Downloads every layer from the Survey list's prompt, and returns to the list. */
  async downloadLayers(): Promise<void> {
    await this.app.pressButton(/^Download now/);
    await this.app.getText(/^Nothing to download/).waitFor();
    await this.app.pressButton('Go back');
  }

  async setOpacity(layerName: string, fraction: number): Promise<void> {
    const slider = this.app.page.getByRole('slider', { name: `${layerName} opacity` });
    await slider.hover();
    const { width, height } = await slider.boundingBox();
    const x = SLIDER_THUMB_SIZE / 2 + fraction * (width - SLIDER_THUMB_SIZE);
    await slider.click({ position: { x, y: height / 2 } });
  }

  toggleLayer(layerName: string): Promise<void> {
    return this.app.page.getByRole('switch', { name: `Show ${layerName}` }).click();
  }

  /** Centres the map on the user, and waits until it is there and has drawn its layers. */
  async recenterMap(): Promise<void> {
    await this.app.getText('±4 m').waitFor();
    await this.app.pressButton('Recentre');
    await this.app.page.getByRole('img', { name: 'Scale bar, 50 m' }).waitFor();
    await this.waitForLayers();
  }

  waitForLayers(): Promise<void> {
    return this.app.getText(/^Loading/).waitFor({ state: 'hidden' });
  }

  /** Taps the ground, under any pin, at an offset in points from the centre of the map. */
  async tapMap(offsetX: number, offsetY: number): Promise<void> {
    const map = this.app.page.locator('.leaflet-container');
    const { width, height } = await map.boundingBox();
    await map.dispatchEvent('click', {
      clientX: width / 2 + offsetX,
      clientY: height / 2 + offsetY,
    });
  }

  async openAdminLayers(): Promise<void> {
    await this.app.openTab('Admin');
    await this.app.pressButton(/^Layers/);
  }

  async uploadLayerFile(name: string, content: object): Promise<void> {
    const fileChooser = this.app.page.waitForEvent('filechooser');
    await this.app.pressButton('Upload GeoJSON');
    const buffer = Buffer.from(JSON.stringify(content));
    await (await fileChooser).setFiles({ name, mimeType: 'application/geo+json', buffer });
  }
}
