import { readFile } from 'node:fs/promises';

import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import type { AppPage } from './appPage';

// The server renders each report in a new process.
const DOWNLOAD_TIMEOUT_MS = 90_000;

/** The Admin tab and the screens that it leads to. */
export class AdminPage {
  constructor(private readonly app: AppPage) {}

  /** Starts on any tab, and presses the row of Admin home that is titled `title`. */
  async openScreen(title: string): Promise<void> {
    await this.app.openTab('Admin');
    await this.app.pressButton(new RegExp(`^${title}`));
  }

  /** Opens a survey, member or invite from its list. */
  openCard(title: string): Promise<void> {
    return this.app.pressButton(new RegExp(`^${escapeRegExp(title)},`));
  }

  goBack(): Promise<void> {
    return this.app.pressButton('Go back');
  }

  chooseOption(name: string): Promise<void> {
    return this.app.page.getByRole('radio', { name }).click();
  }

  /** Starts on any tab, ends on Admin home, and returns the code as it is displayed. */
  async createInvite(role: 'Surveyor' | 'Admin'): Promise<string> {
    await this.openScreen('Invites');
    await this.app.pressButton('New invite');
    await this.chooseOption(role);
    await this.app.pressButton('Create invite');
    const code = await this.app.getText(/^[A-Z\d]{4} [A-Z\d]{4}$/).innerText();
    await this.goBack();
    await this.goBack();
    return code;
  }

  /** Rejects the open survey. */
  async rejectSurvey(reason: string): Promise<void> {
    await this.app.pressButton('Reject');
    await this.app.fillField('Reason', reason);
    await this.app.pressButton('Reject survey');
    await this.app.getText('Waiting for changes').waitFor();
  }

  /** Presses a button that opens the share sheet, which the preview replaces with a download. */
  async readSharedFile(buttonName: string | RegExp): Promise<{ name: string; content: Buffer }> {
    const pendingDownload = this.app.page.waitForEvent('download', {
      timeout: DOWNLOAD_TIMEOUT_MS,
    });
    await this.app.pressButton(buttonName);
    const download = await pendingDownload;
    return { name: download.suggestedFilename(), content: await readFile(await download.path()) };
  }
}
