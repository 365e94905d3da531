import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconBadge } from '../../../components/IconBadge';
import { ScreenList } from '../../../components/ScreenList';
import { SectionHeader } from '../../../components/SectionHeader';
import type { YearTotal } from '../../../db/maintenance/serviceHistoryQueries';
import { getYear } from '../../../domain/common/calendarDate';
import { sumByCurrency } from '../../../domain/common/money';
import { joinDetails } from '../../../domain/common/text';
import { findDistanceBetween, type TimelineVisit } from '../../../domain/maintenance/timeline';
import type { Vehicle } from '../../../domain/vehicles/vehicle';
import { useFormatter } from '../../../hooks/useFormatter';
import { SPACING } from '../../../theme/metrics';
import { createStylesHook } from '../../../theme/theme';
import { useIsNarrowLayout, useIsSingleColumnLayout } from '../../../theme/useScaledWidth';
import { getMaintenanceAppearance } from '../reminderAppearance';
import { VisitCard } from './VisitCard';

interface TimelineItemProps {
  vehicle: Vehicle;
  visit: TimelineVisit;
  earlierVisit?: TimelineVisit;
}

function TimelineItem({ vehicle, visit, earlierVisit }: TimelineItemProps): ReactNode {
  const styles = useStyles();
  const { formatDistance } = useFormatter();
  const hasAxis = !useIsSingleColumnLayout();
  const badgeSize = useIsNarrowLayout() ? 32 : 40;
  const distance = earlierVisit ? findDistanceBetween(earlierVisit, visit) : null;
  return (
    <View style={styles.item}>
      {hasAxis && (
        <View style={styles.axis}>
          <IconBadge {...getMaintenanceAppearance(visit.jobs[0]?.title ?? '')} size={badgeSize} />
          {earlierVisit && <View style={styles.line} />}
        </View>
      )}
      <View style={styles.body}>
        <VisitCard vehicle={vehicle} visit={visit} />
        <View style={styles.gap}>
          {distance !== null && (
            <AppText variant="caption">{formatDistance(distance, vehicle.odometerUnit)} earlier</AppText>
          )}
        </View>
      </View>
    </View>
  );
}

function YearHeader({
  vehicle,
  year,
  totals,
}: {
  vehicle: Vehicle;
  year: number;
  totals: YearTotal[];
}): ReactNode {
  const styles = useStyles();
  const { formatMoney } = useFormatter();
  const yearTotals = sumByCurrency(
    totals.filter((total) => total.year === year),
    vehicle.currency,
  );
  return (
    <View style={styles.year}>
      <SectionHeader title={String(year)} value={joinDetails(yearTotals.map(formatMoney))} />
    </View>
  );
}

interface TimelineProps {
  vehicle: Vehicle;
  /** The newest first. */
  visits: TimelineVisit[];
  totals: YearTotal[];
  scrollResetKey: string;
  onEndReached: () => void;
}

export function Timeline({ vehicle, visits, totals, ...listProps }: TimelineProps): ReactNode {
  const years = visits.map(({ date }) => getYear(date));
  return (
    <ScreenList
      data={visits}
      keyExtractor={({ id }) => id}
      {...listProps}
      renderItem={({ item, index }) => (
        <View>
          {years[index] !== years[index - 1] && (
            <YearHeader vehicle={vehicle} year={getYear(item.date)} totals={totals} />
          )}
          <TimelineItem vehicle={vehicle} visit={item} earlierVisit={visits[index + 1]} />
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  year: { paddingBottom: SPACING.medium },
  item: { flexDirection: 'row', gap: SPACING.medium },
  axis: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: palette.border },
  body: { flex: 1 },
  gap: { paddingHorizontal: 14, paddingVertical: 7 },
}));
