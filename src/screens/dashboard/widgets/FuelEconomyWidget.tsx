import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, CARD_PADDING } from '../../../components/Card';
import { SectionHeader } from '../../../components/SectionHeader';
import { TextButton } from '../../../components/TextButton';
import { findAllTimeReport, findFuelReport } from '../../../db/fuel/fillQueries';
import { getPeriodRange } from '../../../domain/expenses/reportPeriod';
import { getMainEnergyType } from '../../../domain/fuel/fuelType';
import { useToday } from '../../../hooks/useAppState';
import { useQuery } from '../../../hooks/useQuery';
import { useAppNavigation } from '../../../navigation/routes';
import { EconomyTrend } from '../../fuel/EconomyTrend';
import { getFuelTerms } from '../../fuel/fuelTerms';
import type { WidgetProps } from './widgetProps';
import { WidgetQueryView } from './WidgetQueryView';

export function FuelEconomyWidget({ vehicle }: WidgetProps): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const query = useQuery(
    useCallback(
      async (sql) => {
        const range = getPeriodRange('sixMonths', today);
        const report = await findFuelReport(sql, vehicle, range);
        const allTimeReport =
          typeof report === 'string' ? await findAllTimeReport(sql, vehicle, range) : null;
        return { report: allTimeReport ?? report, title: allTimeReport ? 'All-time economy' : undefined };
      },
      [vehicle, today],
    ),
  );

  return (
    <WidgetQueryView query={query} placeholderHeight={240}>
      {({ report, title }) => (
        <Card isPadded={false}>
          <View style={styles.body}>
            {typeof report === 'object' ? (
              <EconomyTrend title={title} report={report} vehicle={vehicle} chartHeight={112} />
            ) : (
              <>
                <SectionHeader title="Fuel economy" />
                <AppText color="textMuted">{getFuelTerms(getMainEnergyType(vehicle)).advice[report]}</AppText>
              </>
            )}
          </View>
          <TextButton
            isPadded
            label="See running costs"
            icon="leaf"
            onPress={() => navigation.navigate('Tabs', { screen: 'Expenses', params: { segment: 'fuel' } })}
          />
        </Card>
      )}
    </WidgetQueryView>
  );
}

const styles = StyleSheet.create({
  body: { ...CARD_PADDING, paddingBottom: 0 },
});
