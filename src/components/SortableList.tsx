import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { Icon, type IconName } from './Icon';
import { ListGroup, ListGroupCell } from './ListGroup';
import { ListRow } from './ListRow';
import { Sheet } from './overlay/Sheet';
import { screenContentStyles } from './Screen';

interface SortableListProps<Item> {
  items: Item[];
  getItemKey: (item: Item) => string;
  getItemLabel: (item: Item) => string;
  renderRow: (item: Item) => ReactNode;
  onReorder: (items: Item[]) => void;
  header?: ReactNode;
  footer?: ReactNode;
}

interface Move {
  label: string;
  icon: IconName;
  targetIndex: number;
}

function listMoves(index: number, itemCount: number): Move[] {
  const moves: Move[] = [
    { label: 'Move to top', icon: 'angle-double-up', targetIndex: 0 },
    { label: 'Move up', icon: 'angle-up', targetIndex: index - 1 },
    { label: 'Move down', icon: 'angle-down', targetIndex: index + 1 },
    { label: 'Move to bottom', icon: 'angle-double-down', targetIndex: itemCount - 1 },
  ];
  return moves.filter(
    ({ targetIndex }) => targetIndex !== index && targetIndex >= 0 && targetIndex < itemCount,
  );
}

/**
 * A scrolling list with drag handles, for a `Screen` that is not scrollable. As alternatives to dragging,
 * a tap on a handle opens a menu of moves, and screen readers get the same moves as actions.
 */
export function SortableList<Item>({
  items,
  getItemKey,
  getItemLabel,
  renderRow,
  onReorder,
  header,
  footer,
}: SortableListProps<Item>): ReactNode {
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();
  const [menuItem, setMenuItem] = useState<Item | null>(null);

  function moveItem(item: Item, targetIndex: number): void {
    const otherItems = items.filter((otherItem) => otherItem !== item);
    onReorder([...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)]);
    setMenuItem(null);
  }

  function renderItem({ item, index }: { item: Item; index: number }): ReactNode {
    const moves = listMoves(index, items.length);
    return (
      <ListGroupCell isFirst={index === 0} isLast={index === items.length - 1}>
        <View style={styles.row}>
          <Sortable.Handle style={styles.handle}>
            <Sortable.Touchable
              accessible
              role="button"
              aria-label={`Reorder ${getItemLabel(item)}`}
              accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
              onAccessibilityAction={({ nativeEvent }) => {
                const move = moves.find(({ label }) => label === nativeEvent.actionName);
                if (move) moveItem(item, move.targetIndex);
              }}
              onTap={() => moves.length > 0 && setMenuItem(item)}
              style={styles.handleTarget}
            >
              <Icon name="grip-lines" color="textMuted" />
            </Sortable.Touchable>
          </Sortable.Handle>
          <View style={styles.content}>{renderRow(item)}</View>
        </View>
      </ListGroupCell>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContentStyles.padding, screenContentStyles.column]}
    >
      {header}
      <Sortable.Grid
        data={items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        onDragEnd={({ data }) => onReorder(data)}
        scrollableRef={scrollViewRef}
        customHandle
        dragActivationDelay={0}
        // The default cancels a drag that moves 5 points within its first frame.
        dragActivationFailOffset={MIN_TOUCH_SIZE}
        activeItemScale={1.02}
        inactiveItemOpacity={1}
        overDrag="vertical"
      />
      {footer}
      {menuItem !== null && (
        <Sheet title={getItemLabel(menuItem)} onClose={() => setMenuItem(null)}>
          <ListGroup>
            {listMoves(items.indexOf(menuItem), items.length).map(({ label, icon, targetIndex }) => (
              <ListRow
                key={label}
                title={label}
                icon={icon}
                trailing={null}
                onPress={() => moveItem(menuItem, targetIndex)}
              />
            ))}
          </ListGroup>
        </Sheet>
      )}
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  // The handle overlaps the row's own left padding.
  handle: { zIndex: 1, marginRight: -SPACING.large },
  handleTarget: {
    width: MIN_TOUCH_SIZE + SPACING.tiny,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: { flex: 1 },
});
