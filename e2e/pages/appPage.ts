import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { accounts } from '../../dev/accounts.json';

const LAUNCH_TIMEOUT_MS = 120_000;

/** The controls and account flows that every browser test uses. */
export class AppPage {
  constructor(readonly page: Page) {}

  static async openPreview(page: Page, apiUrl: string): Promise<AppPage> {
    await page.addInitScript((url) => localStorage.setItem('apiUrl', url), apiUrl);
    // A development build of the preview would otherwise reload when a source file changes.
    await page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await page.goto('/');
    await page.getByText('Join your project').waitFor({ timeout: LAUNCH_TIMEOUT_MS });
    return new AppPage(page);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the screens that are mounted under the current one. */
  getText(text: string | RegExp): Locator {
    return this.page
      .getByText(text, { exact: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .filter({ visible: true });
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  fillField(label: string, text: string): Promise<void> {
    return this.page.getByRole('textbox', { name: label, exact: true }).fill(text);
  }

  openTab(name: string): Promise<void> {
    return this.page.getByRole('tab', { name }).click();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
    // netinfo listens for this event, which some Chromium builds omit under emulation.
    await this.page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
  }

  async enterInviteCode(inviteCode: string): Promise<void> {
    await this.pressButton('Enter invite code');
    await this.fillField('Invite code', inviteCode);
    await this.pressButton('Continue');
  }

  /** Registers from Welcome, and returns the new credentials. */
  async registerWithInvite(inviteCode: string, name = 'New Member') {
    const credentials = {
      email: `${randomUUID().slice(0, 8)}@example.org`,
      password: randomUUID(),
    };
    await this.enterInviteCode(inviteCode);
    await this.fillField('Name', name);
    await this.submitCredentials(credentials, 'Create account');
    return credentials;
  }

  async signIn(credentials: { email: string; password: string }): Promise<void> {
    await this.pressButton('Sign in');
    await this.submitCredentials(credentials, 'Sign in');
  }

  /** Signs in as the seed's first account with `role`. */
  signInAs(role: 'admin' | 'surveyor'): Promise<void> {
    return this.signIn(accounts.find((account) => account.role === role));
  }

  private async submitCredentials({ email, password }, buttonName: string): Promise<void> {
    await this.fillField('Email', email);
    await this.fillField('Password', password);
    const firstPull = this.page.waitForResponse(/\/surveys\?/);
    await this.pressButton(buttonName);
    await (await firstPull).finished();
  }
}
