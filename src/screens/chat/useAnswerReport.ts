import { useEffect, useRef, useState } from 'react';
import type { ChatFailureReason, ChatMessage } from '../../domain/chat/chat';
import type { ReportReason } from '../../domain/chat/chatApi';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { reportAnswer } from '../../services/chat/reportService';

interface AnswerReportState {
  isSending: boolean;
  /** The cause of the last failed attempt. */
  failureReason: ChatFailureReason | null;
  sendReport: (reason: ReportReason) => Promise<void>;
}

/** Sends a report of `answer`, one request at a time. Unmounting aborts the request in flight. */
export function useAnswerReport(answer: ChatMessage, onReceived: () => void): AnswerReportState {
  const services = useServices();
  const { runAction, showSuccess } = useFeedback();
  const [isSending, setIsSending] = useState(false);
  const [failureReason, setFailureReason] = useState<ChatFailureReason | null>(null);
  const abortControllerRef = useRef<AbortController | null>(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function sendReport(reason: ReportReason): Promise<void> {
    if (abortControllerRef.current) return;
    const abortController = new AbortController();
    abortControllerRef.current = abortController;
    setIsSending(true);
    setFailureReason(null);

    await runAction(async () => {
      const result = await reportAnswer(services, answer, reason, abortController.signal);
      if (result?.status === 'failed') setFailureReason(result.reason);
      if (result?.status === 'received') {
        showSuccess('Report sent. Thank you.');
        onReceived();
      }
    });

    abortControllerRef.current = null;
    setIsSending(false);
  }

  return { isSending, failureReason, sendReport };
}
