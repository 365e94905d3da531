import { Fragment, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { createOptions } from '../../components/option';
import { ScreenScrollView } from '../../components/Screen';
import { getPeriodLabels, REPORT_PERIODS, type ReportPeriod } from '../../domain/expenses/reportPeriod';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday, useUnarchivedVehicles } from '../../hooks/useAppState';
import { FuelStatistics } from '../fuel/FuelStatistics';
import { SpendingReport } from './SpendingReport';

interface ExpenseReportsProps {
  /** Null reports on all vehicles. */
  vehicle: Vehicle | null;
  report: 'summary' | 'fuel';
  period: ReportPeriod;
  onPeriodChange: (period: ReportPeriod) => void;
}

function AllVehiclesFuelStatistics(props: Pick<ExpenseReportsProps, 'period' | 'onPeriodChange'>): ReactNode {
  return useUnarchivedVehicles().map((vehicle) => (
    <Fragment key={vehicle.id}>
      <AppText role="heading" variant="subheading">
        {vehicle.nickname}
      </AppText>
      <FuelStatistics vehicle={vehicle} {...props} />
    </Fragment>
  ));
}

/** The Summary and Fuel segments, which share the selected period. */
export function ExpenseReports({ vehicle, report, period, onPeriodChange }: ExpenseReportsProps): ReactNode {
  const periodOptions = createOptions(REPORT_PERIODS, getPeriodLabels(useToday()));
  return (
    <ScreenScrollView>
      {report === 'summary' && (
        <SpendingReport vehicle={vehicle} period={period} onPeriodChange={onPeriodChange} />
      )}
      {report === 'fuel' && (
        <ChipGroup label="Period" options={periodOptions} value={period} onChange={onPeriodChange} />
      )}
      {report === 'fuel' &&
        (vehicle ? (
          <FuelStatistics vehicle={vehicle} period={period} onPeriodChange={onPeriodChange} />
        ) : (
          <AllVehiclesFuelStatistics period={period} onPeriodChange={onPeriodChange} />
        ))}
    </ScreenScrollView>
  );
}
