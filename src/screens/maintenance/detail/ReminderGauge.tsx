import type { ReactNode } from 'react';
import { StyleSheet, View, type TextStyle } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ArcGauge } from '../../../components/charts/ArcGauge';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import type { ReminderOverview } from '../../../db/maintenance/reminderOverviewQuery';
import { joinDetails, joinLabels } from '../../../domain/common/text';
import {
  describeEstimate,
  describeRemainder,
  formatRemainder,
  getElapsedFraction,
} from '../../../domain/maintenance/dueDescription';
import { DUE_STATE_LABELS } from '../../../domain/maintenance/dueStatus';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { DUE_STATE_COLORS } from '../reminderAppearance';

const GAUGE_WIDTH = 204;
const GAUGE_STROKE_WIDTH = 16;
const MAX_VALUE_FONT_SIZE = 48;
const MAX_FULL_SIZE_VALUE_LENGTH = 5;

/** Scales a longer `value` down, so that it stays inside the arc. */
function getValueStyle(value: string): TextStyle {
  const fontSize = MAX_VALUE_FONT_SIZE * Math.min(1, MAX_FULL_SIZE_VALUE_LENGTH / value.length);
  return { fontSize, lineHeight: fontSize * 1.15 };
}

/** The reminder's state, and what remains until it is due. */
export function ReminderGauge({ vehicle, status }: ReminderOverview): ReactNode {
  const { reminder, state } = status;
  const formatter = useFormatter();
  const remainder = describeRemainder(status, vehicle.odometerUnit, formatter);
  const color = reminder.isDone ? 'success' : DUE_STATE_COLORS[state];
  const caption = joinDetails([
    reminder.vehicleId === null ? 'All vehicles' : vehicle.nickname,
    !reminder.isDone && describeEstimate(status, formatter),
  ]);
  const remainderText = !reminder.isDone && formatRemainder(remainder);

  return (
    <View
      accessible
      role="img"
      aria-label={joinLabels([DUE_STATE_LABELS[state], remainderText, caption])}
      style={styles.container}
    >
      <ArcGauge
        fraction={reminder.isDone ? 1 : getElapsedFraction(status)}
        color={color}
        width={GAUGE_WIDTH}
        strokeWidth={GAUGE_STROKE_WIDTH}
      >
        {reminder.isDone ? (
          <View style={styles.doneIcon}>
            <Icon name="check" color={color} size={56} />
          </View>
        ) : (
          <>
            <AppText variant="title" allowFontScaling={false} style={getValueStyle(remainder.value)}>
              {remainder.value}
            </AppText>
            <AppText color="textMuted" allowFontScaling={false} style={styles.unit}>
              {remainder.unit}
            </AppText>
          </>
        )}
      </ArcGauge>
      <View style={styles.stateRow}>
        <View>
          <Tag label={DUE_STATE_LABELS[state]} color={color} />
        </View>
        <AppText variant="caption" style={styles.caption}>
          {caption}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.extraLarge, paddingTop: SPACING.small },
  doneIcon: { marginBottom: 28 },
  unit: { maxWidth: 124, marginBottom: SPACING.small, fontSize: 19, lineHeight: 22, textAlign: 'center' },
  stateRow: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.small,
  },
  caption: { flexShrink: 1, textAlign: 'center' },
});
