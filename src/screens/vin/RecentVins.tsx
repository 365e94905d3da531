import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { SectionHeader } from '../../components/SectionHeader';
import { listRecentVins } from '../../db/vin/vinRepository';
import { useFeedback } from '../../hooks/useFeedback';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { clearRecentVins } from '../../services/vin/recentVinService';
import { QueryView } from '../common/QueryView';
import { useVinDecoder } from './useVinDecoder';
import { formatDecodedVehicle, VIN_LOCATION_HINT } from './vinPresentation';

export function RecentVins({ onSelect }: { onSelect: (vin: string) => void }): ReactNode {
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useFeedback();
  const { findDecode } = useVinDecoder();
  const query = useQuery(listRecentVins);

  async function confirmAndClearVins(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Clear recent VINs?',
      message: 'Your vehicles keep their VINs.',
      confirmLabel: 'Clear',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => clearRecentVins(services));
  }

  function renderRow({ vin }: { vin: string }): ReactNode {
    const decode = findDecode(vin);
    return (
      decode && (
        <ListRow
          key={vin}
          icon={decode.bodyType === 'motorcycle' ? 'motorcycle' : 'car'}
          title={formatDecodedVehicle(decode)}
          caption={vin}
          onPress={() => onSelect(vin)}
        />
      )
    );
  }

  return (
    <QueryView query={query} isInline>
      {(recentVins) =>
        recentVins.length === 0 ? (
          <EmptyState picture="vin" title="Type or scan a VIN" message={VIN_LOCATION_HINT} />
        ) : (
          <>
            <SectionHeader title="Recent" />
            <ListGroup>{recentVins.map(renderRow)}</ListGroup>
            <Button label="Clear recent" variant="plain" onPress={confirmAndClearVins} />
          </>
        )
      }
    </QueryView>
  );
}
