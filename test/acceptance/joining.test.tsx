import { fireEventAsync, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { FakeServer } from '../fakeServer/fakeServer';
import { enterInviteCode, submitRegistration } from '../pages/accountPages';
import { pressButton } from '../pages/controls';
import { launchApp } from '../support/launchApp';
import { createPhone } from '../support/testContext';

async function launchFreshInstall(inviteOverrides = {}) {
  const fakeServer = new FakeServer();
  const projectId = fakeServer.addProject('Ridge fire');
  const invite = fakeServer.addInvite(projectId, { code: 'ABCD2345', ...inviteOverrides });
  const phone = createPhone(fakeServer);
  await launchApp(phone);
  return { fakeServer, invite, phone };
}

async function openScanner(permission = { granted: true, canAskAgain: true }) {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue(permission);
  await pressButton('Scan QR');
}

function scanPayload(data) {
  return fireEventAsync(screen.UNSAFE_getByType('CameraView'), 'barcodeScanned', {
    type: 'qr',
    data,
  });
}

describe('acceptance check 1: invite by code', () => {
  it('opens the empty survey list after registration', async () => {
    await launchFreshInstall();

    await enterInviteCode('ABCD2345');
    await submitRegistration();

    expect(await screen.findByText('No surveys yet. Tap New to start.')).toBeVisible();
  });

  it('increments the uses of the invite', async () => {
    const { invite } = await launchFreshInstall();

    await enterInviteCode('ABCD2345');
    await submitRegistration();
    await screen.findByRole('tab', { name: 'Surveys' });

    expect(invite.uses).toBe(1);
  });
});

describe('acceptance check 2: expired invite', () => {
  it('shows "expired" instead of Register', async () => {
    await launchFreshInstall({ expiresAt: '2020-01-01T00:00:00Z' });

    await enterInviteCode('ABCD2345');

    expect(await screen.findByRole('alert')).toHaveTextContent(/expired/);
    expect(screen.queryByText('Create your account')).toBeNull();
  });
});

describe('acceptance check 3: QR without camera permission', () => {
  it('shows a permission message', async () => {
    await launchFreshInstall();

    await openScanner({ granted: false, canAskAgain: false });

    expect(await screen.findByText('Camera permission is off')).toBeVisible();
  });

  it('offers manual code entry', async () => {
    await launchFreshInstall();
    await openScanner({ granted: false, canAskAgain: false });

    await pressButton('Enter invite code');

    expect(await screen.findByLabelText('Invite code')).toBeVisible();
  });
});

describe('invite code entry', () => {
  it('shows the project and role for a code in lower case with a hyphen', async () => {
    await launchFreshInstall();

    await enterInviteCode(' abcd-2345 ');

    expect(await screen.findByText('Ridge fire')).toBeVisible();
    expect(screen.getByText('You’re joining as: Surveyor')).toBeVisible();
  });

  it.each([
    [{ revoked: true }, /invalid/],
    [{ uses: 1, maxUses: 1 }, /used up/],
  ])('refuses an invite with %j', async (inviteOverrides, expectedMessage) => {
    await launchFreshInstall(inviteOverrides);

    await enterInviteCode('ABCD2345');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  });

  it('shows "No connection" offline', async () => {
    const { phone } = await launchFreshInstall();
    phone.network.setStatus('disconnected');

    await enterInviteCode('ABCD2345');

    expect(await screen.findByRole('alert')).toHaveTextContent(/No connection/);
  });
});

describe('QR scanning', () => {
  it('opens Register for an invite payload', async () => {
    await launchFreshInstall();
    await openScanner();

    await scanPayload('invite:ABCD2345');

    expect(await screen.findByText('Create your account')).toBeVisible();
  });

  it('explains any other payload', async () => {
    await launchFreshInstall();
    await openScanner();

    await scanPayload('https://example.org');

    expect(await screen.findByRole('alert')).toHaveTextContent(/isn’t a Banksia invite/);
  });

  it('checks a repeated payload once', async () => {
    const { fakeServer } = await launchFreshInstall({ revoked: true });
    await openScanner();
    await scanPayload('invite:ABCD2345');
    await screen.findByRole('alert');

    await scanPayload('invite:ABCD2345');

    expect(fakeServer.requestLog).toEqual(['GET /invites/ABCD2345/check']);
  });

  it('turns the torch on', async () => {
    await launchFreshInstall();
    await openScanner();

    await pressButton('Turn torch on');

    expect(screen.UNSAFE_getByType('CameraView')).toHaveProp('enableTorch', true);
  });
});

describe('Sign in', () => {
  it('says how to get a forgotten password reset', async () => {
    await launchFreshInstall();

    await pressButton('Sign in');

    expect(await screen.findByText(/Ask your coordinator to have it reset/)).toBeVisible();
  });
});

describe('registration', () => {
  it('refuses a password of 9 characters', async () => {
    await launchFreshInstall();
    await enterInviteCode('ABCD2345');

    await submitRegistration('123456789');

    expect(await screen.findByText('Use at least 10 characters')).toBeVisible();
  });
});
