import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { getFailureMessage } from './archiveMessages';

/** The steps of a task replace each other inside one overlay, which screen readers do not report. */
export function useAnnouncement(text: string): void {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}

interface TaskProgressProps {
  icon: IconName;
  title: string;
  /** From 0 to 1. */
  fraction: number;
  onCancel: () => void;
}

export function TaskProgress({ icon, title, fraction, onCancel }: TaskProgressProps): ReactNode {
  const percent = Math.floor(fraction * 100);
  useAnnouncement(title);
  return (
    <Screen footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}>
      <EmptyState
        icon={icon}
        fraction={fraction}
        title={title}
        message="Keep Dashkeep open until it finishes."
      >
        <View
          accessible
          role="progressbar"
          aria-label={title}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <AppText variant="title" color="accentText" style={styles.percent}>
            {percent}%
          </AppText>
        </View>
      </EmptyState>
    </Screen>
  );
}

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

const styles = StyleSheet.create({
  percent: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
