import { act, screen, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit/math/range';
import Constants from 'expo-constants';

import { MAX_UNCLUSTERED_PINS } from '../../src/core/map/surveyPins';
import { createTestDraft, submitTestSurvey } from '../factories/surveys';
import { SITE_LOCATION } from '../fakeAdapters/fakeLocation';
import { openTab, pressButton } from '../pages/controls';
import {
  dragMapTo,
  getNativeMap,
  getVisibleBounds,
  listLegendEntries,
  openMapTab,
  pressPin,
  selectBaseMap,
} from '../pages/mapPage';
import { launchApp } from '../support/launchApp';
import { createTestContext } from '../support/testContext';

async function launchMap({ phone }) {
  await launchApp(phone);
  await openMapTab();
}

function getMapCenter() {
  const { west, south, east, north } = getVisibleBounds();
  return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

describe('acceptance check 8: map pins and live location', () => {
  async function launchWithThreeSurveys() {
    const context = await createTestContext();
    const moveNorth = (degrees) => ({ ...SITE_LOCATION, lat: SITE_LOCATION.lat + degrees });
    await createTestDraft(context, { siteLabel: 'Shed', location: moveNorth(0.01) });
    await submitTestSurvey(context, { siteLabel: 'House', location: moveNorth(0.02) });
    const hall = await submitTestSurvey(context, { siteLabel: 'Hall', location: moveNorth(0.03) });
    await context.services.syncService.runSync();
    context.fakeServer.rejectSurvey(hall.id, 'Wrong site');
    await context.services.syncService.runSync();
    await launchMap(context);
    await screen.findByText('±4 m');
  }

  it('shows one pin for each survey, coloured by status', async () => {
    await launchWithThreeSurveys();

    const pins = await screen.findAllByTestId('Marker');

    expect(pins.map(({ props }) => [props.accessibilityLabel, props.pinColor]).sort()).toEqual([
      ['Hall pin, Rejected', '#e74c3c'],
      ['House pin, Synced', '#27ae60'],
      ['Shed pin, Draft', '#f39c12'],
    ]);
  });

  it('shows the location dot', async () => {
    await launchWithThreeSurveys();

    expect(getNativeMap()).toHaveProp('showsUserLocation', true);
  });

  it('opens the survey of a pressed pin', async () => {
    await launchWithThreeSurveys();

    await pressPin('Shed pin, Draft');

    expect(await screen.findByDisplayValue('Shed')).toBeVisible();
  });
});

describe('surveys at identical coordinates', () => {
  it('are listed when their pin is pressed', async () => {
    const context = await createTestContext();
    await createTestDraft(context, { siteLabel: 'House' });
    await createTestDraft(context, { siteLabel: 'Shed' });
    await launchMap(context);

    await pressPin('House pin, Draft');
    await pressButton(/^Shed/);

    expect(await screen.findByDisplayValue('Shed')).toBeVisible();
  });

  it('are listed when their cluster cannot be zoomed any further', async () => {
    const context = await createTestContext();
    await Promise.all(range(MAX_UNCLUSTERED_PINS + 1).map(() => createTestDraft(context)));
    await launchMap(context);

    await pressPin('Group of 61 surveys');
    await pressPin('Group of 61 surveys');

    expect(await screen.findByText('61 surveys here')).toBeVisible();
  });
});

describe('location on the map', () => {
  it.each([
    [{ permission: 'denied' }, 'Allow location'],
    [{ permission: 'blocked' }, 'Open Settings'],
    [{ permission: 'approximate' }, /^Precise location is off/],
    [{ areServicesEnabled: false }, /^Location is turned off/],
    [{ position: null }, 'Finding GPS…'],
  ])('reports %j', async (locationState, expectedText) => {
    const context = await createTestContext();
    Object.assign(context.phone.location, locationState);

    await launchMap(context);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('centres on the project extent when permission is denied', async () => {
    const context = await createTestContext();
    context.phone.location.permission = 'denied';

    await launchMap(context);
    await screen.findByText(/the map shows the project area/);

    expect(getMapCenter()).toEqual({ lat: expect.closeTo(-35.7), lon: expect.closeTo(150.2) });
  });

  it('enables the location dot only after permission is granted', async () => {
    const context = await createTestContext();
    Object.assign(context.phone.location, { permission: 'denied', promptAnswer: 'precise' });
    await launchMap(context);
    expect(getNativeMap()).toHaveProp('showsUserLocation', false);

    await pressButton('Allow location');

    await waitFor(() => expect(getNativeMap()).toHaveProp('showsUserLocation', true));
  });

  it('returns to the user on Recentre', async () => {
    await launchMap(await createTestContext());
    await screen.findByText('±4 m');
    await dragMapTo({ lat: -33, lon: 151 });

    await pressButton('Recentre');

    const { lat, lon } = SITE_LOCATION;
    expect(getMapCenter()).toEqual({ lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) });
  });

  it('does not re-render the map for a new fix', async () => {
    const context = await createTestContext();
    await createTestDraft(context);
    context.phone.network.setStatus('disconnected');
    await launchMap(context);
    await screen.findByTestId('Marker');
    const earlierProps = getNativeMap().props;

    await act(async () =>
      context.phone.location.reportPosition({ ...SITE_LOCATION, accuracyM: 9 }),
    );

    expect(screen.getByText('±9 m')).toBeVisible();
    expect(getNativeMap().props.onPress).toBe(earlierProps.onPress);
  });

  it('stops watching when another tab opens', async () => {
    const context = await createTestContext();
    await launchMap(context);
    await screen.findByText('±4 m');

    await openTab('Surveys');

    await waitFor(() => expect(context.phone.location.watchers.size).toBe(0));
  });
});

it('restores the camera after a visit to another tab', async () => {
  await launchMap(await createTestContext());
  await dragMapTo({ lat: -33, lon: 151 });

  await openTab('Surveys');
  await openTab('Map');

  expect(getMapCenter()).toEqual({ lat: expect.closeTo(-33, 4), lon: expect.closeTo(151, 4) });
});

it('shows the pin colour of each status in the legend', async () => {
  await launchMap(await createTestContext());

  expect(listLegendEntries()).toEqual([
    { label: 'Draft', color: '#f39c12' },
    { label: 'Submitted', color: '#4a90e2' },
    { label: 'Synced', color: '#27ae60' },
    { label: 'Rejected', color: '#e74c3c' },
  ]);
});

describe.each([
  ['Satellite', 'hybrid'],
  ['No base map', 'none'],
])('the base map option %s', (label, expectedMapType) => {
  it('applies when it is selected', async () => {
    await launchMap(await createTestContext());

    await selectBaseMap(label);

    await waitFor(() => expect(getNativeMap()).toHaveProp('mapType', expectedMapType));
  });

  it('is kept after a restart', async () => {
    const context = await createTestContext();
    await launchMap(context);
    await selectBaseMap(label);

    await launchMap(context);

    await waitFor(() => expect(getNativeMap()).toHaveProp('mapType', expectedMapType));
  });
});

it('mounts no native map in a build without a Maps key', async () => {
  Constants.expoConfig.extra.hasMapsKey = { android: false, ios: false };
  await launchApp((await createTestContext()).phone);

  await openTab('Map');

  expect(await screen.findByText('This copy of Banksia has no map')).toBeVisible();
  expect(screen.queryByTestId('native-map')).toBeNull();
});
