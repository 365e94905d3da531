import { useCallback, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { SwitchField } from '../../../components/form/SwitchField';
import { ListGroup } from '../../../components/ListGroup';
import { listFills } from '../../../db/fuel/fillQueries';
import { odometerSchema } from '../../../domain/common/fieldSchemas';
import { quantitySchema } from '../../../domain/expenses/expenseForm';
import { getPeriodRange } from '../../../domain/expenses/reportPeriod';
import type { Fill } from '../../../domain/fuel/fill';
import { listTankIntervals, type TankInterval } from '../../../domain/fuel/fuelEconomy';
import { getMainEnergyType } from '../../../domain/fuel/fuelType';
import { getStoredUnit, type FuelUnit } from '../../../domain/fuel/fuelUnit';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { useQuery } from '../../../hooks/useQuery';
import { getFuelTerms } from '../../fuel/fuelTerms';
import { useEconomyFormatter } from '../../fuel/useEconomyFormatter';
import type { ExpenseControl } from './useExpenseForm';

interface FillSwitchesProps {
  control: ExpenseControl;
  vehicle: Vehicle;
  fuelUnit: FuelUnit;
  /** The id of the fill being edited. */
  expenseId?: string;
}

/** Returns the interval that the fill would complete if it were saved as currently entered. */
function useDraftInterval({
  control,
  vehicle,
  fuelUnit,
  expenseId = 'draft',
}: FillSwitchesProps): TankInterval | undefined {
  const [date, quantityText, odometerText, isFullTank, hasMissedFill] = useWatch({
    control,
    name: ['date', 'quantity', 'odometer', 'isFullTank', 'hasMissedFill'],
  });
  const query = useQuery(
    useCallback((sql) => listFills(sql, vehicle, getPeriodRange('sixMonths', date)), [vehicle, date]),
  );
  const quantity = quantitySchema.safeParse(quantityText).data;
  const odometer = odometerSchema.safeParse(odometerText).data;
  const isMainFuel = fuelUnit.storedUnit === getStoredUnit(vehicle);
  if (query.status !== 'loaded' || !quantity || !odometer || !isMainFuel) return undefined;

  const draft: Fill = {
    id: expenseId,
    createdAt: '',
    restartCount: query.data.at(-1)?.restartCount ?? 0,
    energyType: getMainEnergyType(vehicle),
    tripDistance: null,
    amountHundredths: null,
    currency: vehicle.currency,
    date,
    odometer,
    quantity: quantity * fuelUnit.storedQuantityPerUnit,
    isFullTank,
    hasMissedFill,
  };
  const otherFills = query.data.filter(({ id }) => id !== draft.id);
  return listTankIntervals([...otherFills, draft]).find(({ fillId }) => fillId === draft.id);
}

export function FillSwitches(props: FillSwitchesProps): ReactNode {
  const { control, vehicle } = props;
  const interval = useDraftInterval(props);
  const formatEconomy = useEconomyFormatter(vehicle);
  const terms = getFuelTerms(getMainEnergyType(vehicle));
  return (
    <ListGroup>
      <SwitchField
        control={control}
        name="isFullTank"
        title={terms.fullFillTitle}
        caption={interval && `This ${terms.intervalNoun}: ${formatEconomy(interval).text}`}
      />
      <SwitchField control={control} name="hasMissedFill" title={`I missed logging a ${terms.fillNoun}`} />
    </ListGroup>
  );
}
