import { useEffect } from 'react';
import { useServices } from '../hooks/useRuntime';
import { recoverDocumentForm } from '../services/documents/documentDraft';
import { recoverVehicleForm } from '../services/vin/scanVin';
import { useAppNavigation } from './routes';

/** Reopens the form that was waiting for a photo when Android ended the app. */
export function useFormRecovery(): void {
  const navigation = useAppNavigation();
  const services = useServices();

  useEffect(() => {
    async function reopenForm(): Promise<void> {
      const documentForm = await recoverDocumentForm(services);
      if (documentForm) navigation.push('DocumentForm', documentForm);
      const vehicleForm = await recoverVehicleForm(services);
      if (vehicleForm) navigation.push('VehicleForm', vehicleForm);
    }

    reopenForm().catch(services.system.logError);
  }, [navigation, services]);
}
