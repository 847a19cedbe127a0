import { buildField, buildPhotoField, buildStep } from '../../../../test/factories/forms';
import { EMPTY_DRAFT_CONTENT } from '../survey';
import {
  getFieldError,
  getSiteLabelError,
  listSurveyErrors,
  needsAccuracyConfirmation,
  SITE_LABEL_KEY,
  SITE_LOCATION_KEY,
} from '../surveyValidation';

it('lists the errors of a survey in display order', () => {
  const steps = [buildStep([buildField()]), buildStep([buildPhotoField({ required: true })])];

  expect(listSurveyErrors(EMPTY_DRAFT_CONTENT, steps, [])).toMatchObject([
    { stepIndex: 0, fieldKey: SITE_LABEL_KEY },
    { stepIndex: 0, fieldKey: SITE_LOCATION_KEY },
    { stepIndex: 2, fieldKey: 'photos' },
  ]);
});

it.each([
  { accuracyM: 50, isAccuracyConfirmed: false, expected: false },
  { accuracyM: 50.1, isAccuracyConfirmed: false, expected: true },
  { accuracyM: null, isAccuracyConfirmed: false, expected: true },
  { accuracyM: 900, isAccuracyConfirmed: true, expected: false },
])(
  'needsAccuracyConfirmation is $expected for accuracyM=$accuracyM, isAccuracyConfirmed=$isAccuracyConfirmed',
  ({ accuracyM, isAccuracyConfirmed, expected }) => {
    const location = { lat: -35.7, lon: 150.2, accuracyM };
    const draft = { ...EMPTY_DRAFT_CONTENT, location, isAccuracyConfirmed };

    expect(needsAccuracyConfirmation(draft)).toBe(expected);
  },
);

describe('getSiteLabelError', () => {
  it('refuses a label of only spaces', () => {
    expect(getSiteLabelError('  ')).toBe('Enter a site label to continue');
  });

  it('refuses a label over the length limit', () => {
    expect(getSiteLabelError('a'.repeat(201))).toBe('Use at most 200 characters');
  });
});

describe('getFieldError', () => {
  it.each([
    [{ required: true }, '', 'Enter a number to continue'],
    [{ required: true }, 0, null],
    [{ min: 0, max: 50 }, 51, 'The number must be 0 to 50'],
    [{ min: 1 }, 0, 'The number must be 1 or more'],
    [{ max: 5 }, 6, 'The number must be 5 or less'],
    [{}, '-', 'Enter a number, such as 12 or 0.5'],
  ])('checks a number field with rules %j and answer %j', (rules, answer, expectedMessage) => {
    const field = buildField({ id: 'count', type: 'number', ...rules });

    expect(getFieldError(field, { count: answer })).toBe(expectedMessage);
  });

  it('counts only the attachments of its own field', () => {
    const attachments = [{ fieldId: 'photos' }, { fieldId: 'hazards' }];

    expect(getFieldError(buildPhotoField({ minCount: 2 }), {}, attachments)).toContain(
      'at least 2 photos',
    );
  });

  it('treats an empty field whose id is "constructor" as unanswered', () => {
    expect(getFieldError(buildField({ id: 'constructor' }), {})).toBeNull();
  });
});
