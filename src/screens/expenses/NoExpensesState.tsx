import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { useActiveVehicle } from '../../hooks/useAppState';
import { useAppNavigation } from '../../navigation/routes';

export function NoExpensesState({ picture }: { picture: 'expenses' | 'spending' }): ReactNode {
  const navigation = useAppNavigation();
  const vehicle = useActiveVehicle();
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
