import { fireEventAsync, screen } from '@testing-library/react-native';

import { pressButton } from './controls';

export function findSurveyRow(siteLabel: string) {
  return screen.findByRole('button', { name: new RegExp(`^${siteLabel},`) });
}

export async function openSurvey(siteLabel: string): Promise<void> {
  await fireEventAsync.press(await findSurveyRow(siteLabel));
}

export function openSurveyMenu(siteLabel: string): Promise<void> {
  return pressButton(`Menu for ${siteLabel}`);
}

export async function startSurvey(formName = 'Test assessment'): Promise<void> {
  await pressButton('New');
  await pressButton(new RegExp(`^[^,]*${formName}`));
}

export function listSiteLabels(): string[] {
  return screen
    .queryAllByRole('button', { name: /^Menu for / })
    .map((button) => button.props.accessibilityLabel.replace('Menu for ', ''));
}
