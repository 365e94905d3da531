import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { TextButton } from '../../components/TextButton';
import { joinDetails, joinLabels } from '../../domain/common/text';
import {
  getNextDate,
  getRepeatInterval,
  hasEnded,
  REPEAT_INTERVAL_LABELS,
  type RecurringExpense,
} from '../../domain/recurring/recurringExpense';
import { useVehicle } from '../../hooks/useAppState';
import { useFeedback } from '../../hooks/useFeedback';
import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { stopRecurringExpense } from '../../services/recurring/recurringExpenseService';
import { getCategoryAppearance } from '../expenses/categoryAppearance';

interface RecurringExpenseCardProps {
  series: RecurringExpense;
  showsVehicle: boolean;
}

export function RecurringExpenseCard({ series, showsVehicle }: RecurringExpenseCardProps): ReactNode {
  const services = useServices();
  const navigation = useAppNavigation();
  const vehicle = useVehicle(series.vehicleId);
  const { formatDate, formatMoney } = useFormatter();
  const { requestConfirmation } = useDialogs();
  const { runAction, showSuccess } = useFeedback();
  const { label, icon, color } = getCategoryAppearance(series.category, null);
  const title = series.note ?? label;
  const isActive = !hasEnded(series);
  const nextDateText = formatDate(getNextDate(series));

  async function confirmAndStopSeries(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Stop repeating?',
      message: `${formatMoney(series)} won’t be added on ${nextDateText} or later. Earlier payments stay in your list.`,
      confirmLabel: 'Stop',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await stopRecurringExpense(services, series.id);
    showSuccess('Recurring expense stopped');
  }

  return (
    <ListGroup>
      <ListRow
        title={title}
        amount={formatMoney(series)}
        caption={joinDetails([
          showsVehicle && vehicle?.nickname,
          REPEAT_INTERVAL_LABELS[getRepeatInterval(series)],
          isActive ? `next ${nextDateText}` : `last ${formatDate(series.lastOccurrenceDate)}`,
        ])}
        tag={
          isActive && series.endDate
            ? { label: `Until ${formatDate(series.endDate)}`, color: 'info' }
            : undefined
        }
        icon={icon}
        trailing={null}
        color={isActive ? color : 'textMuted'}
        onPress={() => navigation.navigate('RecurringExpenseForm', { recurringExpenseId: series.id })}
      />
      {isActive && (
        <TextButton
          isPadded
          label="Stop repeating"
          accessibilityLabel={joinLabels(['Stop repeating', title])}
          icon="stop-circle"
          color="textMuted"
          onPress={() => runAction(confirmAndStopSeries)}
        />
      )}
    </ListGroup>
  );
}
