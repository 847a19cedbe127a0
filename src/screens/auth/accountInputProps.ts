import type { TextFieldProps } from '../../components/ui';
import { MIN_PASSWORD_LENGTH } from '../../core/limits';

/** Keeps the keyboard open while the return key moves to the next field. */
export const NEXT_FIELD_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
} satisfies Partial<TextFieldProps>;

export const EMAIL_PROPS = {
  ...NEXT_FIELD_PROPS,
  label: 'Email',
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'email',
  autoCorrect: false,
  textContentType: 'username',
} satisfies TextFieldProps;

export const NEW_PASSWORD_PROPS = {
  hint: `At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`,
  isPassword: true,
  autoComplete: 'new-password',
  passwordRules: `minlength: ${MIN_PASSWORD_LENGTH};`,
  enterKeyHint: 'done',
} satisfies Partial<TextFieldProps>;
