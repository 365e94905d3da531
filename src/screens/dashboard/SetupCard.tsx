import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { ListRow, type RowContentProps } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { TextButton } from '../../components/TextButton';
import { getCompletedFraction, type SetupProgress, type SetupStep } from '../../domain/dashboard/setup';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { dismissVehicleSetup } from '../../services/vehicles/vehicleService';
import { SPACING } from '../../theme/metrics';

const STEP_ROWS: Record<SetupStep, RowContentProps> = {
  plan: { title: 'Set up its maintenance plan', caption: 'About a minute', icon: 'wrench', color: 'warning' },
  insuranceCard: {
    title: 'Add the insurance card',
    caption: 'It stays on this phone',
    icon: 'camera',
    color: 'info',
  },
  sound: {
    title: 'Pick a connection sound',
    caption: 'Plays when the car connects',
    icon: 'volume-up',
    color: 'insurance',
  },
};

/** The remaining first steps for a new vehicle. */
export function SetupCard({ vehicle, progress }: { vehicle: Vehicle; progress: SetupProgress }): ReactNode {
  const vehicleId = vehicle.id;
  const navigation = useAppNavigation();
  const services = useServices();
  const { runAction } = useFeedback();
  const isComplete = progress.remainingSteps.length === 0;

  // Without the dismissal, the card would return when the owner later deletes the insurance card.
  useEffect(() => {
    if (isComplete) dismissVehicleSetup(services, vehicleId).catch(services.system.logError);
  }, [isComplete, services, vehicleId]);

  if (isComplete) return null;

  const stepActions: Record<SetupStep, () => void> = {
    plan: () => navigation.navigate('MaintenancePlan', { vehicleId }),
    insuranceCard: () => navigation.navigate('DocumentForm', { vehicleId, type: 'insurance' }),
    sound: () => navigation.navigate('ConnectionSound'),
  };

  return (
    <ListGroup>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="subheading" numberOfLines={2} style={styles.title}>
            {`Get ${vehicle.nickname} ready`}
          </AppText>
          <IconButton
            icon="times"
            variant="plain"
            accessibilityLabel="Dismiss setup"
            onPress={() => runAction(() => dismissVehicleSetup(services, vehicleId))}
          />
        </View>
        <ProgressBar fraction={getCompletedFraction(progress)} />
      </View>
      {progress.remainingSteps.map((step) => (
        <ListRow key={step} {...STEP_ROWS[step]} onPress={stepActions[step]} />
      ))}
      {!progress.hasImportedHistory && (
        <View style={styles.importRow}>
          <TextButton
            isPadded
            label="Import from Fuelio, Drivvo or a sheet"
            icon="file-import"
            onPress={() => navigation.navigate('Import')}
          />
        </View>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.large, paddingTop: SPACING.tiny, paddingBottom: SPACING.medium },
  titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.large },
  title: { flex: 1, marginVertical: SPACING.small },
  importRow: { paddingVertical: SPACING.tiny },
});
