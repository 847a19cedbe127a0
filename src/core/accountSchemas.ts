import { z } from 'zod/v3';

import { INVITE_CODE_LENGTH, normalizeInviteCode } from './inviteCode';
import {
  MAX_EMAIL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from './limits';

const email = z
  .string()
  .trim()
  .min(1, 'Enter your email')
  .max(MAX_EMAIL_LENGTH, 'That email is too long')
  .regex(/^[^@\s]+@[^@\s]+\.[^@\s]+$/, 'Enter an email like name@example.org');

const newPassword = z
  .string()
  .max(MAX_PASSWORD_LENGTH, 'That password is too long')
  .refine(
    (password) => Array.from(password).length >= MIN_PASSWORD_LENGTH,
    `Use at least ${MIN_PASSWORD_LENGTH} characters`,
  );

export const inviteCodeSchema = z.object({
  code: z
    .string()
    .transform(normalizeInviteCode)
    .refine(
      (code) => code.length === INVITE_CODE_LENGTH,
      `A code has ${INVITE_CODE_LENGTH} letters and numbers`,
    ),
});

export const registrationSchema = z.object({
  name: z.string().trim().min(1, 'Enter your name').max(MAX_NAME_LENGTH, 'That name is too long'),
  email,
  password: newPassword,
});

export const credentialsSchema = z.object({
  email,
  password: z.string().min(1, 'Enter your password'),
});

export const passwordChangeSchema = z.object({
  currentPassword: z.string().min(1, 'Enter your current password'),
  newPassword,
});
