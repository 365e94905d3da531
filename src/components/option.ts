import type { ReactNode } from 'react';
import type { ColorName } from '../theme/palettes';
import type { IconName } from './Icon';

export interface Option<Value extends string> {
  value: Value;
  label: string;
  caption?: string;
  icon?: IconName;
  /** The color of `icon`. */
  color?: ColorName;
  /** A picture before the label, in a list of options. */
  leading?: ReactNode;
}

/** The props of every control that selects one of several options. */
export interface SelectionProps<Value extends string> {
  /** The name of the control, for screen readers or as its visible label. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function createOptions<Value extends string>(
  values: readonly Value[],
  labels: Record<Value, string>,
): Option<Value>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}
