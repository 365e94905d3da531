import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { Icon } from '../../components/Icon';
import type { IconAppearance } from '../../components/IconBadge';
import { joinLabels } from '../../domain/common/text';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { SPACING } from '../../theme/metrics';
import { useSoundState } from '../sound/useSoundState';
import { DrivingButton, type DrivingAction } from './DrivingButton';
import { DrivingLayoutContext } from './drivingLayout';
import { DrivingReminder } from './DrivingReminder';
import { DrivingStatus } from './DrivingStatus';
import { DrivingText } from './DrivingText';
import { useDrivingAction } from './useDrivingAction';

interface DrivingMenuProps {
  vehicle: Vehicle | null;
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

function SoundButton({ vehicleId }: { vehicleId?: string }): ReactNode {
  const { playback, playSound, stopSound } = useSoundState();
  const { error, runAction } = useDrivingAction();

  if (playback)
    return <MenuButton label="Stop sound" icon="stop-circle" color="parking" onPress={stopSound} />;
  return (
    <MenuButton
      label="Play sound"
      caption={error ?? undefined}
      icon="volume-up"
      color={error ? 'danger' : 'parking'}
      onPress={() => runAction(() => playSound({ vehicleId }), 'Couldn’t play it')}
    />
  );
}

export function DrivingMenu({ vehicle, onLogFuel, onOpenChecklist, onExit }: DrivingMenuProps): ReactNode {
  const { gap, isLandscape, padding } = use(DrivingLayoutContext);
  const isElectric = vehicle?.fuelType === 'electric';
  const pairStyle = [styles.fill, isLandscape && styles.landscapePair, { gap }];

  return (
    <>
      <DrivingStatus vehicle={vehicle} isInline={isLandscape} />
      <View style={[styles.fill, { gap, marginTop: padding }]}>
        {vehicle && <DrivingReminder vehicle={vehicle} />}
        <View style={pairStyle}>
          <SoundButton vehicleId={vehicle?.id} />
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
