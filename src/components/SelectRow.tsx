import { useState, type ReactNode } from 'react';
import type { IconAppearance } from './IconBadge';
import { ListRow } from './ListRow';
import type { SelectionProps } from './option';
import { OptionSheet } from './overlay/OptionSheet';

/** A row that shows the selected option and opens an `OptionSheet`. */
export function SelectRow<Value extends string>({
  icon,
  color,
  ...selection
}: SelectionProps<Value> & Partial<IconAppearance>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = selection.options.find((option) => option.value === selection.value);
  return (
    <>
      <ListRow
        title={selection.label}
        icon={icon}
        color={color}
        value={selectedOption?.label ?? 'Choose'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionSheet {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}
