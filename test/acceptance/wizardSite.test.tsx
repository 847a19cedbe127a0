import { act, screen } from '@testing-library/react-native';

import { buildField } from '../factories/forms';
import { createTestDraft } from '../factories/surveys';
import { SITE_LOCATION } from '../fakeAdapters/fakeLocation';
import { pressButton } from '../pages/controls';
import { dragMapTo, layOutMap } from '../pages/mapPage';
import { openSurvey, startSurvey } from '../pages/surveyListPage';
import { findStep, pressNext, typeCoordinates } from '../pages/wizardPage';
import { launchApp } from '../support/launchApp';
import { launchDraft } from '../support/launchDraft';
import { createTestContext } from '../support/testContext';

const HOUR_MS = 3_600_000;
const SITE_COORDINATES = '35.71200° S, 150.17730° E';
const WEAK_FIX = { ...SITE_LOCATION, accuracyM: 120 };
const DISTANT_FIX = { lat: -35.73, lon: 150.1773, accuracyM: 3 };

async function launchNewSurvey(locationState = {}) {
  const { phone } = await createTestContext();
  Object.assign(phone.location, locationState);
  await launchApp(phone);
  await startSurvey();
  await findStep(1);
  return phone;
}

function launchSiteStep(content = {}) {
  return launchDraft([buildField()], { stepIndex: 0, ...content });
}

function reportFix(phone, fix) {
  return act(async () => phone.location.reportPosition(fix));
}

it('requires a label and a location', async () => {
  await launchNewSurvey({ position: null });

  await pressNext();

  expect(screen.getByText('Enter a site label to continue')).toBeVisible();
  expect(screen.getByText('Record the site’s location to continue')).toBeVisible();
});

describe('automatic capture', () => {
  it('records the first accurate fix of a new survey', async () => {
    const phone = await launchNewSurvey({ position: WEAK_FIX });
    await screen.findByText('Weak GPS ±120 m');

    await reportFix(phone, SITE_LOCATION);

    expect(screen.getByText('Recorded to ±4 m')).toBeVisible();
  });

  it('never moves a saved location', async () => {
    const phone = await launchNewSurvey();
    await screen.findByText(SITE_COORDINATES);

    await reportFix(phone, DISTANT_FIX);

    expect(screen.getByText('GPS now ±3 m · you are 2.0 km away')).toBeVisible();
    expect(screen.getByText(SITE_COORDINATES)).toBeVisible();
  });

  it('does not locate a draft that is opened later', async () => {
    const context = await createTestContext();
    const draft = await createTestDraft(context, { location: null });
    context.phone.clock.advanceTime(HOUR_MS);
    await launchApp(context.phone);

    await openSurvey(draft.siteLabel);
    await screen.findByText('GPS now ±4 m');

    expect(screen.queryByText(SITE_COORDINATES)).toBeNull();
  });
});

describe('an update from far away', () => {
  it.each([
    ['Keep it', SITE_LOCATION],
    ['Move it here', DISTANT_FIX],
  ])('follows the answer "%s"', async (buttonName, expectedLocation) => {
    const { phone, readStoredSurvey } = await launchSiteStep();

    await pressButton('Update from GPS: Location');
    await reportFix(phone, DISTANT_FIX);
    await pressButton(buttonName);

    expect((await readStoredSurvey()).location).toEqual(expectedLocation);
  });
});

describe('an accuracy worse than 50 m', () => {
  it('opens a warning on Next', async () => {
    await launchSiteStep({ location: WEAK_FIX });

    await pressNext();

    expect(await screen.findByText(/only accurate to ±120 m/)).toBeOnTheScreen();
  });

  it('is accepted once the warning is confirmed', async () => {
    await launchSiteStep({ location: WEAK_FIX });

    await pressNext();
    await pressButton('Use this location');

    expect(await findStep(2)).toBeVisible();
  });
});

describe('without usable GPS', () => {
  it('stores typed coordinates with an unconfirmed, null accuracy', async () => {
    const { readStoredSurvey } = await launchSiteStep({
      location: WEAK_FIX,
      isAccuracyConfirmed: true,
    });

    await typeCoordinates('-35.72, 150.18');
    await pressButton('Use these coordinates');

    expect(await readStoredSurvey()).toMatchObject({
      location: { lat: -35.72, lon: 150.18, accuracyM: null },
      isAccuracyConfirmed: false,
    });
  });

  it('offers to restore a forgotten minus sign', async () => {
    await launchNewSurvey({ position: null });

    await typeCoordinates('35.712 150.1773');
    await pressButton('Use the corrected position');

    expect(screen.getByText(SITE_COORDINATES)).toBeVisible();
  });

  it('takes the location from a pin on the map', async () => {
    await launchNewSurvey({ position: null });

    await pressButton('Place on map: Location');
    await layOutMap();
    await dragMapTo(SITE_LOCATION);
    await pressButton('Use this spot');

    expect(screen.getByText(SITE_COORDINATES)).toBeVisible();
    expect(screen.getByText(/^Set without GPS/)).toBeVisible();
  });

  it('records the location after a denied permission is granted', async () => {
    await launchNewSurvey({ permission: 'denied', promptAnswer: 'precise' });

    await pressButton('Allow location');

    expect(await screen.findByText(SITE_COORDINATES)).toBeVisible();
  });

  it.each([
    [{ permission: 'blocked' }, 'Open Settings'],
    [{ permission: 'approximate', position: WEAK_FIX }, 'Precise location is off'],
    [{ areServicesEnabled: false }, 'Location is turned off'],
  ])('explains the state %j', async (locationState, expectedText) => {
    await launchNewSurvey(locationState);

    expect(await screen.findByText(expectedText)).toBeVisible();
  });
});
