import type { ReactNode } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from './fieldBinding';
import { FieldFrame } from './FieldFrame';
import { TextBox, type TextBoxProps } from './TextBox';

type TextFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, string> &
  Omit<TextBoxProps, 'value' | 'onChangeText' | 'onBlur' | 'ref'> & {
    hint?: string;
    /** Called after the user changed the text. */
    onEdit?: () => void;
  };

/** A labelled text input bound to a form field. Typing renders only this component. */
export function TextField<Input extends FieldValues, Output>({
  control,
  name,
  hint,
  onEdit,
  ...boxProps
}: TextFieldProps<Input, Output>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <FieldFrame label={boxProps.label} hint={hint} error={fieldState.error?.message}>
          <TextBox
            {...boxProps}
            ref={field.ref}
            value={field.value}
            isInvalid={fieldState.invalid}
            onChangeText={(text) => {
              field.onChange(text);
              onEdit?.();
            }}
            onBlur={field.onBlur}
          />
        </FieldFrame>
      )}
    />
  );
}
