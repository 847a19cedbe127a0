import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';

import { createTestDraft } from '../factories/surveys';
import { enterInviteCode, submitCredentials } from '../pages/accountPages';
import { fillField, openTab, pressButton, pressControl } from '../pages/controls';
import { findSurveyRow } from '../pages/surveyListPage';
import { launchApp } from '../support/launchApp';
import { createTestContext } from '../support/testContext';

async function openSettings(context) {
  await launchApp(context.phone);
  await openTab('Settings');
}

async function submitPasswordChange(currentPassword, newPassword) {
  await pressButton('Change password');
  await fillField('Current password', currentPassword);
  await fillField('New password', newPassword);
  await pressButton('Save password');
}

it('shows the app version', async () => {
  Constants.expoConfig.version = '2.3.4';

  await openSettings(await createTestContext());

  expect(await screen.findByText('Banksia 2.3.4')).toBeVisible();
});

describe('sign-out', () => {
  it('asks for confirmation while a survey is unsynced', async () => {
    const context = await createTestContext();
    await createTestDraft(context);
    await openSettings(context);

    await pressButton('Sign out');

    expect(await screen.findByText('1 survey hasn’t synced')).toBeOnTheScreen();
  });

  it('keeps unsynced surveys for the next sign-in', async () => {
    const context = await createTestContext();
    await createTestDraft(context, { siteLabel: 'Draft site' });
    await openSettings(context);

    await pressButton('Sign out');
    await pressButton('Sign out anyway');
    await pressButton('Sign in');
    await submitCredentials(context.user);

    expect(await findSurveyRow('Draft site')).toBeVisible();
  });
});

describe('password change', () => {
  it('stores the new password', async () => {
    const context = await createTestContext();
    await openSettings(context);

    await submitPasswordChange(context.user.password, 'a new password');
    await screen.findByText('Your password has been changed.');

    expect(context.user.password).toBe('a new password');
  });

  it('reports a wrong current password', async () => {
    await openSettings(await createTestContext());

    await submitPasswordChange('not the password', 'a new password');

    expect(await screen.findByText('That isn’t your current password.')).toBeVisible();
  });
});

describe('projects', () => {
  it('joins another project with an invite', async () => {
    const context = await createTestContext();
    const { code } = context.fakeServer.addInvite(context.fakeServer.addProject('Second fire'));
    await openSettings(context);

    await pressButton('Switch or join a project');
    await enterInviteCode(code);
    await pressButton('Join project');
    await screen.findByRole('heading', { name: 'Surveys' });

    expect(screen.getByText('Second fire')).toBeVisible();
  });

  it('switches project offline', async () => {
    const context = await createTestContext();
    await createTestDraft(context, { siteLabel: 'First project site' });
    const { code } = context.fakeServer.addInvite(context.fakeServer.addProject('Second fire'));
    await context.services.projectService.joinProject(code);
    context.phone.network.setStatus('disconnected');
    await openSettings(context);

    await pressButton('Switch or join a project');
    await pressControl('radio', 'Test fire');
    await openTab('Surveys');

    expect(await findSurveyRow('First project site')).toBeVisible();
  });
});
