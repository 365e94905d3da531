import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatCount, formatList } from '../../domain/common/text';
import { countNewEntries, type VehiclePlan } from '../../importer/plan/vehiclePlan';
import { useAppNavigation } from '../../navigation/routes';
import { StackHeader } from '../common/StackHeader';
import { useUndoImport } from './useUndoImport';

interface DoneStepProps {
  batchId: string;
  plans: VehiclePlan[];
  onChooseFile: () => void;
  onUndone: () => void;
}

export function DoneStep({ batchId, plans, onChooseFile, onUndone }: DoneStepProps): ReactNode {
  const navigation = useAppNavigation();
  const undoImport = useUndoImport(onUndone);
  const entryCount = countNewEntries(plans);
  const title = `${formatCount(entryCount, 'row')} imported`;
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
      >
        <View style={styles.undo}>
          <TextButton label="Undo import" icon="undo" onPress={() => undoImport(batchId, entryCount)} />
        </View>
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({
  undo: { alignItems: 'center' },
});
