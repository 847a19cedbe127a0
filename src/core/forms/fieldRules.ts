import { omitBy } from 'es-toolkit/object/omitBy';
import { isUndefined } from 'es-toolkit/predicate/isUndefined';

import { formatInteger } from '../formatting/quantities';
import {
  MAX_ATTACHMENTS_PER_FIELD,
  MAX_HINT_LENGTH,
  MAX_NAME_LENGTH,
  MAX_OPTIONS_PER_FIELD,
} from '../limits';
import { getAttachmentLimits, isAttachmentType } from '../surveys/fieldValidation';
import { getNumberInputMessage, parseNumberInput } from '../surveys/numberInput';
import { buildFormField, type FieldContent, isChoiceType } from './formContent';
import { getOptionKey } from './optionList';

/** The user's message for each property at fault. */
export type FieldErrors = Partial<Record<keyof FieldContent, string>>;

function getLengthError(text: string, noun: string, maxLength: number): string | undefined {
  return text.trim().length > maxLength
    ? `Shorten the ${noun} to ${formatInteger(maxLength)} characters`
    : undefined;
}

/** Checks a required name, title or label. `noun` names it in the message. */
export function getNameError(text: string, noun: string): string | undefined {
  return text.trim() === '' ? `Enter a ${noun}` : getLengthError(text, noun, MAX_NAME_LENGTH);
}

/** Returns the error of each row of `options`. Blank rows are valid, because a save drops them. */
export function listOptionErrors(options: string[]): (string | undefined)[] {
  const seenKeys = new Set<string>();
  return options.map((option) => {
    const key = getOptionKey(option);
    const isDuplicate = key !== '' && seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate
      ? `“${option.trim()}” is listed twice`
      : getLengthError(option, 'option', MAX_NAME_LENGTH);
  });
}

export function getOptionCountError(optionCount: number): string | undefined {
  return optionCount > MAX_OPTIONS_PER_FIELD
    ? `That makes ${formatInteger(optionCount)} options. A field can have up to ${MAX_OPTIONS_PER_FIELD}.`
    : undefined;
}

function getChoiceErrors(field: FieldContent): FieldErrors {
  const { options } = buildFormField(field);
  if (options.length === 0) {
    return { options: 'Add at least one option' };
  }
  return {
    options: getOptionCountError(options.length) ?? listOptionErrors(options).find(Boolean),
  };
}

function getNumberError(text: string): string | undefined {
  const isValid = text.trim() === '' || parseNumberInput(text) !== null;
  return isValid ? undefined : getNumberInputMessage(text);
}

function getRangeErrors(field: FieldContent): FieldErrors {
  const { min, max } = buildFormField(field);
  if (min !== null && max !== null && min > max) {
    return { min: `The minimum is above the maximum of ${max}` };
  }
  return { min: getNumberError(field.min), max: getNumberError(field.max) };
}

function getCountError(text: string, lowestCount: number): string | undefined {
  const count = parseNumberInput(text) ?? NaN;
  const isInRange =
    Number.isInteger(count) && count >= lowestCount && count <= MAX_ATTACHMENTS_PER_FIELD;
  return text.trim() === '' || isInRange
    ? undefined
    : `Enter a whole number from ${lowestCount} to ${MAX_ATTACHMENTS_PER_FIELD}`;
}

function getAttachmentErrors(field: FieldContent): FieldErrors {
  const errors = {
    minCount: getCountError(field.minCount, 0),
    maxCount: getCountError(field.maxCount, 1),
  };
  const { minCount, maxCount } = getAttachmentLimits(buildFormField(field));
  if (!errors.minCount && !errors.maxCount && minCount > maxCount) {
    return { minCount: `The minimum is above the maximum of ${maxCount}` };
  }
  return errors;
}

/** Returns the errors in the order of the field editor's inputs. A valid field has no keys. */
export function getFieldErrors(field: FieldContent): FieldErrors {
  const errors: FieldErrors = {
    label: getNameError(field.label, 'label'),
    ...(isChoiceType(field.type) && getChoiceErrors(field)),
    ...(field.type === 'number' && getRangeErrors(field)),
    ...(isAttachmentType(field.type) && getAttachmentErrors(field)),
    hint: getLengthError(field.hint, 'hint', MAX_HINT_LENGTH),
  };
  return omitBy(errors, isUndefined);
}
