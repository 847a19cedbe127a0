import type { AnswerValue, FormField } from '../../../../api/types';
import type { LabelledFieldProps } from '../../../../components/ui';

/** The props of the input of every field type that has an entry in `answers`. */
export interface AnswerInputProps {
  field: FormField;
  labelProps: LabelledFieldProps;
  answer: AnswerValue | undefined;
  /** Null clears the answer. */
  onChange: (answer: AnswerValue | null) => void;
  onFocus: () => void;
  onBlur: () => void;
}
