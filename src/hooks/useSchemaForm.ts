import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Returns a form whose fields hold `Input` and whose submit handler receives `schema`'s output.
 * `unsavedValues` replace the default values and count as changes.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<Input>,
  unsavedValues?: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: defaultValues as DefaultValues<Input>,
  });

  useEffect(() => {
    if (unsavedValues) form.reset(unsavedValues, { keepDefaultValues: true });
  }, [form, unsavedValues]);

  return form;
}
