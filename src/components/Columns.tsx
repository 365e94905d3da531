import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { useIsSingleColumnLayout } from '../theme/useScaledWidth';

interface ColumnsProps {
  /** Stretches `Card` children to the height of the tallest. */
  hasEqualHeights?: boolean;
  children: ReactNode;
}

/** Lays out children in columns of equal width, or stacks them when the text is large. */
export function Columns({ hasEqualHeights = false, children }: ColumnsProps): ReactNode {
  const isStacked = useIsSingleColumnLayout();
  if (isStacked) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.column, hasEqualHeights && styles.stretchingColumn]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.medium },
  row: { flexDirection: 'row', gap: SPACING.medium },
  column: { flex: 1 },
  stretchingColumn: { flexDirection: 'row' },
});
