import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { FieldBinding } from './fieldBinding';

type SwitchFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, boolean> & {
  title: string;
  caption?: string;
};

/** A `SwitchRow` bound to a form field. */
export function SwitchField<Input extends FieldValues, Output>({
  control,
  name,
  ...content
}: SwitchFieldProps<Input, Output>): ReactNode {
  const { field } = useController({ control, name });
  return <SwitchRow {...content} isOn={field.value} onChange={field.onChange} />;
}
