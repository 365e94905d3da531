import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { MenuButton } from '../../../components/MenuButton';
import { useCurrencyOptions } from '../../common/useCurrencyOptions';
import type { ExpenseControl } from './useExpenseForm';

export function CurrencyButton({
  control,
  onEdit,
}: {
  control: ExpenseControl;
  onEdit: () => void;
}): ReactNode {
  const { field } = useController({ control, name: 'currency' });
  const options = useCurrencyOptions();
  return (
    <MenuButton
      label="Currency"
      options={options}
      value={field.value}
      onChange={(currency) => {
        field.onChange(currency);
        onEdit();
      }}
      text={field.value}
      textVariant="subheading"
    />
  );
}
