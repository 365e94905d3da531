import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { RowContent, type RowContentProps } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { Wordmark } from '../../components/Wordmark';
import { useServices } from '../../hooks/useRuntime';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import type { ScreenProps, StackParams } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { RecoveredPhotosBanner } from '../backup/RecoveredPhotosBanner';
import { RestoreFlow } from '../backup/RestoreFlow';
import { useRestoreArchive } from '../backup/useRestoreArchive';
import { VehicleHero } from '../vehicles/VehicleHero';

const MIN_HEIGHT_FOR_LARGE_LAYOUT = 760;

const BENEFITS: RowContentProps[] = [
  { icon: 'bell', color: 'warning', title: 'Never miss a service', caption: 'Reminders by date or distance' },
  {
    icon: 'wallet',
    color: 'info',
    title: 'Know what it costs',
    caption: 'Fuel, repairs and everything else',
  },
  {
    icon: 'lock',
    color: 'success',
    title: 'Keep your papers with you',
    caption: 'Stored on this phone. No account.',
  },
  {
    icon: 'volume-up',
    color: 'insurance',
    title: 'Hear it say hello',
    caption: 'Your sound, when the car connects',
  },
];

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const services = useServices();
  const restoreArchive = useRestoreArchive();
  const saveSettings = useSaveSettings();
  const isNarrow = useIsNarrowLayout();
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_LAYOUT;

  async function finishOnboarding(routeNames: (keyof StackParams)[]): Promise<void> {
    await saveSettings({ hasCompletedOnboarding: true });
    navigation.reset({ routes: routeNames.map((name) => ({ name })) });
  }

  const header = (
    <View style={styles.header}>
      <Wordmark />
      <Button label="Skip" variant="plain" onPress={() => finishOnboarding(['Tabs'])} />
    </View>
  );
  const footer = (
    <>
      <Button label="Add your first vehicle" onPress={() => finishOnboarding(['Tabs', 'VehicleForm'])} />
      <View style={styles.secondaryActions}>
        <TextButton
          label={isNarrow ? 'Import' : 'Import history'}
          accessibilityLabel="Import history"
          icon="file-import"
          onPress={() => finishOnboarding(['Tabs', 'Import'])}
        />
        <RestoreFlow adapters={services} onRestore={restoreArchive}>
          {(startRestore) => (
            <TextButton
              label={isNarrow ? 'Restore' : 'Restore from an export'}
              accessibilityLabel="Restore from an export"
              icon="history"
              onPress={startRestore}
            />
          )}
        </RestoreFlow>
      </View>
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <RecoveredPhotosBanner />
      <View style={styles.picture}>
        <VehicleHero
          vehicle={{ bodyType: 'sedan', color: 'amber' }}
          photo={null}
          maxDrawingWidth={isTall ? 342 : 180}
        />
      </View>
      <AppText role="heading" variant={isTall ? 'hero' : 'heading'}>
        Everything about your car, in one place
      </AppText>
      <View style={styles.benefits}>
        {BENEFITS.map((benefit) => (
          <RowContent key={benefit.title} {...benefit} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginRight: -SPACING.large,
    marginVertical: -SPACING.tiny,
  },
  picture: { flexGrow: 1, maxHeight: 280, justifyContent: 'center' },
  benefits: { marginHorizontal: -SPACING.large, marginBottom: -SPACING.extraLarge },
  secondaryActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.large,
  },
});
