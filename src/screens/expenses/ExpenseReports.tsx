import { Fragment, useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/ChipGroup';
import { createOptions } from '../../components/option';
import { ScreenScrollView } from '../../components/Screen';
import { hasMeasuredFill } from '../../db/expenses/expenseRepository';
import { getPeriodLabels, REPORT_PERIODS, type ReportPeriod } from '../../domain/expenses/reportPeriod';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday, useUnarchivedVehicles } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import { SPACING } from '../../theme/metrics';
import { FuelStatistics } from '../fuel/FuelStatistics';
import { VehicleThumbnail } from '../vehicles/VehicleThumbnail';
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
      <View style={styles.vehicleHeading}>
        <VehicleThumbnail vehicle={vehicle} />
        <AppText role="heading" variant="subheading" style={styles.nickname}>
          {vehicle.nickname}
        </AppText>
      </View>
      <FuelStatistics vehicle={vehicle} {...props} />
    </Fragment>
  ));
}

function FuelSegment({ vehicle, ...periodProps }: Omit<ExpenseReportsProps, 'report'>): ReactNode {
  const { period, onPeriodChange } = periodProps;
  const periodOptions = createOptions(REPORT_PERIODS, getPeriodLabels(useToday()));
  const vehicleId = vehicle?.id;
  const query = useQuery(
    useCallback(async (sql) => !vehicleId || hasMeasuredFill(sql, vehicleId), [vehicleId]),
  );
  const hasPeriodFilter = query.status === 'loaded' && query.data;
  return (
    <>
      {hasPeriodFilter && (
        <ChipGroup label="Period" options={periodOptions} value={period} onChange={onPeriodChange} />
      )}
      {vehicle ? (
        <FuelStatistics vehicle={vehicle} {...periodProps} />
      ) : (
        <AllVehiclesFuelStatistics {...periodProps} />
      )}
    </>
  );
}

/** The Summary and Fuel segments, which share the selected period. */
export function ExpenseReports({ report, ...props }: ExpenseReportsProps): ReactNode {
  return (
    <ScreenScrollView>
      {report === 'summary' ? <SpendingReport {...props} /> : <FuelSegment {...props} />}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  vehicleHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    marginTop: SPACING.small,
  },
  nickname: { flex: 1 },
});
