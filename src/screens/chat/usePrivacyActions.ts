import { useDialogs } from '../../components/overlay/DialogProvider';
import { countChatMessages } from '../../db/chat/chatMessageRepository';
import { formatCount } from '../../domain/common/text';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { revokeConsent } from '../../services/chat/aiConsentService';
import { deleteChatHistory } from '../../services/chat/chatService';

interface PrivacyActions {
  /** Revokes at once, then offers to delete the history. */
  revokeConsent: () => Promise<void>;
  offerHistoryDeletion: () => Promise<void>;
}

export function usePrivacyActions(): PrivacyActions {
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();

  function offerHistoryDeletion(): Promise<void> {
    return runAction(async () => {
      const messageCount = await services.database.read(countChatMessages);
      if (messageCount === 0) return;
      const isConfirmed = await requestConfirmation({
        title: 'Delete chat history?',
        message: `This removes ${formatCount(messageCount, 'message')} from this phone. It can’t be undone.`,
        confirmLabel: 'Delete history',
        cancelLabel: 'Keep history',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteChatHistory(services);
      showSuccess('Chat history deleted');
    }, 'Couldn’t delete the chat history.');
  }

  return {
    offerHistoryDeletion,
    revokeConsent: () =>
      runAction(async () => {
        await revokeConsent(services);
        showSuccess('Consent revoked');
        await offerHistoryDeletion();
      }),
  };
}
