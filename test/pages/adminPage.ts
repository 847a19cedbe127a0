import { screen } from '@testing-library/react-native';

import { launchApp } from '../support/launchApp';
import type { TestContext } from '../support/testContext';
import { openTab, pressButton } from './controls';

export async function launchAdminHome({ phone }: TestContext): Promise<void> {
  await launchApp(phone);
  await openTab('Admin');
}

/** Launches the app, and presses the row of Admin home that is titled `title`. */
export async function launchAdminScreen(context: TestContext, title: string): Promise<void> {
  await launchAdminHome(context);
  await pressButton(new RegExp(title));
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}
