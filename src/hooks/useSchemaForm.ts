import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

const KEEP_VALIDATION_STATE = { keepErrors: true, keepIsSubmitted: true };

function isSameJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}

/**
 * Returns a form whose fields hold `Input` and whose submit handler receives `schema`'s output.
 * When `storedValues` change, the fields that the user has not edited follow them.
 */
export function useSchemaForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  storedValues: NoInfer<Input>,
): UseFormReturn<Input, unknown, Output> {
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues: storedValues as DefaultValues<Input>,
  });
  const previousValuesRef = useRef(storedValues);

  useEffect(() => {
    const previousValues = previousValuesRef.current;
    if (isSameJson(previousValues, storedValues)) return;
    previousValuesRef.current = storedValues;
    const editedEntries = Object.entries(form.getValues()).filter(
      ([name, value]) => !isSameJson(value, previousValues[name]),
    );
    form.reset(storedValues, KEEP_VALIDATION_STATE);
    form.reset(
      { ...storedValues, ...Object.fromEntries(editedEntries) },
      { ...KEEP_VALIDATION_STATE, keepDefaultValues: true },
    );
  }, [form, storedValues]);

  return form;
}
