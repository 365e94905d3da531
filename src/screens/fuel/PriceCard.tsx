import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Figure } from '../../components/Figure';
import { MenuButton } from '../../components/MenuButton';
import { SectionHeader } from '../../components/SectionHeader';
import { getCurrencyFractionDigits, type CurrencyCode } from '../../domain/common/money';
import { formatCount } from '../../domain/common/text';
import type { EnergyType } from '../../domain/fuel/energyType';
import { getEnergyUnit } from '../../domain/fuel/fuelUnit';
import { getPriceFractionDigits, type PriceHistory } from '../../domain/fuel/unitPrice';
import { useSettings } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';
import { DatedLineChart } from './DatedLineChart';
import { getFuelTerms } from './fuelTerms';
import { useFuelLabels } from './useFuelLabels';

interface PriceCardProps {
  histories: PriceHistory[];
  currency: CurrencyCode;
}

/** The price of a fuel over time. With several fuels, a menu selects one. */
export function PriceCard({ histories, currency }: PriceCardProps): ReactNode {
  const { volumeUnit } = useSettings();
  const { formatCompactNumber, formatNumber, formatNumberInput } = useFormatter();
  const { formatEnergyType } = useFuelLabels();
  const [selectedType, setSelectedType] = useState<EnergyType>();
  const history = histories.find(({ energyType }) => energyType === selectedType) ?? histories[0];
  const lastPurchase = history?.prices.at(-1);
  if (!history || !lastPurchase) return null;

  const { symbol, storedQuantityPerUnit } = getEnergyUnit(history.energyType, volumeUnit);
  const unit = `${currency}/${symbol}`;
  // The chart's values are in minor units, because the smallest step of its axis is 0.5.
  const minorUnitFactor = 10 ** getCurrencyFractionDigits(currency);

  function formatPrice(price: number): string {
    return formatNumber(price * storedQuantityPerUnit, getPriceFractionDigits(currency));
  }

  function formatTick(value: number): string {
    const price = value / minorUnitFactor;
    return price < 10_000 ? formatNumberInput(price, 3) : formatCompactNumber(price);
  }

  const fuelMenu = histories.length > 1 && (
    <View style={styles.menu}>
      <MenuButton
        label="Price of"
        options={histories.map(({ energyType }) => ({
          value: energyType,
          label: formatEnergyType(energyType),
        }))}
        value={history.energyType}
        onChange={setSelectedType}
      />
    </View>
  );

  return (
    <Card>
      <SectionHeader title="Last price" trailing={fuelMenu} />
      <Figure value={formatPrice(lastPurchase.price)} unit={unit} />
      <DatedLineChart
        key={history.energyType}
        subject={`Price over ${formatCount(history.prices.length, getFuelTerms(history.energyType).fillNoun)}`}
        points={history.prices.map(({ date, price }) => ({
          date,
          value: price * storedQuantityPerUnit * minorUnitFactor,
          text: `${formatPrice(price)} ${unit}`,
        }))}
        height={136}
        formatTick={formatTick}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  // The menu's touch target is taller than the header.
  menu: { marginVertical: -SPACING.medium },
});
