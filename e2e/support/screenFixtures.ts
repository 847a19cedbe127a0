import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { test as baseTest } from './fixtures';

// Sheets and dialogs animate in JavaScript, which a screenshot cannot fast-forward.
const ANIMATION_DURATION_MS = 600;
const MIN_NOTCHED_PHONE_WIDTH = 375;

// react-native-web prints these about library code that is correct on a phone.
const PREVIEW_ONLY_WARNING =
  /useNativeDriver|could not find scrollable ref|pointerEvents is deprecated|"shadow\*" style props/;

const ACCESSIBILITY_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
];

async function emulateSafeAreas(page: Page): Promise<void> {
  const hasNotch = page.viewportSize().width >= MIN_NOTCHED_PHONE_WIDTH;
  const insets = hasNotch ? { top: 47, bottom: 20 } : { top: 20, bottom: 0 };
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const axe = new AxeBuilder({ page }).setLegacyMode().withRules(ACCESSIBILITY_RULES);
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/** Fails on a console warning, an unlabelled control or low contrast. */
export const test = baseTest.extend<{ captureScreen: (name: string) => Promise<void> }>({
  page: async ({ page }, provideFixture) => {
    const warnings: string[] = [];
    page.on('pageerror', (error) => warnings.push(error.message));
    page.on('console', (message) => {
      // The browser's own messages, such as a request that failed offline, have no arguments.
      if (['warning', 'error'].includes(message.type()) && message.args().length > 0) {
        warnings.push(message.text());
      }
    });
    await emulateSafeAreas(page);
    await provideFixture(page);
    expect(warnings.filter((warning) => !PREVIEW_ONLY_WARNING.test(warning))).toEqual([]);
  },

  captureScreen: async ({ page }, provideFixture, { project }) => {
    await provideFixture(async (name) => {
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path: `build/${project.name.replace('-', '/')}/${name}.png` });
      expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
    });
  },
});
