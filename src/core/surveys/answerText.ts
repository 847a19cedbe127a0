import type { AnswerValue, FormField } from '../../api/types';
import { formatDate } from '../formatting/dates';
import { formatLocation } from '../formatting/locations';
import { formatCount, formatInteger } from '../formatting/quantities';
import { MAX_TEXT_ANSWER_LENGTH } from '../limits';
import { getAttachmentLimits, type Violation } from './fieldValidation';
import { getNumberInputMessage } from './numberInput';

const REQUIRED_MESSAGES: Record<FormField['type'], string> = {
  text: 'Enter an answer to continue',
  number: 'Enter a number to continue',
  single_choice: 'Choose one to continue',
  multi_choice: 'Choose at least one to continue',
  date: 'Choose a date to continue',
  gps_point: 'Record a location to continue',
  photo: 'Add a photo to continue',
  file: 'Add a file to continue',
};

/** "0 to 50", "0 or more" or "50 or less". Undefined for a field without limits. */
export function formatNumberRange({ min, max }: FormField): string | undefined {
  if (min === null) {
    return max === null ? undefined : `${max} or less`;
  }
  return max === null ? `${min} or more` : `${min} to ${max}`;
}

export function formatAnswer(field: FormField, answer: AnswerValue): string {
  if (Array.isArray(answer)) {
    // An option can itself contain a comma.
    return answer.join(answer.some((option) => option.includes(',')) ? '; ' : ', ');
  }
  if (typeof answer === 'object') {
    return formatLocation(answer);
  }
  return field.type === 'date' ? formatDate(String(answer)) : String(answer).trim();
}

export function getViolationMessage(
  field: FormField,
  violation: Violation,
  answer: AnswerValue | undefined,
): string {
  switch (violation) {
    case 'too_few':
      return `Add at least ${formatCount(getAttachmentLimits(field).minCount, field.type)} to continue`;
    case 'too_many':
      return `Keep at most ${formatCount(getAttachmentLimits(field).maxCount, field.type)}`;
    case 'below_min':
    case 'above_max':
      return `The number must be ${formatNumberRange(field) ?? 'in range'}`;
    case 'too_long':
      return `Use at most ${formatInteger(MAX_TEXT_ANSWER_LENGTH)} characters`;
    case 'wrong_type':
      return field.type === 'number' && typeof answer === 'string'
        ? getNumberInputMessage(answer)
        : REQUIRED_MESSAGES[field.type];
    default:
      return REQUIRED_MESSAGES[field.type];
  }
}
