import { useDialogs } from '../../components/overlay/DialogProvider';
import type { VehicleDocument } from '../../domain/documents/document';
import { suggestRenewalDate } from '../../domain/documents/documentExpiry';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useAppNavigation } from '../../navigation/routes';

/** Returns a function that offers to enter a document's new expiry date, and resolves to whether its form opened. */
export function useRenewalOffer(): (vehicle: Vehicle, document: VehicleDocument) => Promise<boolean> {
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const today = useToday();

  return async function offerRenewal(vehicle, document) {
    const isAccepted = await requestConfirmation({
      title: `Renewed “${document.title}”?`,
      message: 'Enter its new expiry date to be reminded next time. You can replace its pages too.',
      confirmLabel: 'Enter new expiry date',
      cancelLabel: 'Not now',
    });
    if (!isAccepted) return false;
    const renewalDate = suggestRenewalDate(document.expiryDate ?? today, today);
    navigation.push('DocumentForm', { vehicleId: vehicle.id, documentId: document.id, renewalDate });
    return true;
  };
}
