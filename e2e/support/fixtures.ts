import { test as baseTest } from '@playwright/test';

import { type RealServer, startRealServer } from '../../test/support/realServer';
import { AppPage } from '../pages/appPage';

interface TestFixtures {
  /** The preview on a fresh install, at Welcome. */
  app: AppPage;
  /** Opens the preview as another phone. */
  openAnotherPhone: () => Promise<AppPage>;
}

export const test = baseTest.extend<TestFixtures, { server: RealServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startRealServer({ isSeeded: true });
      await provideFixture(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],

  app: async ({ page, server }, provideFixture) => {
    await provideFixture(await AppPage.openPreview(page, server.apiUrl));
  },

  openAnotherPhone: async ({ browser, server }, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(async () => AppPage.openPreview(await context.newPage(), server.apiUrl));
    await context.close();
  },
});

export { expect } from '@playwright/test';
