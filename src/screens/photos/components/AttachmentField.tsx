import type { ReactElement } from 'react';

import type { FormField, Location } from '../../../api/types';
import { Card, FieldError, FieldLabel } from '../../../components/ui';

interface AttachmentFieldProps {
  surveyId: string | null;
  field: FormField;
  siteLocation: Location | null;
  errorMessage?: string | null;
}

export function AttachmentField({ field, errorMessage }: AttachmentFieldProps): ReactElement {
  return (
    <Card>
      <FieldLabel label={field.label} hint={field.hint} isRequired={field.required} />
      <FieldError message={errorMessage} />
    </Card>
  );
}
