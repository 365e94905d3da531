import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';

/** Binds a component to the field `name` of a form, which holds a `Value`. */
export interface FieldBinding<Input extends FieldValues, Output, Value> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, Value>;
}
