import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag, TagRow, type TagProps } from '../../components/Tag';
import { getYear, type DateRange } from '../../domain/common/calendarDate';
import { useFormatter } from '../../hooks/useFormatter';
import { SPACING } from '../../theme/metrics';

interface SpendingChangeProps {
  percentChange: number;
  previousRange: DateRange;
}

export function SpendingChange({ percentChange, previousRange }: SpendingChangeProps): ReactNode {
  const { formatDate, formatDay, formatNumber } = useFormatter();
  const formatStartDate =
    getYear(previousRange.startDate) === getYear(previousRange.endDate) ? formatDay : formatDate;

  function getTag(): TagProps {
    const percentText = `${formatNumber(Math.abs(percentChange), 0)}%`;
    if (percentChange > 0) return { label: `${percentText} more`, icon: 'arrow-up', color: 'warning' };
    if (percentChange < 0) return { label: `${percentText} less`, icon: 'arrow-down', color: 'success' };
    return { label: 'The same', color: 'info' };
  }

  return (
    <View accessible style={styles.change}>
      <TagRow>
        <Tag {...getTag()} />
        <AppText variant="caption">
          {percentChange === 0 ? 'as' : 'than'} {formatStartDate(previousRange.startDate)} –{' '}
          {formatDate(previousRange.endDate)}
        </AppText>
      </TagRow>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { marginVertical: SPACING.small },
});
