import { useCallback, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SwitchField } from '../../../components/form/SwitchField';
import { listFills } from '../../../db/fuel/fillQueries';
import { countRestarts, listRestarts } from '../../../db/fuel/waypointQueries';
import { MAX_DATE } from '../../../domain/common/calendarDate';
import { odometerSchema } from '../../../domain/common/fieldSchemas';
import { quantitySchema } from '../../../domain/expenses/expenseForm';
import type { Fill } from '../../../domain/fuel/fill';
import { listTankIntervals, type TankInterval } from '../../../domain/fuel/fuelEconomy';
import { getRecentRange } from '../../../domain/fuel/fuelReport';
import { getEnergyUnit } from '../../../domain/fuel/fuelUnit';
import { useQuery } from '../../../hooks/useQuery';
import { getFuelTerms } from '../../fuel/fuelTerms';
import { useEconomyFormatter } from '../../fuel/useEconomyFormatter';
import type { ExpenseEditor } from './useExpenseForm';

/** Returns the interval that the fill would complete if it were saved as currently entered. */
function useDraftInterval({
  form,
  context,
  vehicle,
  storedExpense,
  expenseId: id,
}: ExpenseEditor): TankInterval | undefined {
  const [date, energyType, quantityText, odometerText, isFullTank, hasMissedFill] = useWatch({
    control: form.control,
    name: ['date', 'energyType', 'quantity', 'odometer', 'isFullTank', 'hasMissedFill'],
  });
  // A new fill is entered after every stored entry.
  const createdAt = storedExpense?.createdAt ?? MAX_DATE;
  const query = useQuery(
    useCallback(
      async (sql) => ({
        fills: await listFills(sql, vehicle, getRecentRange(date)),
        restartCount: countRestarts(await listRestarts(sql, vehicle.id), { id, date, createdAt }),
      }),
      [vehicle, id, date, createdAt],
    ),
  );
  const quantity = quantitySchema.safeParse(quantityText).data;
  const odometer = odometerSchema.safeParse(odometerText).data;
  if (query.status !== 'loaded' || !quantity || !odometer) return undefined;

  const draft: Fill = {
    id,
    date,
    createdAt,
    energyType,
    odometer,
    restartCount: query.data.restartCount,
    tripDistance: null,
    quantity: quantity * getEnergyUnit(energyType, context.volumeUnit).storedQuantityPerUnit,
    isFullTank,
    hasMissedFill,
    amountHundredths: null,
    currency: vehicle.currency,
  };
  const otherFills = query.data.fills.filter((fill) => fill.id !== id);
  return listTankIntervals([...otherFills, draft]).find(({ fillId }) => fillId === id);
}

/** The Full tank switch, with the economy that the fill gives as its caption. */
export function FullTankField({ editor }: { editor: ExpenseEditor }): ReactNode {
  const {
    form: { control },
    vehicle,
  } = editor;
  const interval = useDraftInterval(editor);
  const formatEconomy = useEconomyFormatter(vehicle);
  const terms = getFuelTerms(useWatch({ control, name: 'energyType' }));
  return (
    <SwitchField
      control={control}
      name="isFullTank"
      title={terms.fullFillTitle}
      caption={interval && `This ${terms.intervalNoun}: ${formatEconomy(interval).text}`}
    />
  );
}
