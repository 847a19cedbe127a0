import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../pages/controls';
import { fillExtent } from '../pages/formBuilderPage';
import { dragMapTo, layOutMap } from '../pages/mapPage';
import { launchFormList, launchWithLayer } from '../support/launchFormList';
import { dropResponse } from '../sync/faults';

describe('projects', () => {
  it('creates a project with a typed extent', async () => {
    const { fakeServer } = await launchFormList();
    await pressButton('New project');
    await fillField('Project name', 'Stony Range fire');
    await fillExtent({ North: '-36', South: '-36,5', West: '149', East: '149.5' });

    await pressButton('Create project');

    await screen.findByText('No forms yet');
    expect([...fakeServer.state.projects.values()][1]).toMatchObject({
      name: 'Stony Range fire',
      extent: [149, -36.5, 149.5, -36],
    });
  });

  it('creates one project when its response is lost and the admin tries again', async () => {
    const { fakeServer } = await launchFormList();
    await pressButton('New project');
    await fillField('Project name', 'Stony Range fire');
    await fillExtent({ North: '-36', South: '-36.5', West: '149', East: '149.5' });
    fakeServer.interceptNextRequest(/^POST \/projects$/, dropResponse);
    await pressButton('Create project');
    await screen.findByRole('alert');

    await pressButton('Create project');

    await screen.findByText('No forms yet');
    expect(fakeServer.state.projects.size).toBe(2);
  });

  it('shows the new name of an edited project', async () => {
    await launchFormList();
    await pressButton('Edit project');
    await fillField('Project name', 'Ridge fire');

    await pressButton('Save project');

    expect(await screen.findByText('Ridge fire')).toBeVisible();
  });

  it('takes the extent from the map frame', async () => {
    await launchFormList();
    await pressButton('New project');
    await pressButton(/Frame it on the map/);
    await layOutMap();
    await dragMapTo({ lat: -37.55, lon: 145.35 });

    await pressButton('Use this area');

    expect(screen.getByLabelText('North')).toHaveDisplayValue(/^-37\.54/);
  });

  it('takes the extent from a layer', async () => {
    const { layer } = await launchWithLayer();
    await pressButton('Edit project');
    await pressButton(/Use a layer’s area/);

    await pressButton(new RegExp(layer.name));

    expect(screen.getByLabelText('North')).toHaveDisplayValue('-34.95');
  });

  it('asks before discarding typed values', async () => {
    await launchFormList();
    await pressButton('New project');
    await fillField('Project name', 'Ridge fire');

    await pressButton('Close');

    expect(await screen.findByText('Discard this new project?')).toBeOnTheScreen();
  });
});
