import { type ReactElement, useState } from 'react';

import { NumberField } from '../../../../components/NumberField';
import { DateField, TextField } from '../../../../components/ui';
import { formatNumberRange } from '../../../../core/surveys/answerText';
import { parseNumberInput } from '../../../../core/surveys/numberInput';
import { LocationField } from '../location/LocationField';
import type { AnswerInputProps } from './answerInputProps';

export function TextAnswerInput({ labelProps, answer, onChange }: AnswerInputProps): ReactElement {
  return (
    <TextField
      {...labelProps}
      multiline
      value={typeof answer === 'string' ? answer : ''}
      onChangeText={onChange}
    />
  );
}

export function NumberAnswerInput({
  field,
  labelProps,
  answer,
  onChange,
  ...focusHandlers
}: AnswerInputProps): ReactElement {
  // The stored number cannot represent text such as "-0.0" on the way to "-0.05".
  const [text, setText] = useState(typeof answer === 'object' ? '' : String(answer ?? ''));

  function handleChangeText(nextText: string): void {
    setText(nextText);
    onChange(parseNumberInput(nextText) ?? nextText);
  }

  return (
    <NumberField
      {...labelProps}
      {...focusHandlers}
      value={text}
      onChangeText={handleChangeText}
      placeholder={formatNumberRange(field)}
      isSigned={field.min === null || field.min < 0}
    />
  );
}

export function DateAnswerInput({ labelProps, answer, onChange }: AnswerInputProps): ReactElement {
  return (
    <DateField
      {...labelProps}
      value={typeof answer === 'string' ? answer : null}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}

export function GpsPointInput({ labelProps, answer, onChange }: AnswerInputProps): ReactElement {
  return (
    <LocationField
      {...labelProps}
      location={typeof answer === 'object' && !Array.isArray(answer) ? answer : null}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
