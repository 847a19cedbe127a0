import type { Locator } from '@playwright/test';
import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';

import type { AppPage } from './appPage';

export class WizardPage {
  constructor(private readonly app: AppPage) {}

  getSurveyRow(siteLabel: string): Locator {
    return this.app.getButton(new RegExp(`^${escapeRegExp(siteLabel)},`));
  }

  /** Starts on the Surveys tab, and ends on the Site step. */
  async startSurvey(formName = 'Rapid damage assessment'): Promise<void> {
    await this.app.pressButton('New');
    await this.app.page.getByRole('dialog').getByRole('button', { name: formName }).click();
  }

  /** A rejected survey opens as a draft, at Review. */
  openSurvey(siteLabel: string): Promise<void> {
    return this.getSurveyRow(siteLabel).click();
  }

  /** Enters the label of a new draft, waits for its automatic location, and moves to step 2. */
  async completeSiteStep(siteLabel: string): Promise<void> {
    await this.app.fillField('Site label', siteLabel);
    await this.app.getText(/^Recorded to/).waitFor();
    await this.pressNext();
  }

  chooseOption(fieldLabel: string, option: string): Promise<void> {
    const options = this.app.page.getByLabel(fieldLabel, { exact: true });
    return options.getByText(option, { exact: true }).click();
  }

  pressNext(): Promise<void> {
    return this.app.pressButton('Next');
  }

  /** Starts a Rapid damage assessment, and ends on its Photos step. Notes and Review follow. */
  async fillRapidAssessment(siteLabel: string): Promise<void> {
    await this.startSurvey();
    await this.answerRapidAssessment(siteLabel);
  }

  /** Starts on the Site step of a new Rapid damage assessment, and ends on its Photos step. */
  async answerRapidAssessment(siteLabel: string): Promise<void> {
    await this.completeSiteStep(siteLabel);
    await this.chooseOption('Safe to enter', 'No');
    await this.chooseOption('Hazards seen', 'Asbestos');
    await this.pressNext();
    await this.chooseOption('Damage to the main building', 'Destroyed');
    await this.app.fillField('Outbuildings destroyed', '1');
    await this.pressNext();
  }

  editStep(stepTitle: string): Promise<void> {
    return this.app.pressButton(`Edit ${stepTitle}`);
  }

  returnToReview(): Promise<void> {
    return this.app.pressButton('Return to Review');
  }

  /** Submits from Review, and closes the wizard. */
  async submitSurvey(): Promise<void> {
    await this.app.pressButton('Submit');
    await this.app.pressButton('Done');
  }

  closeWizard(): Promise<void> {
    return this.app.pressButton('Close');
  }
}
