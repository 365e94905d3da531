import { useState, type ReactNode } from 'react';
import { Screen } from '../../../components/Screen';
import type { ExpenseFilter } from '../../../db/expenses/expenseQueries';
import type { ReportPeriod } from '../../../domain/expenses/reportPeriod';
import { isUnarchived, type Vehicle } from '../../../domain/vehicles/vehicle';
import { useVehicle } from '../../../hooks/useAppState';
import type { VehicleSection } from '../../../navigation/areas/vehicleRoutes';
import type { ScreenProps } from '../../../navigation/routes';
import { StackHeader } from '../../common/StackHeader';
import { DocumentGrid } from '../../documents/DocumentGrid';
import { ExpenseList } from '../../expenses/ExpenseList';
import { ExpenseReports } from '../../expenses/ExpenseReports';
import { ReminderList } from '../../maintenance/ReminderList';
import { ServiceHistory } from '../../maintenance/ServiceHistory';

const SECTION_TITLES: Record<VehicleSection, string> = {
  reminders: 'Reminders',
  services: 'Service history',
  expenses: 'Expenses',
  summary: 'Spending',
  fuel: 'Economy',
  documents: 'Documents',
};

function ExpenseSection({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const [filter, setFilter] = useState<ExpenseFilter>({});
  return (
    <ExpenseList
      {...filter}
      vehicle={vehicle}
      onFilterChange={(changes) => setFilter({ ...filter, ...changes })}
    />
  );
}

function ReportSection({ vehicle, report }: { vehicle: Vehicle; report: 'summary' | 'fuel' }): ReactNode {
  const [period, setPeriod] = useState<ReportPeriod>(isUnarchived(vehicle) ? 'twelveMonths' : 'allTime');
  return <ExpenseReports vehicle={vehicle} report={report} period={period} onPeriodChange={setPeriod} />;
}

function SectionContent({ vehicle, section }: { vehicle: Vehicle; section: VehicleSection }): ReactNode {
  switch (section) {
    case 'reminders':
      return <ReminderList vehicle={vehicle} />;
    case 'services':
      return <ServiceHistory vehicle={vehicle} />;
    case 'expenses':
      return <ExpenseSection vehicle={vehicle} />;
    case 'summary':
    case 'fuel':
      return <ReportSection vehicle={vehicle} report={section} />;
    case 'documents':
      return <DocumentGrid vehicleId={vehicle.id} />;
  }
}

/** Shows the content of a tab for any vehicle, including an archived one. */
export function VehicleSectionScreen({ route }: ScreenProps<'VehicleSection'>): ReactNode {
  const { vehicleId, section } = route.params;
  const vehicle = useVehicle(vehicleId);
  return (
    <Screen
      header={<StackHeader title={SECTION_TITLES[section]} subtitle={vehicle?.nickname} />}
      isScrollable={false}
    >
      {vehicle && <SectionContent vehicle={vehicle} section={section} />}
    </Screen>
  );
}
