import type { ReactNode } from 'react';
import type { ButtonProps } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Overlay } from '../../components/overlay/Overlay';
import { TaskProgress } from '../../components/TaskProgress';
import { TaskFailure } from './TaskFailure';
import type { TaskState } from './useArchiveTask';

interface TaskOverlayProps<Result> {
  accessibilityLabel: string;
  state: TaskState<Result>;
  icon: IconName;
  progressTitle: string;
  failureTitle: string;
  getFailureActions: (error: unknown) => ButtonProps[];
  isCancellable?: boolean;
  onClose: () => void;
  /** Renders the result of a task that has one. */
  children?: (result: Result) => ReactNode;
}

/** The props for a task that writes stored files to a ZIP file and shares it. */
export const FILE_SHARING_PROPS = {
  icon: 'file-archive',
  progressTitle: 'Packing your files',
  failureTitle: 'Couldn’t share the files',
} as const;

/** Covers the screen with the progress, the failure or the result of a task. */
export function TaskOverlay<Result>({
  accessibilityLabel,
  state,
  icon,
  progressTitle,
  failureTitle,
  getFailureActions,
  isCancellable = true,
  onClose,
  children,
}: TaskOverlayProps<Result>): ReactNode {
  if (state.status === 'idle') return null;
  const closeOverlay = state.status === 'running' && !isCancellable ? undefined : onClose;
  return (
    <Overlay accessibilityLabel={accessibilityLabel} onClose={() => closeOverlay?.()}>
      {state.status === 'running' && (
        <TaskProgress icon={icon} title={progressTitle} fraction={state.fraction} onCancel={closeOverlay} />
      )}
      {state.status === 'failed' && (
        <TaskFailure
          title={failureTitle}
          error={state.error}
          actions={getFailureActions(state.error)}
          onClose={onClose}
        />
      )}
      {state.status === 'succeeded' && children?.(state.result)}
    </Overlay>
  );
}
