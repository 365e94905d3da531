import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useIsSingleColumnLayout } from '../theme/useScaledWidth';

/** Lays out full-width children in columns of equal size, or stacks them when the text is large. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const isStacked = useIsSingleColumnLayout();
  if (isStacked) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.medium },
  row: { flexDirection: 'row', gap: SPACING.medium },
  // The row direction stretches the child to the height of the tallest column.
  column: { flex: 1, flexDirection: 'row' },
});
