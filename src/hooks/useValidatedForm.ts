import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { type DefaultValues, type FieldValues, useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';

import { playErrorHaptic } from '../platform/haptics';

interface ValidatedFormOptions<Values extends FieldValues, Output> {
  schema: z.ZodType<Output, z.ZodTypeDef, Values>;
  defaultValues: DefaultValues<Values>;
  mutation: { isPending: boolean; mutate: (values: Output) => void };
}

/** A form whose `submitForm` passes valid values to `mutation`, or focuses the first invalid field. */
export function useValidatedForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  mutation,
}: ValidatedFormOptions<Values, Output>): UseFormReturn<Values, unknown, Output> & {
  submitForm: () => void;
} {
  const form = useForm<Values, unknown, Output>({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });

  function submitForm(): void {
    if (!mutation.isPending) {
      void form.handleSubmit((values) => mutation.mutate(values), playErrorHaptic)();
    }
  }

  return { ...form, submitForm };
}
