import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';

interface ListGroupCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's section of a group's card. Virtualized and sortable lists use it directly. */
export function ListGroupCell({ isFirst, isLast, children }: ListGroupCellProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.firstCell, isLast && styles.lastCell]}>
      {!isFirst && <View style={styles.separator} />}
      {children}
    </View>
  );
}

/** A card of rows with separators. */
export function ListGroup({ children }: { children: ReactNode }): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <ListGroupCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </ListGroupCell>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  cell: {
    backgroundColor: palette.surface,
    borderColor: palette.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstCell: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastCell: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
  separator: { height: 1, marginHorizontal: SPACING.large, backgroundColor: palette.border },
}));
