import { type ComponentType, type ReactElement, useState } from 'react';

import type { AttachmentKind, FieldType, FormField } from '../../../../api/types';
import { isAnswered } from '../../../../core/surveys/fieldValidation';
import { getAnswer } from '../../../../core/surveys/survey';
import { getFieldError } from '../../../../core/surveys/surveyValidation';
import type { DraftEditor } from '../../../../services/surveys/draftEditor';
import { useDraftValue } from '../../hooks/useDraftValue';
import type { AnswerInputProps } from './answerInputProps';
import { MultiChoiceInput, SingleChoiceInput } from './choiceInputs';
import { DateAnswerInput, GpsPointInput, NumberAnswerInput, TextAnswerInput } from './valueInputs';

type AnswerType = Exclude<FieldType, AttachmentKind>;

const INPUTS_BY_TYPE: Record<AnswerType, ComponentType<AnswerInputProps>> = {
  text: TextAnswerInput,
  number: NumberAnswerInput,
  single_choice: SingleChoiceInput,
  multi_choice: MultiChoiceInput,
  date: DateAnswerInput,
  gps_point: GpsPointInput,
};

interface AnswerFieldProps {
  editor: DraftEditor;
  field: FormField;
  type: AnswerType;
  isShowingErrors: boolean;
}

/** Subscribes to one answer, so that a keystroke re-renders no other field. */
export function AnswerField({
  editor,
  field,
  type,
  isShowingErrors,
}: AnswerFieldProps): ReactElement {
  const answer = useDraftValue(editor, ({ answers }) => getAnswer(answers, field.id));
  const errorMessage = useDraftValue(editor, ({ answers }) => getFieldError(field, answers));
  const [isFocused, setIsFocused] = useState(false);
  // A wrong answer is reported once it is fully typed, and a missing one only after Next.
  const isErrorVisible = isShowingErrors || (isAnswered(answer) && !isFocused);
  const Input = INPUTS_BY_TYPE[type];

  return (
    <Input
      field={field}
      labelProps={{
        label: field.label,
        hint: field.hint,
        isRequired: field.required,
        errorMessage: isErrorVisible ? errorMessage : null,
      }}
      answer={answer}
      onChange={(nextAnswer) => editor.setAnswer(field.id, nextAnswer)}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
    />
  );
}
