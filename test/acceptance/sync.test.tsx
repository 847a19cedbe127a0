import { act, screen } from '@testing-library/react-native';

import { AttachmentThumbnail } from '../../src/components/attachments/AttachmentThumbnail';
import { AppText } from '../../src/components/ui/AppText';
import { createTestDraft, submitTestSurvey } from '../factories/surveys';
import { fillField, openTab, pressButton } from '../pages/controls';
import { findSurveyRow } from '../pages/surveyListPage';
import { launchApp } from '../support/launchApp';
import { createTestContext } from '../support/testContext';
import { ATTACHMENT_UPLOAD, holdNextRequest, SURVEY_PULL, SURVEY_PUT } from '../sync/faults';
import { syncTestSurvey } from '../sync/syncSteps';

// These wrap the real components, to count their renders.
jest.mock('../../src/components/ui/AppText', () => ({
  AppText: jest.fn(jest.requireActual('../../src/components/ui/AppText').AppText),
}));
jest.mock('../../src/components/attachments/AttachmentThumbnail', () => {
  const actual = jest.requireActual('../../src/components/attachments/AttachmentThumbnail');
  return {
    ...actual,
    AttachmentThumbnail: jest.fn((props) => <actual.AttachmentThumbnail {...props} />),
  };
});

async function openSyncTab({ phone }) {
  await launchApp(phone);
  await openTab('Sync');
}

function createRefusedSurvey(context, siteLabel) {
  context.fakeServer.failNextRequest({ status: 422, route: SURVEY_PUT });
  return syncTestSurvey(context, { siteLabel });
}

describe('acceptance check 10: session expiry pre-fill', () => {
  async function reopenWithExpiredSession() {
    const context = await createTestContext();
    await createTestDraft(context, { siteLabel: '2 Mill Lane' });
    context.fakeServer.expireSessions();
    await launchApp(context.phone);
    return context;
  }

  it('opens Sign in with the email pre-filled', async () => {
    const { user } = await reopenWithExpiredSession();

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue(user.email);
  });

  it('still has the unsynced draft after sign-in', async () => {
    const { user } = await reopenWithExpiredSession();

    await fillField('Password', user.password);
    await pressButton('Sign in');

    expect(await findSurveyRow('2 Mill Lane')).toHaveAccessibleName(/Draft/);
  });
});

describe('the Sync screen', () => {
  it('shows the last sync time', async () => {
    await openSyncTab(await createTestContext());

    expect(await screen.findByText(/^Last synced today at/)).toBeVisible();
  });

  it('says that drafts are not on the server', async () => {
    const context = await createTestContext();
    await createTestDraft(context);

    await openSyncTab(context);

    expect(await screen.findByText('1 draft is only on this phone')).toBeVisible();
  });

  it('lists a survey that is waiting offline', async () => {
    const context = await createTestContext();
    context.phone.network.setStatus('disconnected');
    await submitTestSurvey(context, { photoCount: 2 });

    await openSyncTab(context);

    expect(await screen.findByText('Photo 2')).toBeVisible();
    expect(screen.getByText('Waiting to send · 2 photos')).toBeVisible();
  });

  it('says when a failed upload is tried again', async () => {
    const context = await createTestContext();
    await submitTestSurvey(context, { photoCount: 2 });
    context.fakeServer.failNextRequest({ status: 503, route: ATTACHMENT_UPLOAD });

    await openSyncTab(context);

    await screen.findByText('Uploaded');
    expect(await screen.findByText(/^Trying again at/)).toBeVisible();
  });

  it('recovers from a failed pull with Sync now', async () => {
    const context = await createTestContext();
    context.fakeServer.failNextRequest({ status: 503, route: SURVEY_PULL });
    await openSyncTab(context);
    await screen.findByText('Couldn’t get updates');

    await pressButton('Sync now');

    expect(await screen.findByText('All synced')).toBeVisible();
  });

  it('uploads a failed survey on Retry', async () => {
    const context = await createTestContext();
    await createRefusedSurvey(context, '3 Quarry Track');
    await openSyncTab(context);

    await pressButton('Retry 3 Quarry Track');

    expect(await screen.findByText('All synced')).toBeVisible();
  });

  it('uploads every failed survey on Retry all', async () => {
    const context = await createTestContext();
    await createRefusedSurvey(context, '3 Quarry Track');
    await createRefusedSurvey(context, '5 Quarry Track');
    await openSyncTab(context);

    await pressButton('Retry all');

    expect(await screen.findByText('All synced')).toBeVisible();
  });

  describe('when a queued photo has disappeared', () => {
    beforeEach(async () => {
      const context = await createTestContext();
      await submitTestSurvey(context, { siteLabel: '3 Quarry Track', photoCount: 1 });
      context.phone.fileSystem.files.clear();
      await openSyncTab(context);
    });

    it('tells the surveyor', async () => {
      expect(await screen.findByText(/photos or files is missing from this phone/)).toBeVisible();
    });

    it('reopens the survey for another Submit', async () => {
      await pressButton('Reopen 3 Quarry Track');

      expect(await screen.findByRole('button', { name: 'Submit' })).toBeVisible();
    });
  });

  describe('on an upload progress event', () => {
    let upload;

    beforeEach(async () => {
      const context = await createTestContext();
      await submitTestSurvey(context, { photoCount: 2 });
      const uploadFile = jest.spyOn(context.phone.network, 'uploadFile');
      upload = holdNextRequest(context.fakeServer, ATTACHMENT_UPLOAD);
      await openSyncTab(context);
      await screen.findByText('Uploaded');
      await screen.findByText('Answers received · 1 photo to go');
      AppText.mockClear();
      AttachmentThumbnail.mockClear();

      act(() => uploadFile.mock.calls[0][0].onProgress(75, 100));
    });

    afterEach(async () => {
      upload.releaseRequest();
      await screen.findByText('All synced');
    });

    it('moves the bars of that photo and of the total', () => {
      expect(screen.getByRole('progressbar', { name: 'Photo 1' })).toHaveAccessibilityValue({
        now: 75,
      });
      expect(screen.getByRole('progressbar', { name: 'All uploads' })).toHaveAccessibilityValue({
        now: 88,
      });
    });

    it('re-renders no thumbnail and no text but that photo’s', () => {
      expect(AppText.mock.calls.map(([props]) => props.children)).toEqual(['Photo 1', '75%']);
      expect(AttachmentThumbnail).not.toHaveBeenCalled();
    });
  });
});
