import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getFailureMessage } from './archiveMessages';

interface TaskFailureProps {
  title: string;
  error: unknown;
  retryLabel: string;
  onRetry: () => void;
  onClose: () => void;
}

export function TaskFailure({ title, error, retryLabel, onRetry, onClose }: TaskFailureProps): ReactNode {
  const message = getFailureMessage(error);
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen
      footer={
        <>
          <Button label={retryLabel} onPress={onRetry} />
          <Button label="Close" variant="secondary" onPress={onClose} />
        </>
      }
    >
      <EmptyState icon="file-archive" color="danger" title={title} message={message}>
        <Footnote icon="shield-alt" color="success" text="Nothing on this phone was changed." />
      </EmptyState>
    </Screen>
  );
}
