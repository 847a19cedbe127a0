import { randomUUID } from 'node:crypto';

import { fillField, pressButton } from './controls';

export async function enterInviteCode(code: string): Promise<void> {
  await pressButton('Enter invite code');
  await fillField('Invite code', code);
  await pressButton('Continue');
}

export async function submitRegistration(password: string = randomUUID()): Promise<void> {
  await fillField('Name', 'New Surveyor');
  await fillField('Email', 'new@example.org');
  await fillField('Password', password);
  await pressButton('Create account');
}

export async function submitCredentials(user: { email: string; password: string }): Promise<void> {
  await fillField('Email', user.email);
  await fillField('Password', user.password);
  await pressButton('Sign in');
}
