import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { listAudioDevices } from '../../db/sound/soundRepository';
import { includesCarDevice } from '../../domain/sound/audioOutputs';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import { useSoundState } from '../sound/useSoundState';
import { DrivingText } from './DrivingText';

const CLOCK_INTERVAL_MS = 1000;

function useTimeText(): string {
  const { clock } = useServices();
  const { formatTime } = useFormatter();
  const [timeText, setTimeText] = useState(() => formatTime(clock.getNow()));

  useEffect(() => {
    const timer = setInterval(() => setTimeText(formatTime(clock.getNow())), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [clock, formatTime]);

  return timeText;
}

/** The time, the vehicle, and whether a car is connected. */
export function DrivingStatus({
  vehicle,
  isInline,
}: {
  vehicle: Vehicle | null;
  isInline: boolean;
}): ReactNode {
  const [time, dayPeriod] = useTimeText().split(' ');
  const { connectedDeviceNames } = useSoundState();
  const devicesQuery = useQuery(listAudioDevices);
  const isConnected =
    devicesQuery.status === 'loaded' && includesCarDevice(connectedDeviceNames, devicesQuery.data);

  return (
    <View accessible style={isInline && styles.inlineStatus}>
      <View style={styles.line}>
        <DrivingText size="figure">{time}</DrivingText>
        {dayPeriod && <DrivingText size="caption">{dayPeriod}</DrivingText>}
      </View>
      <View style={[styles.line, styles.shrinkable]}>
        <DrivingText size="caption" numberOfLines={1} style={styles.shrinkable}>
          {vehicle?.nickname ?? 'Driving Mode'}
        </DrivingText>
        {isConnected && (
          <>
            <DrivingText size="caption">·</DrivingText>
            <DrivingText size="caption" color="parking">
              Connected
            </DrivingText>
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  inlineStatus: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.extraLarge,
    paddingHorizontal: SPACING.small,
  },
  line: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'center', gap: 6 },
  shrinkable: { flexShrink: 1 },
});
