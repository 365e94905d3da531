import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { formatCount, joinDetails, joinLabels } from '../../../domain/common/text';
import { formatVisitTitle } from '../../../domain/maintenance/serviceRecord';
import type { TimelineVisit } from '../../../domain/maintenance/timeline';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAppNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';

export function VisitCard({ vehicle, visit }: { vehicle: Vehicle; visit: TimelineVisit }): ReactNode {
  const { odometer, cost, workshop, attachmentCount } = visit;
  const navigation = useAppNavigation();
  const { formatAmount, formatDay, formatDistance, formatMoney, formatNumber } = useFormatter();
  const title = formatVisitTitle(visit);
  const dayText = formatDay(visit.date);
  // Without jobs, only the notes say what the visit was for.
  const caption = joinDetails([workshop, visit.jobs.length === 0 && visit.notes]);
  const isMistyped = visit.odometerMark === 'mistyped';
  const formatCost = cost?.currency === vehicle.currency ? formatAmount : formatMoney;

  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityLabel={joinLabels([
          title,
          cost && formatMoney(cost),
          dayText,
          odometer !== null && formatDistance(odometer, vehicle.odometerUnit),
          isMistyped && 'Looks mistyped',
          caption,
          attachmentCount > 0 && formatCount(attachmentCount, 'attachment'),
        ])}
        onPress={() =>
          navigation.navigate('ServiceRecordForm', { vehicleId: vehicle.id, serviceRecordId: visit.id })
        }
        style={styles.content}
      >
        <View style={[styles.row, styles.heading]}>
          <AppText variant="subheading" style={styles.text}>
            {odometer === null ? dayText : formatNumber(odometer)}
            {odometer !== null && (
              <AppText variant="unit" color="textMuted">{` ${vehicle.odometerUnit} · ${dayText}`}</AppText>
            )}
          </AppText>
          {cost && (
            <AppText variant="strong" style={styles.text}>
              {formatCost(cost)}
            </AppText>
          )}
        </View>
        <AppText numberOfLines={4}>{title}</AppText>
        {(caption !== '' || attachmentCount > 0) && (
          <View style={styles.row}>
            {caption !== '' && (
              <AppText variant="caption" numberOfLines={2} style={styles.text}>
                {caption}
              </AppText>
            )}
            {attachmentCount > 0 && (
              <View style={styles.attachments}>
                <Icon name="paperclip" color="textMuted" size={12} />
                <AppText variant="caption">{attachmentCount}</AppText>
              </View>
            )}
          </View>
        )}
        {isMistyped && <Tag label="Looks mistyped" color="warning" />}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: 3, paddingHorizontal: 14, paddingVertical: 11 },
  row: { flexDirection: 'row', alignItems: 'center', columnGap: SPACING.small },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
  text: { flexShrink: 1 },
  attachments: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
