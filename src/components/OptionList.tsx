import type { ReactNode } from 'react';
import { CheckRow } from './CheckRow';
import { ListGroup } from './ListGroup';
import type { SelectionProps } from './option';

export type OptionListProps<Value extends string> = Omit<SelectionProps<Value>, 'label'>;

/** A card of radio rows. */
export function OptionList<Value extends string>({
  options,
  value,
  onChange,
}: OptionListProps<Value>): ReactNode {
  return (
    <ListGroup>
      {options.map(({ value: optionValue, label, ...content }) => (
        <CheckRow
          key={optionValue}
          {...content}
          role="radio"
          title={label}
          isChecked={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </ListGroup>
  );
}
