import { screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton, pressControl } from '../pages/controls';
import { waitForPreview } from '../pages/mapPage';
import { launchApp } from '../support/launchApp';
import { createLayerContext, PARCEL } from '../support/layerContext';

describe('Admin: Layers', () => {
  async function launchAdminLayers(fileContent = '') {
    const context = await createLayerContext({ role: 'admin' });
    context.phone.documentPicker.selectDocument(
      'tanks.geojson',
      'text/plain',
      Buffer.from(fileContent),
    );
    await launchApp(context.phone);
    await openTab('Admin');
    await pressButton(/Layers/);
    return { getServerLayer: () => context.fakeServer.state.layers.get(context.layer.id)?.layer };
  }

  it('reports the features that an upload skipped', async () => {
    await launchAdminLayers(JSON.stringify({ features: [PARCEL, { geometry: null }] }));

    await pressButton('Upload GeoJSON');
    await waitForPreview();

    expect(screen.getByText('Skipped 1 feature with no shape to draw.')).toBeVisible();
  });

  it('names the cause and the cure of a refusal', async () => {
    await launchAdminLayers('<kml/>');

    await pressButton('Upload GeoJSON');

    expect(await screen.findByText(/isn’t GeoJSON.*export it as GeoJSON/)).toBeVisible();
  });

  it('saves the name, colour, label property and form links', async () => {
    const { getServerLayer } = await launchAdminLayers();
    await pressButton(/Parcels/);

    await fillField('Layer name', 'Cadastre');
    await pressControl('radio', 'Teal');
    await pressButton('Label: address');
    await pressControl('radio', /zone/);
    await pressControl('checkbox', /Test assessment/);
    await pressButton('Save layer');
    await screen.findByText('Cadastre saved.');

    expect(getServerLayer()).toMatchObject({
      name: 'Cadastre',
      style: { color: '#0b7285' },
      labelProperty: 'zone',
      formIds: [],
    });
  });

  it('replaces the file of a layer', async () => {
    const { getServerLayer } = await launchAdminLayers(
      JSON.stringify({ features: [PARCEL, PARCEL] }),
    );
    await pressButton(/Parcels/);

    await pressButton('Replace file');
    await waitForPreview();

    expect(getServerLayer().featureCount).toBe(2);
  });

  it('deletes a layer after confirmation', async () => {
    const { getServerLayer } = await launchAdminLayers();
    await pressButton(/Parcels/);

    await pressButton('Delete layer');
    await pressButton('Delete');
    await screen.findByText('No layers yet');

    expect(getServerLayer()).toBeUndefined();
  });
});
