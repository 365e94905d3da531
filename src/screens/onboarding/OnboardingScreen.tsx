import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ArcGauge } from '../../components/charts/ArcGauge';
import { RadialFill } from '../../components/GradientFill';
import { ListRow, RowContent } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { VehicleDrawing } from '../../components/VehicleDrawing';
import { Wordmark } from '../../components/Wordmark';
import { useServices } from '../../hooks/useRuntime';
import { useSaveSettings } from '../../hooks/useSaveSettings';
import type { ScreenProps, StackParams } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';
import { RestoreFlow } from '../backup/RestoreFlow';
import { useRestoreArchive } from '../backup/useRestoreArchive';

const MIN_HEIGHT_FOR_LARGE_ILLUSTRATION = 720;

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const palette = usePalette();
  const services = useServices();
  const restoreArchive = useRestoreArchive();
  const saveSettings = useSaveSettings();
  const isTall = useWindowDimensions().height >= MIN_HEIGHT_FOR_LARGE_ILLUSTRATION;
  const gaugeWidth = isTall ? 296 : 150;

  async function finishOnboarding(routeNames: (keyof StackParams)[]): Promise<void> {
    await saveSettings({ hasCompletedOnboarding: true });
    navigation.reset({ routes: routeNames.map((name) => ({ name })) });
  }

  return (
    <Screen
      header={<Wordmark />}
      footer={
        <View>
          <Button label="Add your first vehicle" onPress={() => finishOnboarding(['Tabs', 'VehicleForm'])} />
          <Button label="Skip" variant="plain" onPress={() => finishOnboarding(['Tabs'])} />
        </View>
      }
    >
      <View style={[styles.illustration, isTall && styles.largeIllustration]}>
        <RadialFill color={palette.accent} />
        <ArcGauge fraction={0.72} color="accent" width={gaugeWidth} sweepDegrees={190}>
          <VehicleDrawing bodyType="sedan" color="white" width={gaugeWidth * 0.74} />
        </ArcGauge>
      </View>
      <AppText role="heading" variant={isTall ? 'hero' : 'heading'}>
        Everything about your car, in one place
      </AppText>
      <View style={styles.benefits}>
        <RowContent
          icon="bell"
          color="warning"
          title="Never miss a service"
          caption="Reminders by date or distance"
        />
        <RowContent
          icon="wallet"
          color="info"
          title="Know what it costs"
          caption="Fuel, repairs and everything else"
        />
        <RowContent
          icon="lock"
          color="success"
          title="Keep your papers with you"
          caption="Stored on this phone. No account."
        />
        <RestoreFlow adapters={services} onRestore={restoreArchive}>
          {(startRestore) => (
            <ListRow
              icon="history"
              color="textMuted"
              title="Restore from an export"
              caption="Coming from another phone?"
              onPress={startRestore}
            />
          )}
        </RestoreFlow>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', justifyContent: 'center' },
  largeIllustration: { flexGrow: 1, minHeight: 190, maxHeight: 280 },
  benefits: { marginHorizontal: -SPACING.large },
});
