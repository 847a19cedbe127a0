import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import QRCode from 'react-native-qrcode-svg';

import { addReceivedSurvey } from '../factories/receivedSurveys';
import { findButton, launchAdminHome, launchAdminScreen } from '../pages/adminPage';
import { fillField, pressButton, pressControl } from '../pages/controls';
import { launchApp } from '../support/launchApp';
import { createTestContext } from '../support/testContext';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

/** The signed-in admin is "Test User 1", and `teammate` is "Test User 2". */
async function createTeam(teammateRole = 'surveyor') {
  const context = await createTestContext({ role: 'admin' });
  const { fakeServer, projectId } = context;
  const teammate = fakeServer.addUser(projectId, teammateRole);
  const invite = fakeServer.addInvite(projectId, { code: 'ACDE3467', uses: 2, maxUses: 5 });
  return { ...context, teammate, invite };
}

async function openInvite() {
  const context = await createTeam();
  await launchAdminScreen(context, 'Invites');
  await pressButton(/^ACDE 3467/);
  await screen.findByLabelText('Invite QR code');
  return context;
}

describe('Admin home', () => {
  it('has no tab for a surveyor', async () => {
    const { phone } = await createTestContext({ role: 'surveyor' });

    await launchApp(phone);

    expect(await screen.findByRole('tab', { name: 'Settings' })).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
  });

  it('counts all surveys and those received today', async () => {
    const context = await createTeam();
    addReceivedSurvey(context, { submittedAt: '2020-01-01T00:00:00Z' });
    addReceivedSurvey(context);

    await launchAdminHome(context);

    expect(await findButton('Surveys received: 2')).toBeVisible();
    expect(await findButton('Received today: 1')).toBeVisible();
  });

  it('shows the last update time after the connection is lost', async () => {
    const context = await createTeam();
    await launchAdminHome(context);
    await findButton('Surveys received: 0');

    await act(async () => context.phone.network.setStatus('disconnected'));

    expect(await screen.findByText(/^Last updated today/)).toBeVisible();
  });

  it('closes the admin screens when the server refuses the role', async () => {
    const context = await createTeam('admin');
    await launchAdminHome(context);
    await findButton(/Team/);
    context.user.roles.set(context.projectId, 'surveyor');

    await pressButton(/Team/);

    expect(await screen.findByText('No surveys yet. Tap New to start.')).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
  });
});

describe('Team', () => {
  it('lists a member with role, survey count and last submission', async () => {
    const context = await createTeam();
    addReceivedSurvey(context, { author: context.teammate });

    await launchAdminScreen(context, 'Team');

    expect(await findButton(/^Test User 2, Surveyor, 1 survey, Last sent today at/)).toBeVisible();
  });

  it('promotes a surveyor', async () => {
    await launchAdminScreen(await createTeam(), 'Team');

    await pressButton(/^Test User 2/);
    await pressButton(/Change to admin/);
    await pressButton('Make admin');

    expect(await screen.findByText('Test User 2 is now an admin.')).toBeOnTheScreen();
    expect(await findButton(/^Test User 2, Admin/)).toBeVisible();
  });

  it('removes a member and keeps the active invites', async () => {
    const context = await createTeam();
    await launchAdminScreen(context, 'Team');

    await pressButton(/^Test User 2/);
    await pressButton(/Remove from project/);
    await pressButton('Remove access');
    await screen.findByText('Test User 2 has been removed.');

    expect(context.teammate.roles.get(context.projectId)).toBeNull();
    expect(context.invite.revoked).toBe(false);
  });

  it('revokes the active invites with a removal on request', async () => {
    const context = await createTeam();
    await launchAdminScreen(context, 'Team');

    await pressButton(/^Test User 2/);
    await pressButton(/Remove from project/);
    await pressControl('switch', 'Revoke 1 active invite');
    await pressButton('Remove access');
    await screen.findByText('Test User 2 has been removed.');

    expect(context.invite.revoked).toBe(true);
  });

  it('offers the last admin neither demotion nor removal', async () => {
    await launchAdminScreen(await createTeam(), 'Team');

    await pressButton(/^Test User 1 \(you\)/);

    expect(await screen.findByText('You’re the only admin')).toBeVisible();
    expect(screen.queryByText(/Change to surveyor|Leave this project/)).toBeNull();
  });

  it('removes the Admin tab from an admin who demotes themselves', async () => {
    await launchAdminScreen(await createTeam('admin'), 'Team');

    await pressButton(/^Test User 1/);
    await pressButton(/Change to surveyor/);
    await pressButton('Make me a surveyor');

    expect(await screen.findByRole('tab', { name: 'Surveys' })).toBeVisible();
    expect(screen.queryByRole('tab', { name: 'Admin' })).toBeNull();
  });

  it('returns an admin who removes themselves to the survey list', async () => {
    await launchAdminScreen(await createTeam('admin'), 'Team');

    await pressButton(/^Test User 1/);
    await pressButton(/Leave this project/);
    await pressButton('Leave project');

    expect(await screen.findByText('You’re no longer in this project')).toBeVisible();
  });

  it('shows a refused change in its dialog', async () => {
    const context = await createTeam('admin');
    await launchAdminScreen(context, 'Team');
    await pressButton(/^Test User 1/);
    await pressButton(/Change to surveyor/);
    context.teammate.roles.set(context.projectId, null);

    await pressButton('Make me a surveyor');

    expect(await screen.findByRole('alert')).toHaveTextContent(/needs at least one admin/);
  });
});

describe('Invites', () => {
  it('lists each invite with its state and uses', async () => {
    const context = await createTeam();
    context.fakeServer.addInvite(context.projectId, { code: 'HJKM9999', revoked: true });

    await launchAdminScreen(context, 'Invites');

    expect(await findButton(/^ACDE 3467, Active, Surveyor · 2 of 5 used/)).toBeVisible();
    expect(await findButton(/^HJKM 9999, Revoked/)).toBeVisible();
  });

  it('creates an invite with the chosen role and maximum uses', async () => {
    await launchAdminScreen(await createTeam(), 'Invites');

    await pressButton('New invite');
    await fillField('Maximum uses', '3');
    await pressControl('radio', /Admin/);
    await pressButton('Create invite');

    expect(await screen.findByText('Admin invite')).toBeVisible();
    expect(screen.getByText('0 of 3')).toBeVisible();
  });

  it('defaults an admin invite to one use', async () => {
    await launchAdminScreen(await createTeam(), 'Invites');
    await pressButton('New invite');

    await pressControl('radio', /Admin/);

    expect(screen.getByLabelText('Maximum uses')).toHaveDisplayValue('1');
  });

  it('draws invite:<code> as a QR code on white', async () => {
    await openInvite();

    expect(screen.UNSAFE_getByType(QRCode).props).toMatchObject({
      value: 'invite:ACDE3467',
      backgroundColor: '#ffffff',
    });
  });

  it('copies the code', async () => {
    await openInvite();

    await pressButton('Copy code');

    expect(setStringAsync).toHaveBeenCalledWith('ACDE3467');
  });

  it('shares the code in a message', async () => {
    const { phone } = await openInvite();

    await pressButton('Share code');

    expect(phone.sharing.sharedTexts).toEqual([expect.stringContaining('ACDE 3467')]);
  });

  it('replaces the QR code of a revoked invite', async () => {
    await openInvite();

    await pressButton('Revoke');
    await pressButton('Revoke invite');

    expect(await screen.findByText('Revoked')).toBeVisible();
    expect(screen.queryByLabelText('Invite QR code')).toBeNull();
  });
});
