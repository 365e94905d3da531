import type { ReactNode } from 'react';
import { ListRow } from '../../components/ListRow';
import { useToast } from '../../components/overlay/ToastProvider';
import type { Vehicle } from '../../domain/vehicles/vehicle';
import { useSettings } from '../../hooks/useAppState';
import { useExclusiveAction } from '../../hooks/useExclusiveAction';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { shareHistory } from '../../services/history/shareHistory';

export function ShareHistoryRow({ vehicle }: { vehicle: Vehicle }): ReactNode {
  const services = useServices();
  const { volumeUnit } = useSettings();
  const { runAction } = useFeedback();
  const showToast = useToast();
  // Android rejects a second share while the first is open.
  const { runExclusively } = useExclusiveAction();

  async function shareFile(): Promise<void> {
    await runAction(async () => {
      const hasHistory = await shareHistory(services, vehicle, volumeUnit);
      if (!hasHistory)
        showToast({ kind: 'error', message: 'Nothing to share yet. Log an expense or a service first.' });
    }, 'The history couldn’t be shared.');
  }

  return (
    <ListRow
      title="Share history as CSV"
      caption="Expenses and service, for a spreadsheet."
      icon="file-csv"
      color="info"
      trailing={null}
      onPress={() => runExclusively(shareFile)}
    />
  );
}
