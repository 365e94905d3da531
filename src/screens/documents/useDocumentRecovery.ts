import { useEffect } from 'react';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { recoverDocumentForm } from '../../services/documents/documentDraft';

/** Reopens the document form after Android ended the app behind the camera or the photo library. */
export function useDocumentRecovery(): void {
  const navigation = useAppNavigation();
  const services = useServices();

  useEffect(() => {
    recoverDocumentForm(services)
      .then((recoveredForm) => recoveredForm && navigation.push('DocumentForm', recoveredForm))
      .catch(services.system.logError);
  }, [navigation, services]);
}
