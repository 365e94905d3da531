import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { ListGroupCell } from './ListGroup';
import { ScreenList } from './ScreenList';
import { SectionHeader } from './SectionHeader';

interface SectionedListProps<Item> {
  items: Item[];
  /** Scrolls with the list, above its first section. */
  header?: ReactElement;
  getItemKey: (item: Item) => string;
  /** Consecutive items with the same key form one section. */
  getSectionKey: (item: Item) => string;
  getSectionHeader: (sectionKey: string, firstItem: Item) => { title: string; value?: string };
  renderRow: (item: Item) => ReactNode;
  /** The list scrolls to its top when this changes. */
  scrollResetKey?: string;
  onEndReached: () => void;
}

/** A virtualized list in which each section is a header and a card of rows. */
export function SectionedList<Item>({
  items,
  header,
  getItemKey,
  getSectionKey,
  getSectionHeader,
  renderRow,
  scrollResetKey,
  onEndReached,
}: SectionedListProps<Item>): ReactNode {
  const sectionKeys = items.map(getSectionKey);
  return (
    <ScreenList
      data={items}
      ListHeaderComponent={header}
      keyExtractor={getItemKey}
      scrollResetKey={scrollResetKey}
      onEndReached={onEndReached}
      renderItem={({ item, index }) => {
        const sectionKey = getSectionKey(item);
        const isFirst = sectionKey !== sectionKeys[index - 1];
        const isLast = sectionKey !== sectionKeys[index + 1];
        return (
          <View style={[styles.item, isLast && styles.lastItem]}>
            {isFirst && <SectionHeader {...getSectionHeader(sectionKey, item)} />}
            <ListGroupCell isFirst={isFirst} isLast={isLast}>
              {renderRow(item)}
            </ListGroupCell>
          </View>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  item: { gap: SPACING.small },
  lastItem: { paddingBottom: SPACING.large },
});
