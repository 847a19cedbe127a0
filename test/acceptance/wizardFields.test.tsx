import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { BackHandler, Platform } from 'react-native';

import { AppText } from '../../src/components/ui/AppText';
import { surveys } from '../../src/database/tables/surveys';
import { DatePicker } from '../../src/platform/native/DatePicker';
import { lightPalette } from '../../src/theme';
import { buildField, buildPhotoField, buildStep } from '../factories/forms';
import { fillField, pressButton, pressControl } from '../pages/controls';
import { openForm, openFormList } from '../pages/formBuilderPage';
import { addLibraryPhotos } from '../pages/photoField';
import {
  chooseOption,
  completeSiteStep,
  findStep,
  pressNext,
  pressSubmit,
  typeCharacters,
} from '../pages/wizardPage';
import { launchApp } from '../support/launchApp';
import { launchDraft } from '../support/launchDraft';
import { createTestContext, getExecutor } from '../support/testContext';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('../../src/components/ui/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../src/components/ui/AppText').AppText),
}));

const ownerField = buildField({ id: 'owner', label: 'Owner', required: true });
const slopeField = buildField({ id: 'slope', label: 'Slope', type: 'number', min: -60, max: 60 });

function buildChoiceField(type, options = ['Shed', 'Carport', 'Fencing']) {
  return buildField({ id: 'choice', label: 'Damaged', type, options });
}

function getInputBox(label) {
  let element = screen.getByLabelText(label).parent;
  while (element.type !== 'View') {
    element = element.parent;
  }
  return element;
}

beforeEach(() => jest.mocked(notificationAsync).mockClear());

describe('acceptance check 4: a required field blocks a step', () => {
  it('stays on step 2', async () => {
    await launchDraft([ownerField]);

    await pressNext();

    expect(screen.getByText('Step 2 of 3')).toBeVisible();
  });

  it('highlights the field', async () => {
    await launchDraft([ownerField]);

    await pressNext();

    expect(screen.getByText('Enter an answer to continue')).toBeVisible();
    expect(getInputBox('Owner')).toHaveStyle({ borderColor: lightPalette.tones.error.text });
  });

  it('plays the error haptic', async () => {
    await launchDraft([ownerField]);

    await pressNext();

    expect(notificationAsync).toHaveBeenCalledWith('error');
  });

  it('advances once the field is filled', async () => {
    await launchDraft([ownerField]);
    await pressNext();

    await fillField('Owner', 'J. Citizen');
    await pressNext();

    expect(await findStep(3)).toBeVisible();
  });
});

describe('a text field', () => {
  it('keeps its value after Back', async () => {
    await launchDraft([ownerField]);
    await fillField('Owner', 'J. Citizen');

    await pressButton('Back');
    await pressNext();

    expect(screen.getByLabelText('Owner')).toHaveDisplayValue('J. Citizen');
  });

  it('is all that re-renders on a keystroke', async () => {
    await launchDraft([buildField(), ownerField, slopeField]);
    jest.mocked(AppText).mockClear();

    await typeCharacters('Notes', 'a');

    const renderedTexts = jest.mocked(AppText).mock.calls.flatMap(([props]) => props.children);
    expect(renderedTexts.filter(Boolean)).toEqual(['Notes']);
  });
});

describe('a number field', () => {
  it.each([
    ['-0.05', -0.05],
    ['1,5', 1.5],
  ])('stores %s typed one character at a time', async (text, expectedNumber) => {
    const { readStoredSurvey } = await launchDraft([slopeField]);

    await typeCharacters('Slope', text);

    expect(screen.getByLabelText('Slope')).toHaveDisplayValue(text);
    expect((await readStoredSurvey()).answers).toEqual({ slope: expectedNumber });
  });

  it('negates its value with the sign button', async () => {
    const { readStoredSurvey } = await launchDraft([slopeField], { answers: { slope: 12 } });

    await pressButton('Change the sign of Slope');

    expect((await readStoredSurvey()).answers).toEqual({ slope: -12 });
  });

  it('asks what 1,500 means', async () => {
    await launchDraft([slopeField]);

    await typeCharacters('Slope', '1,500');
    await pressNext();

    expect(screen.getByText(/Is that 1500 or 1\.5\?/)).toBeVisible();
    expect(screen.getByText('Step 2 of 3')).toBeVisible();
  });

  it('shows no error for a number that is still being typed', async () => {
    await launchDraft([slopeField]);

    await fireEventAsync(screen.getByLabelText('Slope'), 'focus');
    await typeCharacters('Slope', '-');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a choice field', () => {
  it('stores several options in the order of the form', async () => {
    const { readStoredSurvey } = await launchDraft([buildChoiceField('multi_choice')]);

    await chooseOption('Damaged', 'Fencing');
    await chooseOption('Damaged', 'Shed');

    expect((await readStoredSurvey()).answers).toEqual({ choice: ['Shed', 'Fencing'] });
  });

  it('clears an optional single choice', async () => {
    const { readStoredSurvey } = await launchDraft([buildChoiceField('single_choice')]);
    await chooseOption('Damaged', 'Shed');

    await pressButton('Clear answer: Damaged');

    expect((await readStoredSurvey()).answers).toEqual({});
  });

  it('finds the last of 500 options by search', async () => {
    const options = Array.from({ length: 500 }, (_, index) => `Paddock ${index + 1}`);
    const { readStoredSurvey } = await launchDraft([buildChoiceField('single_choice', options)]);

    await pressButton('Damaged: Choose from 500 options');
    await fillField('Search options', 'paddock 500');
    await pressControl('radio', /Paddock 500/);

    expect((await readStoredSurvey()).answers).toEqual({ choice: 'Paddock 500' });
  });
});

it('stores a date as its local calendar day', async () => {
  const { readStoredSurvey } = await launchDraft([
    buildField({ id: 'day', label: 'Day', type: 'date' }),
  ]);

  await pressButton('Day: Choose a date');
  await fireEventAsync(screen.UNSAFE_getByType(DatePicker), 'select', new Date(2027, 0, 3, 0, 30));

  expect((await readStoredSurvey()).answers).toEqual({ day: '2027-01-03' });
});

it('records a GPS point from the fix that follows the tap', async () => {
  const gateField = buildField({ id: 'gate', label: 'Gate', type: 'gps_point' });
  const { phone, readStoredSurvey } = await launchDraft([gateField]);
  const gate = { lat: -35.7131, lon: 150.1782, accuracyM: 6 };
  await screen.findByText('GPS now ±4 m');

  await pressButton('Use my location: Gate');
  await act(async () => phone.location.reportPosition(gate));
  await screen.findByRole('button', { name: 'Update from GPS: Gate', disabled: false });

  expect((await readStoredSurvey()).answers).toEqual({ gate });
});

it('blocks Next while a photo field is below its minimum', async () => {
  const { phone } = await launchDraft([buildPhotoField({ minCount: 2 })]);
  await addLibraryPhotos(phone, 'Main building', 1);

  await pressNext();

  expect(screen.getByText('Add at least 2 photos to continue')).toBeVisible();
});

it('moves one step back on Android Back', async () => {
  await launchDraft([buildField()], { stepIndex: 0 });
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
  await pressNext();
  platformOverride.restore();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  await act(async () => handleBackPress());

  expect(screen.getByText('Step 1 of 3')).toBeVisible();
});

it('saves nothing from a form preview', async () => {
  const steps = [buildStep([buildField(), buildPhotoField({ required: true })])];
  const context = await createTestContext({ role: 'admin', steps });
  await launchApp(context.phone);
  await openFormList();
  await openForm();

  await pressButton('Preview');
  await completeSiteStep();
  await fillField('Notes', 'Roof gone');
  await pressNext();
  await pressSubmit();
  await screen.findByText(/^Preview finished/);

  expect(await getExecutor(context).$count(surveys)).toBe(0);
});
