import { WizardPage } from './pages/wizardPage';
import { expect, test } from './support/fixtures';

test('Next scrolls to the first invalid field', async ({ app, page }) => {
  const wizard = new WizardPage(app);
  await page.setViewportSize({ width: 320, height: 568 });
  await app.signInAs('surveyor');
  await wizard.startSurvey();
  await wizard.completeSiteStep('42 Gully Road');
  await wizard.chooseOption('Safe to enter', 'Yes');
  await wizard.pressNext();
  await wizard.chooseOption('Damage to the main building', 'Minor');
  await expect(page.getByRole('textbox', { name: 'Outbuildings destroyed' })).not.toBeInViewport();

  await wizard.pressNext();

  await expect(app.getText('Enter a number to continue')).toBeInViewport();
});
