import { components } from '../../../server/openapi.json';
import * as limits from '../limits';

it.each([
  ['SurveySubmission.properties.siteLabel.maxLength', limits.MAX_NAME_LENGTH],
  ['SurveySubmission.properties.attachments.maxItems', limits.MAX_ATTACHMENTS_PER_SURVEY],
  ['AnswerValue.anyOf.0.maxLength', limits.MAX_TEXT_ANSWER_LENGTH],
  ['ManifestEntry.properties.bytes.maximum', limits.MAX_ATTACHMENT_BYTES],
  ['ManifestEntry.properties.caption.anyOf.0.maxLength', limits.MAX_CAPTION_LENGTH],
  ['RejectionCreate.properties.reason.maxLength', limits.MAX_REJECTION_REASON_LENGTH],
  ['Registration.properties.email.maxLength', limits.MAX_EMAIL_LENGTH],
  ['Registration.properties.password.minLength', limits.MIN_PASSWORD_LENGTH],
  ['Registration.properties.password.maxLength', limits.MAX_PASSWORD_LENGTH],
  ['InviteCreate.properties.maxUses.maximum', limits.MAX_INVITE_USES],
  ['FormCreate.properties.steps.maxItems', limits.MAX_STEPS_PER_FORM],
  ['FormStep.properties.fields.maxItems', limits.MAX_FIELDS_PER_FORM],
  ['FormField.properties.hint.anyOf.0.maxLength', limits.MAX_HINT_LENGTH],
  ['FormField.properties.options.maxItems', limits.MAX_OPTIONS_PER_FIELD],
  ['FormField.properties.maxCount.anyOf.0.maximum', limits.MAX_ATTACHMENTS_PER_FIELD],
])('equals the OpenAPI limit %s', (propertyPath, limit) => {
  expect(components.schemas).toHaveProperty(propertyPath, limit);
});
