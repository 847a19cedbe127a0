import { inviteCodes } from '../dev/accounts.json';
import { test } from './support/screenFixtures';

test('joining with a code', async ({ app, captureScreen }) => {
  await captureScreen('account-welcome');
  await app.pressButton('Enter invite code');
  await captureScreen('account-invite-code');
  await app.fillField('Invite code', inviteCodes.expired);
  await app.pressButton('Continue');
  await app.getText(/has expired/).waitFor();
  await captureScreen('account-invite-code-expired');
  await app.fillField('Invite code', inviteCodes.valid);
  await app.pressButton('Continue');
  await app.getText('Create your account').waitFor();
  await captureScreen('account-register');
  await app.pressButton('Create account');
  await captureScreen('account-register-invalid');
});

test('scanning a QR code', async ({ app, context, captureScreen }) => {
  await app.pressButton('Scan QR');
  await app.getText('Camera permission is off').waitFor();
  await captureScreen('account-scan-denied');
  await context.grantPermissions(['camera']);
  await app.pressButton('Allow camera');
  await captureScreen('account-scan');
  await app.fillField('QR payload', 'https://example.org');
  await app.page.keyboard.press('Enter');
  await captureScreen('account-scan-other-code');
});

test('signing in', async ({ app, captureScreen }) => {
  await app.pressButton('Sign in');
  await captureScreen('account-sign-in');
  await app.fillField('Email', 'nobody@example.org');
  await app.fillField('Password', 'not the password');
  await app.pressButton('Sign in');
  await app.getText(/don’t match/).waitFor();
  await captureScreen('account-sign-in-refused');
});
