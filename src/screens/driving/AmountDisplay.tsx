import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CurrencyCode } from '../../domain/common/money';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { DrivingText } from './DrivingText';

interface AmountDisplayProps {
  caption: string;
  /** Replaces `caption`. */
  error: string | null;
  /** The keypad's text, as `applyKey` returns it. */
  amountText: string;
  currency: CurrencyCode;
}

const MAX_FULL_SIZE_LENGTH = 6;

export function AmountDisplay({ caption, error, amountText, currency }: AmountDisplayProps): ReactNode {
  const { region } = useServices();
  const { formatNumber } = useFormatter();
  const [integerPart, ...fraction] = amountText.split('.');
  const figure = [formatNumber(Number(integerPart)), ...fraction].join(region.decimalSeparator);

  return (
    <View accessible aria-live="polite">
      <DrivingText
        size="caption"
        color={error ? 'danger' : undefined}
        numberOfLines={error ? 2 : 1}
        style={styles.caption}
      >
        {error ?? caption}
      </DrivingText>
      <View style={styles.amount}>
        <DrivingText
          size={figure.length > MAX_FULL_SIZE_LENGTH ? 'headline' : 'figure'}
          color={amountText ? 'text' : 'textMuted'}
        >
          {figure}
        </DrivingText>
        <DrivingText size="caption">{currency}</DrivingText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { textAlign: 'center' },
  amount: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'center',
    columnGap: 6,
  },
});
