import { useCallback, type ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { listRecurringExpenses } from '../../db/recurring/recurringExpenseRepository';
import { hasEnded } from '../../domain/recurring/recurringExpense';
import { useQuery } from '../../hooks/useQuery';
import { useAppNavigation } from '../../navigation/routes';

/** Opens the series of `vehicleId`, or without it those of all vehicles. It shows the number of active ones. */
export function RecurringExpensesLink({ vehicleId }: { vehicleId?: string }): ReactNode {
  const navigation = useAppNavigation();
  const query = useQuery(useCallback((sql) => listRecurringExpenses(sql, vehicleId), [vehicleId]));
  const activeCount = query.status === 'loaded' ? query.data.filter((series) => !hasEnded(series)).length : 0;
  return (
    <ListGroup>
      <ListRow
        title="Recurring expenses"
        value={activeCount > 0 ? String(activeCount) : undefined}
        leading={<Icon name="redo" color="accentText" size={14} />}
        onPress={() => navigation.navigate('RecurringExpenses', { vehicleId })}
      />
    </ListGroup>
  );
}
