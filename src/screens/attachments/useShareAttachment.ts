import type { Attachment } from '../../domain/attachments/attachment';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { shareAttachment } from '../../services/attachments/attachmentService';

/** Returns a function that opens the share sheet once for a double tap, and reports a failure. */
export function useShareAttachment(): (attachment: Attachment, title: string) => Promise<void> {
  const services = useServices();
  const { runAction } = useFeedback();
  const { runExclusively } = useExclusiveAction();
  return (attachment, title) =>
    runExclusively(() =>
      runAction(() => shareAttachment(services, attachment, title), 'The file couldn’t be shared.'),
    );
}
