import { expect, test } from './support/fixtures';

test('a tap on the blank right edge of a row opens its survey', async ({ app }) => {
  await app.signInAs('surveyor');
  const row = app.getButton(/^14 Ridge Road,/);
  const { width } = await row.boundingBox();

  await row.click({ position: { x: width - 3, y: 14 } });

  await expect(app.getText('Site label')).toBeVisible();
});
