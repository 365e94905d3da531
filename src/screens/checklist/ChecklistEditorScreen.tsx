import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/ListRow';
import { useDialogs } from '../../components/overlay/DialogProvider';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SortableList } from '../../components/SortableList';
import { Touchable } from '../../components/Touchable';
import { listChecklistItems } from '../../db/checklist/checklistRepository';
import { listUnusedSuggestions, type ChecklistItem } from '../../domain/checklist/checklist';
import { useFeedback } from '../../hooks/useFeedback';
import { useQuery } from '../../hooks/useQuery';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import {
  addSuggestedItems,
  deleteChecklistItem,
  saveChecklistOrder,
} from '../../services/checklist/checklistService';
import { SPACING } from '../../theme/metrics';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { SuggestedListButton } from './EmptyChecklist';

function ItemRow({ item }: { item: ChecklistItem }): ReactNode {
  const navigation = useAppNavigation();
  const services = useServices();
  const { requestConfirmation } = useDialogs();
  const { runAction } = useFeedback();

  async function deleteItem(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this item?',
      message: `“${item.label}” will be removed from the checklist. Past runs keep it.`,
      confirmLabel: 'Delete item',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(() => deleteChecklistItem(services, item.id));
  }

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityLabel={`Rename ${item.label}`}
        onPress={() => navigation.navigate('ChecklistItemForm', { itemId: item.id })}
        style={styles.label}
      >
        <RowContent title={item.label} />
      </Touchable>
      <IconButton
        icon="trash"
        variant="plain"
        accessibilityLabel={`Delete ${item.label}`}
        onPress={deleteItem}
      />
    </View>
  );
}

function Suggestions({ items }: { items: ChecklistItem[] }): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  const labels = listUnusedSuggestions(items);
  if (labels.length === 0) return null;

  return (
    <>
      <SectionHeader title="Suggested" />
      <ListGroup>
        {labels.map((label) => (
          <Touchable
            key={label}
            accessibilityLabel={`Add ${label}`}
            onPress={() => runAction(() => addSuggestedItems(services, [label]))}
          >
            <RowContent title={label} trailing={<Icon name="plus" color="accentText" />} />
          </Touchable>
        ))}
      </ListGroup>
    </>
  );
}

function TemplateList({ items }: { items: ChecklistItem[] }): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  const [failureCount, setFailureCount] = useState(0);

  async function saveOrder(orderedItems: ChecklistItem[]): Promise<void> {
    // A tap on a handle also ends a drag.
    if (orderedItems.every(({ id }, index) => id === items[index]?.id)) return;
    try {
      await saveChecklistOrder(services, orderedItems);
    } catch (error) {
      // The list keeps a dragged order until it is remounted.
      setFailureCount(failureCount + 1);
      throw error;
    }
  }

  return (
    <SortableList
      key={failureCount}
      header={<AppText variant="caption">Drag to reorder. Tap an item to rename it.</AppText>}
      footer={<Suggestions items={items} />}
      items={items}
      getItemKey={({ id }) => id}
      getItemLabel={({ label }) => label}
      renderRow={(item) => <ItemRow item={item} />}
      onReorder={(orderedItems) => runAction(() => saveOrder(orderedItems))}
    />
  );
}

export function ChecklistEditorScreen({ navigation }: ScreenProps<'ChecklistEditor'>): ReactNode {
  const query = useQuery(listChecklistItems);
  return (
    <Screen
      header={<StackHeader title="Edit checklist" />}
      footer={
        <Button label="Add item" icon="plus" onPress={() => navigation.navigate('ChecklistItemForm')} />
      }
      isScrollable={false}
    >
      <QueryView query={query}>
        {(items) =>
          items.length > 0 ? (
            <TemplateList items={items} />
          ) : (
            <ScreenScrollView>
              <AppText variant="caption">Your checklist is empty. Tap a suggestion, or add your own.</AppText>
              <Suggestions items={items} />
              <SuggestedListButton />
            </ScreenScrollView>
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.tiny },
  label: { flex: 1 },
});
