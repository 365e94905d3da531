import type { Vehicle } from '../../../domain/vehicle';

export interface WidgetProps {
  vehicle: Vehicle;
}
