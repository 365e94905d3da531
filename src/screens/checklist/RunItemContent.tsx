import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { CARD_PADDING } from '../../components/Card';
import { CheckIndicator } from '../../components/CheckRow';
import type { ChecklistRunItem } from '../../domain/checklist/checklist';

/** A checkbox and its whole label. It handles no input. */
export function RunItemContent({ item }: { item: ChecklistRunItem }): ReactNode {
  return (
    <View style={styles.row}>
      <CheckIndicator role="checkbox" isChecked={item.isChecked} />
      <AppText variant="strong" color={item.isChecked ? 'textMuted' : 'text'} style={styles.label}>
        {item.label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { ...CARD_PADDING, minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 14 },
  label: { flex: 1, minWidth: 0 },
});
