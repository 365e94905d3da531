import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { RowContent } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { joinDetails } from '../../../domain/common/text';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ImportPreview } from '../../../importer/importPreview';
import { getRowFuelUnit, type ImportUnits } from '../../../importer/plan/importUnits';
import type { ImportRow } from '../../../importer/rows/importRow';
import { getCategoryAppearance } from '../../expenses/categoryAppearance';

const SAMPLE_COUNT_PER_KIND = 3;
const READING_APPEARANCE = { label: 'Odometer reading', icon: 'tachometer-alt', color: 'textMuted' } as const;

function SampleRow({ row, units }: { row: ImportRow; units: ImportUnits }): ReactNode {
  const { formatAmount, formatDate, formatDistance, formatNumber } = useFormatter();
  const { category, amountHundredths, odometer, quantity, tripDistance } = row;
  const distanceUnit = units.distanceUnit.getRowUnit(row);
  const fuelUnit = getRowFuelUnit(row, units);
  const { label, icon, color } =
    category === 'reading' ? READING_APPEARANCE : getCategoryAppearance(category, fuelUnit.storedUnit);
  return (
    <RowContent
      icon={icon}
      color={color}
      title={row.jobs?.join(', ') || (row.note ?? label)}
      caption={joinDetails([
        formatDate(row.date),
        quantity !== null && `${formatNumber(quantity, 1)} ${fuelUnit.symbol}`,
        odometer !== null && formatDistance(odometer, distanceUnit),
        odometer === null && tripDistance !== null && `${formatDistance(tripDistance, distanceUnit)} driven`,
      ])}
      amount={
        amountHundredths === null
          ? undefined
          : formatAmount({ amountHundredths, currency: units.currency.getRowUnit(row) })
      }
    />
  );
}

/** The first fills and the first other rows, in the units of the file. */
export function SampleRows({ preview: { rows, units } }: { preview: ImportPreview }): ReactNode {
  const samples = [
    ...rows.filter(({ category }) => category === 'fuel').slice(0, SAMPLE_COUNT_PER_KIND),
    ...rows.filter(({ category }) => category !== 'fuel').slice(0, SAMPLE_COUNT_PER_KIND),
  ];
  if (samples.length === 0) return null;
  return (
    <>
      <SectionHeader title="Sample rows" />
      <ListGroup>
        {samples.map((row, index) => (
          <SampleRow key={index} row={row} units={units} />
        ))}
      </ListGroup>
    </>
  );
}
