import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { fillField, pressButton } from './controls';

/** `stepNumber` is 1 for the Site step. */
export function findStep(stepNumber: number) {
  return screen.findByText(new RegExp(`^Step ${stepNumber} of`));
}

export function pressNext(): Promise<void> {
  return pressButton('Next');
}

/** Enters the label of a new draft, waits for its automatic location, and moves to step 2. */
export async function completeSiteStep(siteLabel = '14 Ridge Road'): Promise<void> {
  await fillField('Site label', siteLabel);
  await screen.findByText(/^Recorded to/);
  await pressNext();
}

export async function chooseOption(fieldLabel: string, option: string): Promise<void> {
  const options = within(await screen.findByLabelText(fieldLabel));
  await fireEventAsync.press(options.getByText(option));
}

/** Appends each character to what the input displays, as a keyboard does. */
export async function typeCharacters(fieldLabel: string, text: string): Promise<void> {
  for (const character of text) {
    const input = await screen.findByLabelText(fieldLabel);
    await fireEventAsync.changeText(input, `${input.props.value}${character}`);
  }
}

export async function typeCoordinates(text: string, fieldLabel = 'Location'): Promise<void> {
  await pressButton(`Type coordinates: ${fieldLabel}`);
  await fillField('Latitude and longitude', text);
}

/** Submit is disabled just after Review opens, and while photos are processed. */
export function findSubmitButton() {
  return screen.findByRole('button', { name: 'Submit', disabled: false });
}

export async function pressSubmit(): Promise<void> {
  await fireEventAsync.press(await findSubmitButton());
}

/** Submits from Review, and closes the wizard. */
export async function submitSurvey(): Promise<void> {
  await pressSubmit();
  await pressButton('Done');
}

export function closeWizard(): Promise<void> {
  return pressButton('Close');
}
