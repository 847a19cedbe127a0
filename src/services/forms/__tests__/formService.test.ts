import { createTestContext } from '../../../../test/support/testContext';

it('unpublishes a form without reverting a newer version', async () => {
  const { fakeServer, form, services } = await createTestContext({ role: 'admin' });
  fakeServer.publishForm({ ...form, name: 'Theirs' });

  const savedForm = await services.formService.setPublished(form, false);

  expect(savedForm).toMatchObject({ name: 'Theirs', version: 3, published: false });
});

it('keeps a saved version when an older pull arrives after it', async () => {
  const { fakeServer, form, projectId, services } = await createTestContext({ role: 'admin' });
  fakeServer.interceptNextRequest(/^GET .*forms$/, async (processRequest) => {
    const staleResponse = await processRequest();
    await services.formService.setPublished(form, false);
    return staleResponse;
  });

  await services.formService.pullForms(projectId);

  expect(await services.formService.listForms(projectId)).toMatchObject([{ version: 2 }]);
});
