import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useRuntime';
import type { RecoveryParams } from '../screens/common/useFormDraft';
import { recoverForm } from '../services/common/recoverForm';
import { recoverDocumentForm } from '../services/documents/documentDraft';
import { useAppNavigation } from './routes';

/** Reopens the form that was waiting for a photo when Android ended the app. */
export function useFormRecovery(): void {
  const navigation = useAppNavigation();
  const services = useServices();

  useEffect(() => {
    async function reopenForm(): Promise<void> {
      const documentForm = await recoverDocumentForm(services);
      if (documentForm) navigation.push('DocumentForm', documentForm);
      const recoveredForm = documentForm ? null : await recoverForm(services);
      if (!recoveredForm) return;
      const params: RecoveryParams = { ...recoveredForm.routeParams, recoveredForm };
      navigation.dispatch(StackActions.push(recoveredForm.routeName, params));
    }

    reopenForm().catch(services.system.logError);
  }, [navigation, services]);
}
