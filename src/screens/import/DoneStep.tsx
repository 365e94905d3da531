import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount, formatList } from '../../domain/common/text';
import { countNewEntries, type VehiclePlan } from '../../importer/plan/vehiclePlan';
import { useAppNavigation } from '../../navigation/routes';
import { StackHeader } from '../common/StackHeader';

export function DoneStep({
  plans,
  onChooseFile,
}: {
  plans: VehiclePlan[];
  onChooseFile: () => void;
}): ReactNode {
  const navigation = useAppNavigation();
  const title = `${formatCount(countNewEntries(plans), 'row')} imported`;
  const nicknames = new Set(
    plans.filter(({ newEntries }) => newEntries.length > 0).map(({ target }) => target.nickname),
  );
  useAnnouncement(title);

  return (
    <Screen
      header={<StackHeader title="Import history" />}
      footer={
        <>
          <Button
            label="See expenses"
            onPress={() => navigation.popTo('Tabs', { screen: 'Expenses', params: { segment: 'list' } })}
          />
          <Button label="Import another file" variant="secondary" onPress={onChooseFile} />
        </>
      }
    >
      <EmptyState
        icon="check"
        color="success"
        title={title}
        message={`Added to the history of ${formatList([...nicknames])}.`}
      />
    </Screen>
  );
}
