import { ATTACHMENT_ERROR_MESSAGES } from './attachments/errorMessages';
import { type AppErrorCode, getErrorCode } from './errors';
import { LAYER_ERROR_MESSAGES } from './layers/errorMessages';

const SERVER_FAULT_MESSAGE = 'The server is having trouble. Try again in a few minutes.';

const ERROR_MESSAGES: Record<AppErrorCode, string> = {
  ...ATTACHMENT_ERROR_MESSAGES,
  ...LAYER_ERROR_MESSAGES,

  no_connection: 'No connection. Check your signal and try again.',
  timeout: 'The server took too long to answer. Check your signal and try again.',
  body_timeout: 'The upload stalled. Check your signal and try again.',
  invalid_response: 'This network didn’t reach the server. If it’s Wi-Fi, you may need to log in.',
  cancelled: 'That was cancelled.',
  storage_full: 'This phone’s storage is full. Free up some space and try again.',
  database_too_new: 'Your surveys were saved by a newer version of Banksia. Update the app.',
  unknown: 'Something went wrong. Try again.',

  location_permission_denied: 'Banksia isn’t allowed to use your location.',
  location_services_off: 'Location is turned off on this phone.',
  location_timeout: 'No GPS signal yet. Move into the open and try again.',

  database_unavailable: SERVER_FAULT_MESSAGE,
  storage_unavailable: SERVER_FAULT_MESSAGE,
  internal_error: SERVER_FAULT_MESSAGE,
  invalid_request: 'The server didn’t accept that. Check what you entered and try again.',
  method_not_allowed: 'The server doesn’t support that. Check for an app update.',
  not_found: 'That is no longer available.',
  payload_too_large: 'That is too big for the server to accept.',
  https_required: 'The connection to the server isn’t secure. Tell your coordinator.',

  unauthenticated: 'Your session has ended. Sign in again.',
  invalid_credentials: 'That email and password don’t match. Check them and try again.',
  wrong_password: 'That isn’t your current password.',
  email_taken: 'That email already has an account. Sign in, then join this project from Settings.',
  too_many_attempts: 'Too many tries. Wait a few minutes, then try again.',

  invite_invalid: 'That code is invalid. Check it and try again.',
  invite_expired: 'That code has expired. Ask your coordinator for a new one.',
  invite_used_up: 'That code is used up. Ask your coordinator for a new one.',
  invite_predates_removal: 'That code no longer works for you. Ask your coordinator for a new one.',

  membership_removed: 'You’re no longer in this project. Ask your coordinator for a new invite.',
  access_denied: 'You don’t have access to that. Check with your coordinator.',
  admin_required: 'Only a project admin can do that.',
  last_admin: 'A project needs at least one admin. Make someone else an admin first.',

  invalid_form: 'This form can’t be completed as it is. Check its steps and fields.',
  unknown_layer: 'One of the linked layers has been deleted. Check the layers and try again.',
  form_version_conflict: 'Another admin changed this form while you were editing it.',
  unknown_form_version: 'The server doesn’t have this survey’s form. Tell your coordinator.',

  survey_locked: 'This survey has been submitted, so it can’t be changed.',
  not_author: 'Only the person who started this survey can change it.',
  invalid_answer: 'One of the answers needs fixing.',
  id_conflict: 'This clashes with another record on the server. Tell your coordinator.',
  survey_not_synced: 'This survey is still uploading. Try again when all its files have arrived.',
  submission_superseded: 'The surveyor has sent a newer version. Check that one first.',
  already_rejected: 'This survey has already been rejected.',
  unknown_attachment: 'The server wasn’t expecting one of the photos or files.',
  attachment_mismatch: 'A photo or file didn’t arrive intact.',
  not_an_image: 'That photo can’t be shown.',
};

export function getMessageForCode(code: AppErrorCode): string {
  return ERROR_MESSAGES[code];
}

export function getErrorMessage(error: unknown): string {
  return getMessageForCode(getErrorCode(error));
}

export function isKnownErrorCode(code: string): code is AppErrorCode {
  return Object.hasOwn(ERROR_MESSAGES, code);
}
