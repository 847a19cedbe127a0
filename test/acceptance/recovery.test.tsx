import { screen } from '@testing-library/react-native';

import { createTestDraft } from '../factories/surveys';
import { pressButton } from '../pages/controls';
import { findSurveyRow } from '../pages/surveyListPage';
import { launchApp } from '../support/launchApp';
import { createTestContext, getSqlConnection } from '../support/testContext';

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(console, 'error').mockImplementation();
});

it('opens the surveys on retry after the database failed to open', async () => {
  const context = await createTestContext();
  await createTestDraft(context, { siteLabel: 'Draft site' });
  jest
    .spyOn(getSqlConnection(context), 'executeQuery')
    .mockRejectedValueOnce(new Error('disk I/O error'));
  await launchApp(context.phone);
  await screen.findByText('Your surveys didn’t open');

  await pressButton('Try again');

  expect(await findSurveyRow('Draft site')).toBeVisible();
});

it('returns to the surveys after a render error', async () => {
  const context = await createTestContext();
  await createTestDraft(context, { siteLabel: 'Draft site' });
  const { sqlite } = getSqlConnection(context);
  sqlite.exec("UPDATE surveys SET updated_at = 'not a timestamp'");
  await launchApp(context.phone);
  await screen.findByText('Something went wrong');
  sqlite.exec('UPDATE surveys SET updated_at = created_at');

  await pressButton('Back to Banksia');

  expect(await findSurveyRow('Draft site')).toBeVisible();
});
