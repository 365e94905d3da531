import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Icon } from '../../components/Icon';
import type { IconAppearance } from '../../components/IconBadge';
import { joinLabels } from '../../domain/common/text';
import { useActiveVehicle } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import { useSoundState } from '../sound/useSoundState';
import { DrivingButton, type DrivingAction } from './DrivingButton';
import { DrivingLayoutContext } from './drivingLayout';
import { DrivingStatus } from './DrivingStatus';
import { DrivingText } from './DrivingText';
import { useDrivingAction } from './useDrivingAction';

interface DrivingMenuProps {
  onLogFuel: () => void;
  onOpenChecklist: () => void;
  onExit: () => void;
}

const PARKED_CAPTION = 'When parked';

function MenuButton({
  label,
  caption,
  icon,
  color,
  onPress,
}: DrivingAction & IconAppearance & { caption?: string }): ReactNode {
  const { isCompact } = use(DrivingLayoutContext);
  return (
    <DrivingButton accessibilityLabel={joinLabels([label, caption])} onPress={onPress} style={styles.button}>
      <View style={styles.icon}>
        <Icon name={icon} color={color} size={isCompact ? 36 : 46} />
      </View>
      <View style={styles.fill}>
        <DrivingText size="title">{label}</DrivingText>
        {caption && <DrivingText size="caption">{caption}</DrivingText>}
      </View>
    </DrivingButton>
  );
}

function SoundButton(): ReactNode {
  const { soundPlayer } = useServices();
  const { playback, playSound } = useSoundState();
  const { error, runAction } = useDrivingAction();

  if (playback)
    return (
      <MenuButton
        label="Stop sound"
        icon="stop-circle"
        color="parking"
        onPress={() => soundPlayer.stopSound()}
      />
    );
  return (
    <MenuButton
      label="Play sound"
      caption={error ?? undefined}
      icon="volume-up"
      color={error ? 'danger' : 'parking'}
      onPress={() => runAction(playSound, 'Couldn’t play it')}
    />
  );
}

export function DrivingMenu({ onLogFuel, onOpenChecklist, onExit }: DrivingMenuProps): ReactNode {
  const { gap, isLandscape, padding } = use(DrivingLayoutContext);
  const vehicle = useActiveVehicle();
  const isElectric = vehicle?.fuelType === 'electric';
  const pairStyle = [styles.fill, isLandscape && styles.landscapePair, { gap }];

  return (
    <>
      <DrivingStatus isInline={isLandscape} />
      <View style={[styles.fill, { gap, marginTop: padding }]}>
        <View style={pairStyle}>
          <SoundButton />
          <MenuButton
            label={isElectric ? 'Log charging' : 'Log fuel'}
            caption={vehicle ? PARKED_CAPTION : 'No vehicle yet'}
            icon={isElectric ? 'charging-station' : 'gas-pump'}
            color={vehicle ? 'accent' : 'textMuted'}
            onPress={onLogFuel}
          />
        </View>
        <View style={pairStyle}>
          <MenuButton
            label="Checklist"
            caption={PARKED_CAPTION}
            icon="clipboard-check"
            color="success"
            onPress={onOpenChecklist}
          />
          <DrivingButton
            accessibilityLabel="Exit"
            variant="outline"
            onPress={onExit}
            style={[styles.button, styles.exitButton]}
          >
            <Icon name="times" color="textMuted" size={28} />
            <DrivingText size="title">Exit</DrivingText>
          </DrivingButton>
        </View>
      </View>
      <DoubleTapGuard />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  landscapePair: { flexDirection: 'row' },
  button: { flex: 1, flexDirection: 'row' },
  exitButton: { gap: SPACING.medium },
  icon: { width: '30%', alignItems: 'center' },
});
