import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Button } from './Button';
import { ArcGauge } from './charts/ArcGauge';
import { Icon, type IconName } from './Icon';
import { IllustratedMessage } from './IllustratedMessage';
import { Screen } from './Screen';
import { useAnnouncement } from './useAnnouncement';

interface TaskProgressProps {
  icon: IconName;
  title: string;
  /** From 0 to 1. */
  fraction: number;
  /** Omitted for a task that cannot be cancelled. */
  onCancel?: () => void;
}

export function TaskProgress({ icon, title, fraction, onCancel }: TaskProgressProps): ReactNode {
  const percent = Math.floor(fraction * 100);
  useAnnouncement(title);
  return (
    <Screen footer={onCancel && <Button label="Cancel" variant="secondary" onPress={onCancel} />}>
      <IllustratedMessage
        illustration={
          <ArcGauge fraction={fraction} color="accent" width={156}>
            <View style={styles.icon}>
              <Icon name={icon} size={44} />
            </View>
          </ArcGauge>
        }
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
      </IllustratedMessage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  icon: { marginBottom: 18 },
  percent: { textAlign: 'center', fontVariant: ['tabular-nums'] },
});
