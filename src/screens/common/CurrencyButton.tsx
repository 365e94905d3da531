import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import type { FieldBinding } from '../../components/form/fieldBinding';
import { MenuButton } from '../../components/MenuButton';
import type { CurrencyCode } from '../../domain/common/money';
import type { TextVariant } from '../../theme/typography';
import { useCurrencyOptions } from './useCurrencyOptions';

type CurrencyButtonProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, CurrencyCode> & {
  textVariant?: TextVariant;
  onEdit?: () => void;
};

/** The currency menu inside an amount field. */
export function CurrencyButton<Input extends FieldValues, Output>({
  control,
  name,
  textVariant,
  onEdit,
}: CurrencyButtonProps<Input, Output>): ReactNode {
  const { field } = useController({ control, name });
  const options = useCurrencyOptions();
  return (
    <MenuButton
      label="Currency"
      options={options}
      value={field.value}
      onChange={(currency) => {
        field.onChange(currency);
        onEdit?.();
      }}
      text={field.value}
      textVariant={textVariant}
    />
  );
}
