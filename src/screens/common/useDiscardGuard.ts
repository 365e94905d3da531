import { useEffect, useRef } from 'react';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { useAppNavigation } from '../../navigation/routes';

/** Asks before the screen is left while `hasChanges`. Returns a function that leaves without asking. */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useAppNavigation();
  const { requestConfirmation } = useDialogs();
  const isLeavingRef = useRef(false);

  useEffect(() => {
    if (!hasChanges) return;
    return navigation.addListener('beforeRemove', async (event) => {
      if (isLeavingRef.current) return;
      event.preventDefault();
      isLeavingRef.current = await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (isLeavingRef.current) navigation.dispatch(event.data.action);
    });
  }, [hasChanges, navigation, requestConfirmation]);

  return function leaveScreen() {
    isLeavingRef.current = true;
    navigation.goBack();
  };
}
