import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { Screen } from './Screen';
import { useAnnouncement } from './useAnnouncement';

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

const styles = StyleSheet.create({
  percent: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
