import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, CARD_PADDING } from '../../../components/Card';
import { ArcGauge } from '../../../components/charts/ArcGauge';
import { Tag, TagRow } from '../../../components/Tag';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import { listDueStatuses } from '../../../db/maintenance/reminderRepository';
import { capitalizeText, joinDetails, joinLabels } from '../../../domain/common/text';
import {
  describeDuePoint,
  describeEstimate,
  describeRemainder,
  formatRemainder,
  getElapsedFraction,
} from '../../../domain/maintenance/dueDescription';
import { DUE_STATE_LABELS, type DueStatus } from '../../../domain/maintenance/dueStatus';
import { useToday } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuery } from '../../../hooks/useQuery';
import { useAppNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';
import { useIsNarrowLayout, useIsSingleColumnLayout } from '../../../theme/useScaledWidth';
import { DUE_STATE_COLORS } from '../../maintenance/reminderAppearance';
import type { WidgetProps } from './widgetProps';
import { WidgetQueryView } from './WidgetQueryView';

const MAX_LARGE_VALUE_LENGTH = 4;

function NoReminderCard({ vehicle }: WidgetProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card isPadded={false}>
      <View style={styles.body}>
        <AppText variant="label">Next reminder</AppText>
        <AppText variant="heading">No reminders set</AppText>
        <AppText variant="caption">Get reminded of oil changes, inspections and renewals.</AppText>
      </View>
      <TextButton
        isPadded
        label="Set up maintenance plan"
        icon="tasks"
        onPress={() => navigation.navigate('MaintenancePlan', { vehicleId: vehicle.id })}
      />
    </Card>
  );
}

function NextReminderCard({ vehicle, status }: WidgetProps & { status: DueStatus }): ReactNode {
  const { reminder, state } = status;
  const navigation = useAppNavigation();
  const routeParams = { vehicleId: vehicle.id, reminderId: reminder.id };
  const formatter = useFormatter();
  const gaugeWidth = useIsNarrowLayout() ? 100 : 114;
  const hasGauge = !useIsSingleColumnLayout();
  const remainder = describeRemainder(status, vehicle.odometerUnit, formatter);
  const remainderText = formatRemainder(remainder);
  const duePoint = joinDetails([
    capitalizeText(describeDuePoint(status, vehicle.odometerUnit, formatter)),
    describeEstimate(status, formatter),
  ]);
  const color = DUE_STATE_COLORS[state];

  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityLabel={joinLabels([
          'Next reminder',
          reminder.title,
          DUE_STATE_LABELS[state],
          remainderText,
          duePoint,
        ])}
        onPress={() => navigation.navigate('ReminderDetail', routeParams)}
        style={[styles.body, hasGauge && { paddingRight: gaugeWidth + SPACING.extraLarge }]}
      >
        <TagRow>
          <AppText variant="label">Next reminder</AppText>
          <Tag label={DUE_STATE_LABELS[state]} color={color} />
        </TagRow>
        <AppText variant="heading" numberOfLines={2}>
          {reminder.title}
        </AppText>
        {!hasGauge && <AppText variant="strong">{remainderText}</AppText>}
        <AppText variant="caption">{duePoint}</AppText>
      </Touchable>
      <View style={styles.action}>
        <TextButton
          isPadded
          label="Mark done"
          icon="check"
          onPress={() => navigation.navigate('ServiceRecordForm', routeParams)}
        />
      </View>
      {hasGauge && (
        <View style={styles.gauge}>
          <ArcGauge fraction={getElapsedFraction(status)} color={color} width={gaugeWidth}>
            <AppText
              variant={remainder.value.length > MAX_LARGE_VALUE_LENGTH ? 'subheading' : 'title'}
              allowFontScaling={false}
            >
              {remainder.value}
            </AppText>
            <AppText variant="small" color="textMuted" allowFontScaling={false} style={styles.gaugeUnit}>
              {remainder.unit}
            </AppText>
          </ArcGauge>
        </View>
      )}
    </Card>
  );
}

export function NextReminderWidget({ vehicle }: WidgetProps): ReactNode {
  const today = useToday();
  const query = useQuery(useCallback((sql) => listDueStatuses(sql, vehicle, today), [vehicle, today]));
  return (
    <WidgetQueryView query={query} placeholderHeight={129}>
      {([status]) =>
        status && status.state !== 'done' ? (
          <NextReminderCard vehicle={vehicle} status={status} />
        ) : (
          <NoReminderCard vehicle={vehicle} />
        )
      }
    </WidgetQueryView>
  );
}

const styles = StyleSheet.create({
  body: { ...CARD_PADDING, paddingBottom: 0, gap: 2 },
  action: { alignSelf: 'flex-start' },
  gauge: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: SPACING.large,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  gaugeUnit: { maxWidth: 72, marginBottom: SPACING.tiny, lineHeight: 13, textAlign: 'center' },
});
