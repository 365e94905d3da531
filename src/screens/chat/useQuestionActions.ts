import { AccessibilityInfo } from 'react-native';
import type { ChatMessage } from '../../domain/chat/chat';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import type { ChatResult } from '../../platform/chatClient';
import { retryQuestion, sendQuestion, stopQuestion } from '../../services/chat/chatService';
import { describeChatFailure } from './failureMessages';

interface QuestionActions {
  sendQuestion: (text: string, onStored?: () => void) => Promise<void>;
  retryQuestion: (question: ChatMessage) => Promise<void>;
  stopRequest: () => Promise<void>;
}

export function useQuestionActions(): QuestionActions {
  const services = useServices();
  const { runAction } = useFeedback();

  function runRequest(startRequest: () => Promise<ChatResult | null>): Promise<void> {
    return runAction(async () => {
      const result = await startRequest();
      if (!result) return;
      AccessibilityInfo.announceForAccessibility(
        result.status === 'replied' ? result.text : describeChatFailure(result.reason),
      );
    }, 'Couldn’t save the message. Check your phone’s free storage.');
  }

  return {
    sendQuestion: (text, onStored) => runRequest(() => sendQuestion(services, text, onStored)),
    retryQuestion: (question) => runRequest(() => retryQuestion(services, question)),
    stopRequest: () => runAction(() => stopQuestion(services)),
  };
}
