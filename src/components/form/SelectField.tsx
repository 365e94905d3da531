import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { Option, SelectionProps } from '../option';
import { OptionSheet } from '../overlay/OptionSheet';
import type { FieldBinding } from './fieldBinding';
import { FieldFrame } from './FieldFrame';
import { PickerButton } from './PickerButton';

/** A labelled box that opens an `OptionSheet`. */
export function Select<Value extends string>({
  error,
  ...selection
}: SelectionProps<Value> & { error?: string }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = selection;
  return (
    <FieldFrame label={label} error={error}>
      <PickerButton
        label={label}
        text={options.find((option) => option.value === value)?.label ?? null}
        placeholder="Choose"
        icon="chevron-down"
        isInvalid={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...selection} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

type SelectFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, string> & {
  label: string;
  options: readonly Option<string>[];
};

/** A `Select` bound to a form field. */
export function SelectField<Input extends FieldValues, Output>({
  control,
  name,
  ...selectProps
}: SelectFieldProps<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <Select<string>
      {...selectProps}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
