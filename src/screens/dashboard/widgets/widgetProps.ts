import type { Vehicle } from '../../../domain/vehicles/vehicle';

export interface WidgetProps {
  vehicle: Vehicle;
}
