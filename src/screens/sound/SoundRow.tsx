import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CheckIndicator } from '../../components/CheckRow';
import { IconBadge } from '../../components/IconBadge';
import { Touchable } from '../../components/Touchable';
import { joinLabels } from '../../domain/common/text';
import type { SoundId } from '../../domain/sound/soundSettings';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { useIsSingleColumnLayout } from '../../theme/useScaledWidth';
import type { SoundPreview } from './useSoundPreview';

interface SoundRowProps {
  soundId: SoundId;
  title: string;
  caption: string;
  /** Bar heights, in percent. */
  waveform?: number[];
  isSelected: boolean;
  preview: SoundPreview;
  onSelect: (soundId: SoundId) => void;
}

/** A preview button beside a radio button. */
export function SoundRow({
  soundId,
  title,
  caption,
  waveform,
  isSelected,
  preview,
  onSelect,
}: SoundRowProps): ReactNode {
  const styles = useStyles();
  const isSingleColumn = useIsSingleColumnLayout();
  const isPlaying = preview.playingSoundId === soundId;

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`${isPlaying ? 'Stop' : 'Play'} ${title}`}
        onPress={() => (isPlaying ? preview.stopPreview() : preview.playPreview(soundId))}
      >
        <IconBadge
          icon={isPlaying ? 'stop' : 'play'}
          color={isSelected || isPlaying ? 'accentText' : 'textMuted'}
          size={MIN_TOUCH_SIZE}
        />
      </Touchable>
      <Touchable
        role="radio"
        aria-checked={isSelected}
        accessibilityLabel={joinLabels([title, caption])}
        onPress={() => onSelect(soundId)}
        style={styles.radio}
      >
        <View style={styles.text}>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
        {waveform && !isSingleColumn && (
          <View style={styles.waveform}>
            {waveform.map((percent, index) => (
              <View
                key={index}
                style={[styles.bar, (isSelected || isPlaying) && styles.activeBar, { height: `${percent}%` }]}
              />
            ))}
          </View>
        )}
        <CheckIndicator role="radio" isChecked={isSelected} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingLeft: 14 },
  radio: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    padding: 10,
    paddingRight: SPACING.large,
  },
  text: { flex: 1 },
  waveform: {
    width: '32%',
    height: 24,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {
    width: 2,
    minHeight: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.textMuted,
    opacity: 0.4,
  },
  activeBar: { backgroundColor: palette.accent, opacity: 1 },
}));
