import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Attachment, FormStep, Location } from '../../api/types';
import { formatLocation } from '../../core/formatting/locations';
import { formatAnswer } from '../../core/surveys/answerText';
import { isAnswered, isAttachmentType } from '../../core/surveys/fieldValidation';
import { type Answers, getAnswer, SITE_STEP_INDEX } from '../../core/surveys/survey';
import {
  SITE_LABEL_KEY,
  SITE_LOCATION_KEY,
  type SurveyError,
} from '../../core/surveys/surveyValidation';
import { spacing } from '../../theme';
import { AttachmentSummary } from '../attachments/AttachmentSummary';
import { DetailRow, FieldError } from '../ui';
import { AnswerCard } from './AnswerCard';

interface AnswerRowProps {
  label: string;
  /** Empty for a question without an answer. */
  text: string;
}

function AnswerRow({ label, text }: AnswerRowProps): ReactElement {
  return (
    <DetailRow
      isCompact
      label={label}
      value={text || 'Not answered'}
      valueColor={text ? 'text' : 'secondaryText'}
    />
  );
}

interface AnswerCardsProps {
  steps: FormStep[];
  siteLabel: string;
  location: Location | null;
  answers: Answers;
  attachments: Attachment[];
  /** What keeps a draft from being submitted. */
  errors?: SurveyError[];
  /** Receives the wizard's step index, in which the Site step is 0. */
  onEditStep?: (stepIndex: number) => void;
}

/** Every answer of a survey, in one card per step. */
export function AnswerCards({
  steps,
  siteLabel,
  location,
  answers,
  attachments,
  errors = [],
  onEditStep,
}: AnswerCardsProps): ReactElement {
  function getCardProps(stepIndex: number): { isComplete: boolean; onEdit?: () => void } {
    return {
      isComplete: errors.every((error) => error.stepIndex !== stepIndex),
      onEdit: onEditStep && (() => onEditStep(stepIndex)),
    };
  }

  function renderError(fieldKey: string): ReactElement {
    return <FieldError message={errors.find((error) => error.fieldKey === fieldKey)?.message} />;
  }

  return (
    <View style={styles.cards}>
      <AnswerCard title="Site" {...getCardProps(SITE_STEP_INDEX)}>
        <AnswerRow label="Site label" text={siteLabel.trim()} />
        {renderError(SITE_LABEL_KEY)}
        <AnswerRow label="Location" text={location ? formatLocation(location) : ''} />
        {renderError(SITE_LOCATION_KEY)}
      </AnswerCard>
      {steps.map((step, formStepIndex) => (
        <AnswerCard key={step.id} title={step.title} {...getCardProps(formStepIndex + 1)}>
          {step.fields.map((field) => {
            const answer = getAnswer(answers, field.id);
            return (
              <Fragment key={field.id}>
                {isAttachmentType(field.type) ? (
                  <AttachmentSummary
                    field={field}
                    attachments={attachments.filter(({ fieldId }) => fieldId === field.id)}
                    siteLocation={location}
                  />
                ) : (
                  <AnswerRow
                    label={field.label}
                    text={isAnswered(answer) ? formatAnswer(field, answer) : ''}
                  />
                )}
                {renderError(field.id)}
              </Fragment>
            );
          })}
        </AnswerCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
});
