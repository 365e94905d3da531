import { useCallback, type ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { getOdometerSummary } from '../../db/odometer/odometerSummaryQuery';
import { listLatestFittingReadings } from '../../db/odometer/readingQueries';
import { joinDetails } from '../../domain/common/text';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useToday } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { QueryView } from '../common/QueryView';
import { OdometerChart } from './OdometerChart';

// About ten years of weekly fills.
const MAX_CHART_READING_COUNT = 500;

/** The current reading and the daily distance, above the chart. */
export function OdometerSummaryCard({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const { odometer, odometerUnit } = vehicle;
  const { formatDistance, formatNumber, formatRelativeDate } = useFormatter();
  const today = useToday();
  const query = useQuery(
    useCallback(
      async (sql) => ({
        ...(await getOdometerSummary(sql, vehicle, today)),
        readings: await listLatestFittingReadings(sql, vehicle.id, MAX_CHART_READING_COUNT),
      }),
      [vehicle, today],
    ),
  );
  if (odometer === null) return null;

  return (
    <QueryView query={query} isInline>
      {({ lastReadingDate, dailyDistance, readings }) => (
        <Card>
          <AppText variant="label">Current reading</AppText>
          <Figure value={formatNumber(odometer)} unit={odometerUnit} maxFontSize={38} />
          <AppText variant="caption">
            {joinDetails([
              lastReadingDate && formatRelativeDate(lastReadingDate),
              dailyDistance !== null && `about ${formatDistance(dailyDistance, odometerUnit)} a day`,
            ])}
          </AppText>
          <OdometerChart fittingReadings={readings} unit={odometerUnit} />
        </Card>
      )}
    </QueryView>
  );
}
