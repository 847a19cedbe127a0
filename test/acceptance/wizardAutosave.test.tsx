import { fireEvent, screen } from '@testing-library/react-native';

import { buildField } from '../factories/forms';
import { submitCredentials } from '../pages/accountPages';
import { fillField, pressButton } from '../pages/controls';
import { findSurveyRow, openSurvey } from '../pages/surveyListPage';
import { closeWizard, findStep, pressNext } from '../pages/wizardPage';
import { launchApp } from '../support/launchApp';
import { launchDraft } from '../support/launchDraft';
import { getSqlConnection } from '../support/testContext';

const SITE_LABEL = '14 Ridge Road';
const MULTI_PAGE_TEXT = 'a'.repeat(9000);

describe('autosave', () => {
  it('restores the step and its answers after the app is terminated', async () => {
    const { phone } = await launchDraft([buildField()], { stepIndex: 0 });
    await pressNext();
    await fillField('Notes', 'Chimney standing');

    await launchApp(phone);
    await openSurvey(SITE_LABEL);

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Chimney standing');
  });

  it('updates the list when the wizard closes', async () => {
    await launchDraft([buildField()], { stepIndex: 0 });

    await fillField('Site label', '9 Mill Lane');
    await closeWizard();

    expect(await findSurveyRow('9 Mill Lane')).toBeVisible();
  });

  it('keeps the edited time of a draft that is only viewed', async () => {
    const { phone, readStoredSurvey } = await launchDraft([buildField()], { stepIndex: 0 });
    await closeWizard();
    const { updatedAt } = await readStoredSurvey();
    phone.clock.advanceTime(10_000);

    await openSurvey(SITE_LABEL);
    await pressNext();
    await closeWizard();

    expect(await readStoredSurvey()).toMatchObject({ updatedAt, stepIndex: 1 });
  });

  it('keeps the last keystroke when the session expires mid-wizard', async () => {
    const { fakeServer, phone, user } = await launchDraft([buildField()]);
    fakeServer.expireSessions();
    fakeServer.interceptNextRequest(/./, (processRequest) => {
      fireEvent.changeText(screen.getByLabelText('Notes'), 'Roof gone');
      return processRequest();
    });

    phone.lifecycle.setForeground(true);
    await submitCredentials(user);
    await openSurvey(SITE_LABEL);

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue('Roof gone');
  });
});

describe('autosave on a full disk', () => {
  async function failAutosave() {
    const context = await launchDraft([buildField()]);
    const { sqlite } = getSqlConnection(context);
    // SQLite raises this limit to the current size of the database.
    sqlite.pragma('max_page_count = 1');
    await fillField('Notes', MULTI_PAGE_TEXT);
    await screen.findByText('Not saved');
    return { ...context, freeDiskSpace: () => sqlite.pragma('max_page_count = 100000') };
  }

  it('replaces "Saved" with the reason', async () => {
    await failAutosave();

    expect(screen.queryByText('Saved')).toBeNull();
    expect(screen.getByText(/storage is full/)).toBeVisible();
  });

  it('retries automatically until there is space', async () => {
    const { freeDiskSpace, readStoredSurvey } = await failAutosave();

    freeDiskSpace();
    await screen.findByText('Saved');
    await closeWizard();

    expect((await readStoredSurvey()).answers).toEqual({ notes: MULTI_PAGE_TEXT });
  });

  it('asks before leaving', async () => {
    await failAutosave();

    await closeWizard();
    await pressButton('Stay');

    expect(await findStep(2)).toBeVisible();
  });

  it('restores the unsaved text when the draft is reopened', async () => {
    await failAutosave();
    await closeWizard();
    await pressButton('Leave anyway');

    await openSurvey(SITE_LABEL);

    expect(await screen.findByLabelText('Notes')).toHaveDisplayValue(MULTI_PAGE_TEXT);
  });
});
