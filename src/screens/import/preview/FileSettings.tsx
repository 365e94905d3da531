import type { ReactNode } from 'react';
import { Footnote } from '../../../components/Footnote';
import { ListGroup } from '../../../components/ListGroup';
import { createOptions, type Option } from '../../../components/option';
import { SectionHeader } from '../../../components/SectionHeader';
import { SelectRow } from '../../../components/SelectRow';
import { Tag } from '../../../components/Tag';
import { DATE_ORDERS } from '../../../domain/common/dateText';
import type { QuantityUnit } from '../../../domain/common/unitNames';
import {
  DISTANCE_UNIT_LABELS,
  DISTANCE_UNITS,
  VOLUME_UNIT_LABELS,
  VOLUME_UNITS,
} from '../../../domain/common/units';
import { EXPENSE_CATEGORIES, EXPENSE_CATEGORY_LABELS } from '../../../domain/expenses/expense';
import { DATE_ORDER_LABELS } from '../../../importer/columns/dateOrder';
import { DECIMAL_SEPARATOR_LABELS, DECIMAL_SEPARATORS } from '../../../importer/columns/decimalSeparators';
import { countForeignFills } from '../../../importer/plan/fuelTypes';
import { useCurrencyOptions } from '../../common/useCurrencyOptions';
import type { CorrectionProps } from './correctionProps';

const QUANTITY_UNIT_OPTIONS: Option<QuantityUnit>[] = [
  ...createOptions(VOLUME_UNITS, VOLUME_UNIT_LABELS),
  { value: 'kilowattHour', label: 'kWh' },
  { value: 'kilogram', label: 'Kilograms' },
];

/** Returns the row of each unit that has `status`. */
function useUnitRows(
  { preview: { units }, onChange }: CorrectionProps,
  status: 'assumed' | 'stated',
): ReactNode[] {
  const currencyOptions = useCurrencyOptions();
  return [
    units.distanceUnit.status === status && (
      <SelectRow
        key="distance"
        label="Distance"
        icon="road"
        color="info"
        options={createOptions(DISTANCE_UNITS, DISTANCE_UNIT_LABELS)}
        value={units.distanceUnit.unit}
        onChange={(distanceUnit) => onChange({ distanceUnit })}
      />
    ),
    units.quantityUnit.status === status && (
      <SelectRow
        key="quantity"
        label="Fuel unit"
        icon="gas-pump"
        color="fuel"
        options={QUANTITY_UNIT_OPTIONS}
        value={units.quantityUnit.unit}
        onChange={(quantityUnit) => onChange({ quantityUnit })}
      />
    ),
    units.currency.status === status && (
      <SelectRow
        key="currency"
        label="Currency"
        icon="coins"
        color="parking"
        options={currencyOptions}
        value={units.currency.unit}
        onChange={(currency) => onChange({ currency })}
      />
    ),
  ].filter(Boolean);
}

/** What the file does not state, for the owner to confirm. */
export function AssumedSettings(props: CorrectionProps): ReactNode {
  const { preview, onChange } = props;
  const unitRows = useUnitRows(props, 'assumed');
  const hasUncategorizedRows = preview.rows.some(({ hasDefaultCategory }) => hasDefaultCategory);
  if (unitRows.length === 0 && !hasUncategorizedRows) return null;
  return (
    <>
      <SectionHeader
        title="Are these right?"
        trailing={<Tag label="The file doesn’t say" color="warning" />}
      />
      <ListGroup>
        {unitRows}
        {hasUncategorizedRows && (
          <SelectRow
            label="Category"
            icon="receipt"
            color="other"
            options={createOptions(EXPENSE_CATEGORIES, EXPENSE_CATEGORY_LABELS)}
            value={preview.defaultCategory}
            onChange={(defaultCategory) => onChange({ defaultCategory })}
          />
        )}
      </ListGroup>
    </>
  );
}

/** What the file states or the owner has answered, for the owner to correct. */
export function DetectedSettings(props: CorrectionProps): ReactNode {
  const { preview, onChange } = props;
  const { answers } = preview;
  const unitRows = useUnitRows(props, 'stated');
  const planWithOtherFuel = preview.plans.find(
    ({ target, fillGroups }) => countForeignFills(fillGroups, target.fuelType) > 0,
  );
  return (
    <>
      <SectionHeader title="How the file is read" />
      {(unitRows.length > 0 || preview.dateOrder || answers.decimalSeparator) && (
        <ListGroup>
          {unitRows}
          {preview.dateOrder && (
            <SelectRow
              label="Dates"
              icon="calendar-alt"
              color="insurance"
              options={createOptions(DATE_ORDERS, DATE_ORDER_LABELS)}
              value={preview.dateOrder}
              onChange={(dateOrder) => onChange({ dateOrder })}
            />
          )}
          {answers.decimalSeparator && (
            <SelectRow
              label="Amounts"
              icon="calculator"
              color="toll"
              options={createOptions(DECIMAL_SEPARATORS, DECIMAL_SEPARATOR_LABELS)}
              value={answers.decimalSeparator}
              onChange={(decimalSeparator) => onChange({ decimalSeparator })}
            />
          )}
        </ListGroup>
      )}
      {planWithOtherFuel && (
        <Footnote
          text={`Some fill-ups use a fuel that ${planWithOtherFuel.target.nickname} isn’t set to. To see their economy, change the vehicle’s fuel type.`}
        />
      )}
    </>
  );
}
