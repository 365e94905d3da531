import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { joinLabels } from '../../domain/common/text';
import {
  describeDuePoint,
  describeEstimate,
  describeLimits,
  describeRemainder,
  formatRemainder,
  getElapsedFraction,
} from '../../domain/maintenance/dueDescription';
import { DUE_STATE_LABELS, type DueStatus } from '../../domain/maintenance/dueStatus';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppNavigation } from '../../navigation/routes';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/metrics';
import { useIsNarrowLayout } from '../../theme/useScaledWidth';
import { OdometerReviewBanner } from './OdometerReviewBanner';
import { DUE_STATE_COLORS, getMaintenanceIcon } from './reminderAppearance';
import { useReopenReminder } from './useReopenReminder';

export function ReminderCard({ vehicle, status }: { vehicle: Vehicle; status: DueStatus }): ReactNode {
  const { reminder, state } = status;
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const confirmAndReopenReminder = useReopenReminder();
  const isNarrow = useIsNarrowLayout();

  const routeParams = { vehicleId: vehicle.id, reminderId: reminder.id };
  const color = DUE_STATE_COLORS[state];
  const remainder = describeRemainder(status, vehicle.odometerUnit, formatter);
  const remainderText = reminder.isDone ? 'Completed' : formatRemainder(remainder);
  const duePoint = reminder.isDone
    ? `was due ${describeLimits(reminder, vehicle.odometerUnit, formatter)}`
    : (describeEstimate(status, formatter) ?? describeDuePoint(status, vehicle.odometerUnit, formatter));

  return (
    <Card>
      <View style={styles.row}>
        <Touchable
          accessibilityLabel={joinLabels([reminder.title, DUE_STATE_LABELS[state], remainderText, duePoint])}
          onPress={() => navigation.navigate('ReminderDetail', routeParams)}
          style={[styles.row, styles.body]}
        >
          {!isNarrow && <IconBadge icon={getMaintenanceIcon(reminder.title)} color={color} />}
          <View style={styles.body}>
            <AppText variant="emphasis" numberOfLines={2}>
              {reminder.title}
            </AppText>
            <AppText variant="caption">
              <AppText variant="captionStrong" color={color}>
                {remainderText}
              </AppText>
              {` · ${duePoint}`}
            </AppText>
          </View>
        </Touchable>
        {reminder.isDone ? (
          <IconButton
            icon="undo"
            variant="raised"
            accessibilityLabel={`Reopen ${reminder.title}`}
            onPress={() => confirmAndReopenReminder(reminder)}
          />
        ) : (
          <IconButton
            icon="check"
            variant="raised"
            accessibilityLabel={`Mark done: ${reminder.title}`}
            onPress={() => navigation.navigate('ServiceRecordForm', routeParams)}
          />
        )}
      </View>
      {!reminder.isDone && (
        <View style={styles.footer}>
          {status.needsOdometerReview ? (
            <OdometerReviewBanner {...routeParams} />
          ) : (
            <ProgressBar fraction={getElapsedFraction(status)} color={color} />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  body: { flex: 1 },
  footer: { marginTop: SPACING.medium },
});
