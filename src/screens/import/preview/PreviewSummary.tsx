import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Figure } from '../../../components/Figure';
import { RowContent } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Tag } from '../../../components/Tag';
import { sumByCurrency } from '../../../domain/common/money';
import { formatCount, joinDetails } from '../../../domain/common/text';
import type { HistoryEntry } from '../../../domain/history/historyEntry';
import { useSettings } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ImportPreview } from '../../../importer/importPreview';
import { getDateSpan } from '../../../importer/importSummary';
import { SPACING } from '../../../theme/metrics';
import { getCategoryAppearance } from '../../expenses/categoryAppearance';

interface TotalRowProps {
  title: string;
  category: 'fuel' | 'service';
  entries: HistoryEntry[];
}

function TotalRow({ title, category, entries }: TotalRowProps): ReactNode {
  const { formatMoney } = useFormatter();
  const { icon, color } = getCategoryAppearance(category, null);
  const amounts = entries.map(({ amountHundredths, currency }) => ({
    amountHundredths: amountHundredths ?? 0,
    currency,
  }));
  const [firstTotal, ...otherTotals] = sumByCurrency(amounts, useSettings().currency).map(formatMoney);
  if (entries.length === 0) return null;
  return (
    <RowContent
      icon={icon}
      color={color}
      title={title}
      caption={joinDetails([
        formatCount(entries.length, 'row'),
        ...otherTotals.map((total) => `plus ${total}`),
      ])}
      amount={firstTotal}
    />
  );
}

export function PreviewSummary({ preview }: { preview: ImportPreview }): ReactNode {
  const { appName, rows, plans } = preview;
  const { formatDate } = useFormatter();
  const { firstDate, lastDate } = getDateSpan(preview);
  const entries = plans.flatMap((plan) => plan.entries);
  return (
    <Card>
      <SectionHeader title="In this file" trailing={<Tag label={appName ?? 'Spreadsheet'} color="info" />} />
      <Figure value={String(rows.length)} unit={rows.length === 1 ? 'row' : 'rows'} maxFontSize={38} />
      <AppText variant="caption">
        {firstDate && lastDate
          ? [...new Set([firstDate, lastDate])].map(formatDate).join(' – ')
          : 'No row could be read. Check the skipped rows and the columns below.'}
      </AppText>
      <View style={styles.totals}>
        <TotalRow
          title="Fuel"
          category="fuel"
          entries={entries.filter(({ category }) => category === 'fuel')}
        />
        <TotalRow
          title="Service and other"
          category="service"
          entries={entries.filter(({ category }) => category !== 'fuel')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  totals: { marginHorizontal: -SPACING.large, marginTop: SPACING.tiny, marginBottom: -SPACING.tiny },
});
