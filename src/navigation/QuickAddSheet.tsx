import type { ReactNode } from 'react';
import { AppText } from '../components/AppText';
import type { IconAppearance } from '../components/IconBadge';
import { ListGroup } from '../components/ListGroup';
import { ListRow } from '../components/ListRow';
import { Sheet } from '../components/overlay/Sheet';
import { getStoredUnit } from '../domain/fuel/fuelUnit';
import { useActiveVehicle } from '../hooks/useAppState';
import { getCategoryAppearance } from '../screens/expenses/categoryAppearance';
import { useAppNavigation, type TabParams } from './routes';

interface QuickAction extends IconAppearance {
  label: string;
  /** The tab on which this action is listed first. */
  tab?: keyof TabParams;
  openScreen: () => void;
}

function useQuickActions(): QuickAction[] {
  const navigation = useAppNavigation();
  const vehicle = useActiveVehicle();
  if (!vehicle) {
    return [
      {
        label: 'Vehicle',
        icon: 'car-side',
        color: 'accentText',
        openScreen: () => navigation.navigate('VehicleForm'),
      },
    ];
  }
  return [
    {
      ...getCategoryAppearance('fuel', getStoredUnit(vehicle)),
      tab: 'Expenses',
      openScreen: () => navigation.navigate('ExpenseForm', { vehicleId: vehicle.id }),
    },
    {
      label: 'Other expense',
      icon: 'wallet',
      color: 'parking',
      tab: 'Expenses',
      openScreen: () => navigation.navigate('ExpenseForm', { vehicleId: vehicle.id, category: 'other' }),
    },
    {
      label: 'Scan receipt',
      icon: 'receipt',
      color: 'accentText',
      tab: 'Expenses',
      openScreen: () => navigation.navigate('ExpenseForm', { vehicleId: vehicle.id, startsScan: true }),
    },
    {
      label: 'Odometer reading',
      icon: 'road',
      color: 'textMuted',
      openScreen: () => navigation.navigate('OdometerForm', { vehicleId: vehicle.id }),
    },
    {
      label: 'Reminder',
      icon: 'bell',
      color: 'warning',
      tab: 'Maintenance',
      openScreen: () => navigation.navigate('ReminderForm', { vehicleId: vehicle.id }),
    },
    {
      label: 'Log service',
      icon: 'wrench',
      color: 'service',
      tab: 'Maintenance',
      openScreen: () => navigation.navigate('ServiceRecordForm', { vehicleId: vehicle.id }),
    },
    {
      label: 'Document',
      icon: 'camera',
      color: 'insurance',
      tab: 'Documents',
      openScreen: () => navigation.navigate('DocumentForm', { vehicleId: vehicle.id }),
    },
  ];
}

export function QuickAddSheet({
  currentTab,
  onClose,
}: {
  currentTab: keyof TabParams;
  onClose: () => void;
}): ReactNode {
  const hasVehicle = useActiveVehicle() !== null;
  const actions = useQuickActions();
  const sortedActions = [...actions].sort(
    (first, second) => Number(second.tab === currentTab) - Number(first.tab === currentTab),
  );

  return (
    <Sheet title="Quick add" onClose={onClose}>
      {!hasVehicle && (
        <AppText color="textMuted">Add a vehicle first, then log its costs and reminders here.</AppText>
      )}
      <ListGroup>
        {sortedActions.map(({ label, icon, color, openScreen }) => (
          <ListRow
            key={label}
            title={label}
            icon={icon}
            color={color}
            onPress={() => {
              onClose();
              openScreen();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
