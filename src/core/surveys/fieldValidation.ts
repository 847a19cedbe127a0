// The server applies the same rules. Both sides run test/contract/validation-cases.json.
import { z } from 'zod/v3';

import type { AnswerValue, AttachmentKind, FieldType, FormField } from '../../api/types';
import { MAX_TEXT_ANSWER_LENGTH } from '../limits';

export const DEFAULT_MAX_ATTACHMENT_COUNT = 20;

export type Violation =
  | 'required'
  | 'wrong_type'
  | 'too_long'
  | 'below_min'
  | 'above_max'
  | 'unknown_option'
  | 'invalid_date'
  | 'invalid_location'
  | 'too_few'
  | 'too_many';

type AnswerValidator = (field: FormField, answer: AnswerValue) => Violation | null;

const dateSchema = z.string().date();
const locationSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  accuracyM: z.number().finite().min(0).nullish(),
});

const validateText: AnswerValidator = (_field, answer) => {
  if (typeof answer !== 'string') {
    return 'wrong_type';
  }
  return answer.length > MAX_TEXT_ANSWER_LENGTH ? 'too_long' : null;
};

const validateNumber: AnswerValidator = ({ min, max }, answer) => {
  if (typeof answer !== 'number' || !Number.isFinite(answer)) {
    return 'wrong_type';
  }
  if (min !== null && answer < min) {
    return 'below_min';
  }
  return max !== null && answer > max ? 'above_max' : null;
};

const validateSingleChoice: AnswerValidator = (field, answer) => {
  if (typeof answer !== 'string') {
    return 'wrong_type';
  }
  return field.options.includes(answer) ? null : 'unknown_option';
};

const validateMultiChoice: AnswerValidator = (field, answer) => {
  if (!Array.isArray(answer)) {
    return 'wrong_type';
  }
  return answer.map((option) => validateSingleChoice(field, option)).find(Boolean) ?? null;
};

const validateDate: AnswerValidator = (_field, answer) => {
  if (typeof answer !== 'string') {
    return 'wrong_type';
  }
  return dateSchema.safeParse(answer).success ? null : 'invalid_date';
};

const validateGpsPoint: AnswerValidator = (_field, answer) => {
  if (typeof answer !== 'object' || Array.isArray(answer)) {
    return 'wrong_type';
  }
  return locationSchema.safeParse(answer).success ? null : 'invalid_location';
};

const ANSWER_VALIDATORS: Record<Exclude<FieldType, AttachmentKind>, AnswerValidator> = {
  text: validateText,
  number: validateNumber,
  single_choice: validateSingleChoice,
  multi_choice: validateMultiChoice,
  date: validateDate,
  gps_point: validateGpsPoint,
};

export function isAttachmentType(type: FieldType): type is AttachmentKind {
  return type === 'photo' || type === 'file';
}

export function getAttachmentLimits(field: Pick<FormField, 'required' | 'minCount' | 'maxCount'>): {
  minCount: number;
  maxCount: number;
} {
  return {
    minCount: Math.max(field.minCount ?? 0, field.required ? 1 : 0),
    maxCount: field.maxCount ?? DEFAULT_MAX_ATTACHMENT_COUNT,
  };
}

export function isAnswered(answer: AnswerValue | null | undefined): answer is AnswerValue {
  if (typeof answer === 'string') {
    return answer.trim() !== '';
  }
  return Array.isArray(answer) ? answer.length > 0 : answer !== null && answer !== undefined;
}

/** Photo and file fields are checked by `attachmentCount`, and other fields by `answer`. */
export function validateField(
  field: FormField,
  answer: AnswerValue | undefined,
  attachmentCount: number,
): Violation | null {
  if (isAttachmentType(field.type)) {
    const { minCount, maxCount } = getAttachmentLimits(field);
    if (attachmentCount < minCount) {
      return 'too_few';
    }
    return attachmentCount > maxCount ? 'too_many' : null;
  }
  if (!isAnswered(answer)) {
    return field.required ? 'required' : null;
  }
  return ANSWER_VALIDATORS[field.type](field, answer);
}
