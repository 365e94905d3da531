import { useEffect } from 'react';
import { parseAppLink } from '../domain/driving/appLinks';
import { findActiveVehicle } from '../domain/vehicles/vehicle';
import { useRuntime } from '../hooks/useRuntime';
import { useAppNavigation } from './routes';

/** Opens the screen that a `dashkeep://` link or a car's connection asks for. An open form stays in the stack. */
export function useExternalNavigation(): void {
  const navigation = useAppNavigation();
  const { appStore, services, soundStore } = useRuntime();

  useEffect(() => {
    function openLink(url: string): void {
      const target = parseAppLink(url);
      const { vehicles, settings } = appStore.getState();
      const vehicle = findActiveVehicle(vehicles, settings.activeVehicleId);
      if (target === 'drive') {
        navigation.navigate('DrivingMode');
        soundStore.getState().startAutoPlay().catch(services.system.logError);
      } else if (target === 'fuel' && vehicle) {
        navigation.push('ExpenseForm', { vehicleId: vehicle.id });
      } else if (target !== null) {
        navigation.popTo('Tabs', { screen: 'Dashboard' });
      }
    }

    return services.system.subscribeToLinks(openLink);
  }, [appStore, navigation, services, soundStore]);

  useEffect(
    () =>
      soundStore.subscribe(({ lastConnection }, previousState) => {
        const isNewConnection = lastConnection !== previousState.lastConnection;
        if (isNewConnection && lastConnection?.opensDrivingMode)
          navigation.navigate('DrivingMode', { vehicleId: lastConnection.vehicleId });
      }),
    [navigation, soundStore],
  );
}
