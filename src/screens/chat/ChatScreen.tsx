import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { getAiConsent } from '../../db/chat/aiConsentRepository';
import { findPendingMessageId, listLatestChatMessages } from '../../db/chat/chatMessageRepository';
import type { SqlReader } from '../../db/database';
import type { AiConsent } from '../../domain/chat/chat';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { ConsentBanner } from './ConsentBanner';
import { ConsentSheet } from './ConsentSheet';
import { MessageComposer } from './MessageComposer';
import { MessageList } from './MessageList';
import { StarterQuestions } from './StarterQuestions';
import { usePrivacyActions } from './usePrivacyActions';

interface Conversation {
  consent: AiConsent;
  isAwaitingReply: boolean;
}

async function loadConversation(sql: SqlReader): Promise<Conversation> {
  return {
    consent: await getAiConsent(sql),
    isAwaitingReply: (await findPendingMessageId(sql)) !== null,
  };
}

/** The consent banner, and the sheet, which opens by itself when the screen is entered without consent. */
function ConsentControls({ consent, providerName }: { consent: AiConsent; providerName: string }): ReactNode {
  const navigation = useAppNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(!consent.isGranted);

  function declineConsent(): void {
    setIsSheetOpen(false);
    navigation.popTo('Settings');
  }

  return isSheetOpen ? (
    <ConsentSheet
      providerName={providerName}
      onGranted={() => setIsSheetOpen(false)}
      onDecline={declineConsent}
    />
  ) : (
    <ConsentBanner
      consent={consent}
      providerName={providerName}
      onRequestConsent={() => setIsSheetOpen(true)}
    />
  );
}

function ConversationScreen({ providerName }: { providerName: string }): ReactNode {
  const { offerHistoryDeletion } = usePrivacyActions();
  const query = useQuery(loadConversation);
  const { query: messagesQuery, loadNextPage } = usePagedQuery(listLatestChatMessages);
  const conversation = query.status === 'loaded' ? query.data : null;

  const deleteButton = messagesQuery.status === 'loaded' && messagesQuery.data.length > 0 && (
    <IconButton icon="trash" accessibilityLabel="Delete chat history" onPress={offerHistoryDeletion} />
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <StackHeader title="AI Chat" action={deleteButton} />
          {conversation && <ConsentControls consent={conversation.consent} providerName={providerName} />}
        </>
      }
      footer={
        <MessageComposer
          hasConsent={conversation?.consent.isGranted ?? false}
          isAwaitingReply={conversation?.isAwaitingReply ?? false}
        />
      }
    >
      <QueryView query={query}>
        {({ consent, isAwaitingReply }) => (
          <QueryView query={messagesQuery}>
            {(messages) =>
              messages.length === 0 ? (
                <StarterQuestions canAsk={consent.isGranted} />
              ) : (
                <MessageList
                  messages={[...messages].reverse()}
                  canRetry={consent.isGranted && !isAwaitingReply}
                  canReport={consent.isGranted}
                  onStartReached={loadNextPage}
                />
              )
            }
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

export function ChatScreen({ navigation }: ScreenProps<'Chat'>): ReactNode {
  const { chatClient } = useServices();
  if (chatClient) return <ConversationScreen providerName={chatClient.providerName} />;
  return (
    <Screen header={<StackHeader title="AI Chat" />}>
      <EmptyState
        icon="comment-slash"
        title="AI Chat is unavailable"
        message="This version of Dashkeep has no AI service. Everything else works as usual."
        action={{ label: 'Back to Settings', variant: 'secondary', onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
