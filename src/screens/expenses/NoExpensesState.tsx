import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useActiveVehicle } from '../../hooks/useAppState';
import { useAppNavigation } from '../../navigation/routes';

interface NoExpensesStateProps {
  picture: 'expenses' | 'spending';
  /** The vehicle of a new expense. Null stands for the active vehicle. */
  vehicle: Vehicle | null;
}

export function NoExpensesState({ picture, vehicle: selectedVehicle }: NoExpensesStateProps): ReactNode {
  const navigation = useAppNavigation();
  const activeVehicle = useActiveVehicle();
  const vehicle = selectedVehicle ?? activeVehicle;
  return (
    <EmptyState
      picture={picture}
      title="No expenses yet"
      message="Log fuel, parking or a repair to see what driving costs you."
      action={
        vehicle
          ? {
              label: 'Add expense',
              icon: 'plus',
              onPress: () => navigation.navigate('ExpenseForm', { vehicleId: vehicle.id }),
            }
          : undefined
      }
    />
  );
}
