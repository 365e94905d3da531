import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { getArchiveFailureMessage } from './archiveMessages';

interface TaskFailureProps {
  title: string;
  error: unknown;
  /** The first action is the primary one. */
  actions: ButtonProps[];
  onClose: () => void;
}

export function TaskFailure({ title, error, actions, onClose }: TaskFailureProps): ReactNode {
  const message = getArchiveFailureMessage(error);
  useAnnouncement(`${title}. ${message}`);
  return (
    <Screen
      footer={
        <>
          {actions.map((action, index) => (
            <Button key={action.label} {...action} variant={index === 0 ? 'primary' : 'secondary'} />
          ))}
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
