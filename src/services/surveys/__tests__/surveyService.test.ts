import { buildField, buildPhotoField, buildStep } from '../../../../test/factories/forms';
import { createTestDraft, submitTestSurvey } from '../../../../test/factories/surveys';
import { createTestContext, getSqlConnection } from '../../../../test/support/testContext';

async function createDraftContext(steps?, draftOptions?) {
  const context = await createTestContext(steps && { steps });
  const draft = await createTestDraft(context, draftOptions);
  return { ...context, ...context.services, draft };
}

describe('editing', () => {
  it('advances the edited time', async () => {
    const { surveyService, draft, phone } = await createDraftContext();
    phone.clock.advanceTime(60_000);

    surveyService.startEditing(draft).setAnswer('notes', 'Roof gone');
    await surveyService.finishEditing(draft.id);

    const { updatedAt } = await surveyService.getSurvey(draft.id);
    expect(Date.parse(updatedAt)).toBeGreaterThanOrEqual(Date.parse(draft.updatedAt) + 60_000);
  });

  it('notifies the listeners once, when it ends', async () => {
    const { surveyService, draft, changes } = await createDraftContext();
    const listener = jest.fn();
    changes.addListener(listener);

    surveyService.startEditing(draft).setSiteLabel('9 Mill Lane');
    await surveyService.finishEditing(draft.id);

    expect(listener.mock.calls).toEqual([[['surveys']]]);
  });

  it('is refused after Submit', async () => {
    const { surveyService, draft } = await createDraftContext();
    await surveyService.submitSurvey(draft.id);

    await expect(surveyService.saveDraft(draft.id, draft)).rejects.toMatchObject({
      code: 'survey_locked',
    });
  });
});

describe('submitSurvey', () => {
  it('locks and queues a valid draft', async () => {
    const { surveyService, syncService, draft } = await createDraftContext();

    await surveyService.submitSurvey(draft.id);

    expect(await surveyService.getSurvey(draft.id)).toMatchObject({ status: 'submitted' });
    expect(await syncService.listQueuedSurveys()).toMatchObject([{ id: draft.id }]);
  });

  it('keeps the submission id when it is repeated', async () => {
    const context = await createTestContext();
    const { id, submissionId } = await submitTestSurvey(context);

    await context.services.surveyService.submitSurvey(id);

    expect(await context.services.surveyService.getSurvey(id)).toMatchObject({ submissionId });
  });

  it.each([
    ['a missing answer', buildField({ required: true }), {}],
    ['too few photos', buildPhotoField({ minCount: 2 }), { photoCount: 1 }],
    ['a blank site label', buildField(), { siteLabel: ' ' }],
    ['an unconfirmed accuracy', buildField(), { location: { lat: -35, lon: 150, accuracyM: 80 } }],
  ])('refuses a draft with %s', async (_description, field, draftOptions) => {
    const { surveyService, draft } = await createDraftContext([buildStep([field])], draftOptions);

    await expect(surveyService.submitSurvey(draft.id)).rejects.toMatchObject({
      code: 'invalid_answer',
    });
  });

  it('leaves the survey a draft when it cannot be queued', async () => {
    const context = await createDraftContext();
    const { surveyService, draft } = context;
    getSqlConnection(context).sqlite.exec(
      "CREATE TRIGGER fail_insert BEFORE INSERT ON outbox_items BEGIN SELECT RAISE(ABORT, 'injected'); END",
    );

    await Promise.allSettled([surveyService.submitSurvey(draft.id)]);

    expect(await surveyService.getSurvey(draft.id)).toMatchObject({ status: 'draft' });
  });
});

describe('openSurvey', () => {
  it('returns the form version that a draft was started on', async () => {
    const { surveyService, syncService, fakeServer, form, draft } = await createDraftContext();
    fakeServer.publishForm({ ...form, name: 'Renamed' });
    await syncService.runSync();

    const opened = await surveyService.openSurvey(draft.id);

    expect(opened.form).toMatchObject({ version: 1, name: form.name });
  });

  it('turns a rejected survey into a draft at Review that keeps the reason', async () => {
    const { surveyService, syncService, fakeServer, draft } = await createDraftContext();
    await surveyService.submitSurvey(draft.id);
    await syncService.runSync();
    fakeServer.rejectSurvey(draft.id, 'Wrong house');
    await syncService.runSync();

    const { survey } = await surveyService.openSurvey(draft.id);

    expect(survey).toMatchObject({
      status: 'draft',
      stepIndex: 2,
      rejection: { reason: 'Wrong house' },
    });
  });
});

it('does not reopen a survey that is waiting to upload', async () => {
  const { surveyService, draft } = await createDraftContext();
  await surveyService.submitSurvey(draft.id);

  await surveyService.reopenSurvey(draft.id);

  expect(await surveyService.getSurvey(draft.id)).toMatchObject({ status: 'submitted' });
});

describe('deleteDraft', () => {
  it('deletes the files of the draft', async () => {
    const { surveyService, draft, phone } = await createDraftContext(undefined, { photoCount: 2 });

    await surveyService.deleteDraft(draft.id);

    expect(phone.fileSystem.files.size).toBe(0);
  });

  it('refuses a draft that was reopened after a submission', async () => {
    const { surveyService, syncService, fakeServer, draft } = await createDraftContext();
    await surveyService.submitSurvey(draft.id);
    fakeServer.failNextRequest({ status: 422, route: /^PUT/ });
    await syncService.runSync();
    await surveyService.reopenSurvey(draft.id);

    await expect(surveyService.deleteDraft(draft.id)).rejects.toMatchObject({
      code: 'survey_locked',
    });
  });
});
