import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/Screen';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useAppNavigation } from '../../navigation/routes';
import { SPACING } from '../../theme/metrics';

/** The empty reminder list. */
export function PlanInvitation({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const navigation = useAppNavigation();
  const routeParams = { vehicleId: vehicle.id };
  return (
    <ScreenScrollView>
      <EmptyState
        picture="reminders"
        title="No reminders yet"
        message="Say when its last service was, and get the usual reminders in about a minute."
      >
        <View style={styles.actions}>
          <Button
            label="Set up maintenance plan"
            icon="wrench"
            onPress={() => navigation.navigate('MaintenancePlan', routeParams)}
          />
          <Button
            label="Add reminder"
            icon="plus"
            variant="secondary"
            onPress={() => navigation.navigate('ReminderForm', routeParams)}
          />
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.small, marginTop: SPACING.tiny },
});
