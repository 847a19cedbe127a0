import { FormBuilderPage } from './pages/formBuilderPage';
import { expect, test } from './support/fixtures';

test('a retry after a lost response publishes a template once', async ({ app, page, server }) => {
  await app.registerWithInvite(await server.createProject('Stony Range fire'));
  await new FormBuilderPage(app).openFormList();
  await app.pressButton('New form');
  await app.pressButton(/^Rural property losses/);
  await page.route(/\/forms$/, async (route) => {
    const response = await route.fetch();
    await (response.status() === 201 ? route.abort() : route.fulfill({ response }));
  });
  await app.pressButton('Publish');
  await app.getText(/^No connection/).waitFor();

  await app.pressButton('Publish');

  await app.getText(/^Version 1 is published/).waitFor();
  await expect(app.getButton(/^Rural property losses,/)).toHaveCount(1);
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
