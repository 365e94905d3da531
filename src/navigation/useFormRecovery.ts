import { StackActions } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../hooks/useRuntime';
import type { RecoveryParams } from '../screens/common/useFormDraft';
import { recoverForm } from '../services/common/recoverForm';
import { useAppNavigation } from './routes';

/** Reopens the form that was waiting for a picker when Android ended the app. */
export function useFormRecovery(): void {
  const navigation = useAppNavigation();
  const services = useServices();

  useEffect(() => {
    async function reopenForm(): Promise<void> {
      const recoveredForm = await recoverForm(services);
      if (!recoveredForm) return;
      const params: RecoveryParams = { ...recoveredForm.routeParams, recoveredForm };
      navigation.dispatch(StackActions.push(recoveredForm.routeName, params));
    }

    reopenForm().catch(services.system.logError);
  }, [navigation, services]);
}
