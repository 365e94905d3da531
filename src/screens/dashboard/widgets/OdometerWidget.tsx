import { useCallback, type ReactNode } from 'react';
import { getOdometerSummary, type OdometerSummary } from '../../../db/odometer/odometerSummaryQuery';
import { useToday } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuery } from '../../../hooks/useQuery';
import { useAppNavigation } from '../../../navigation/routes';
import { FigureTile } from './FigureTile';
import type { WidgetProps } from './widgetProps';
import { WidgetQueryView } from './WidgetQueryView';

export function OdometerWidget({ vehicle }: WidgetProps): ReactNode {
  const navigation = useAppNavigation();
  const { formatDate, formatDistance, formatNumber } = useFormatter();
  const today = useToday();
  const query = useQuery(useCallback((sql) => getOdometerSummary(sql, vehicle, today), [vehicle, today]));

  function getCaption({ lastReadingDate, dailyDistance, needsNewReading }: OdometerSummary): string {
    if (lastReadingDate === null) return 'No reading yet';
    if (needsNewReading) return 'Time for a new reading';
    if (dailyDistance !== null) return `About ${formatDistance(dailyDistance, vehicle.odometerUnit)} a day`;
    return `Updated ${lastReadingDate === today ? 'today' : formatDate(lastReadingDate)}`;
  }

  return (
    <WidgetQueryView query={query} placeholderHeight={133}>
      {(summary) => (
        <FigureTile
          gradient="slate"
          title="Odometer"
          value={vehicle.odometer === null ? '–' : formatNumber(vehicle.odometer)}
          unit={vehicle.odometerUnit}
          caption={getCaption(summary)}
          onPress={() => navigation.navigate('OdometerHistory', { vehicleId: vehicle.id })}
          action={{
            label: 'Update',
            accessibilityLabel: 'Update odometer',
            icon: summary.needsNewReading ? 'exclamation-circle' : 'road',
            onPress: () => navigation.navigate('OdometerForm', { vehicleId: vehicle.id }),
          }}
        />
      )}
    </WidgetQueryView>
  );
}
