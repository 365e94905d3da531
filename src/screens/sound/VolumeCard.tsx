import Slider from '@react-native-community/slider';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';

interface VolumeCardProps {
  /** From 0 to 1. */
  volume: number;
  onChange: (volume: number) => void;
}

const STEP_PERCENT = 5;

export function VolumeCard({ volume, onChange }: VolumeCardProps): ReactNode {
  const palette = usePalette();
  const percent = Math.round(volume * 100);
  // The stored volume lags behind a drag, so passing it to the slider would pull the thumb back.
  const [initialPercent] = useState(percent);

  return (
    <Card>
      <View style={styles.row}>
        <AppText variant="strong">Volume</AppText>
        <AppText color="textMuted">{percent}%</AppText>
      </View>
      <View style={[styles.row, styles.sliderRow]}>
        <Icon name={percent === 0 ? 'volume-mute' : 'volume-down'} color="textMuted" />
        <Slider
          accessibilityLabel="Volume"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          value={initialPercent}
          maximumValue={100}
          step={STEP_PERCENT}
          tapToSeek
          // A screen reader's adjustment emits no `onSlidingComplete`.
          onValueChange={(newPercent) => onChange(newPercent / 100)}
          minimumTrackTintColor={palette.accent}
          maximumTrackTintColor={palette.border}
          thumbTintColor={palette.accent}
          style={styles.slider}
        />
        <Icon name="volume-up" color="textMuted" />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.small },
  sliderRow: { marginBottom: -SPACING.small },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
