import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Touchable } from '../../components/Touchable';
import { joinLabels } from '../../domain/common/text';
import { SPACING } from '../../theme/metrics';

interface AttachmentRowProps {
  leading: ReactNode;
  title: string;
  caption: string;
  /** A separate control at the trailing edge. */
  trailing: ReactNode;
  onPress: () => void;
}

export function AttachmentRow({ leading, title, caption, trailing, onPress }: AttachmentRowProps): ReactNode {
  return (
    <Card isPadded={false}>
      <View style={styles.row}>
        <Touchable accessibilityLabel={joinLabels([title, caption])} onPress={onPress} style={styles.summary}>
          {leading}
          <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption">{caption}</AppText>
          </View>
        </Touchable>
        {trailing}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small, paddingHorizontal: 14 },
  summary: {
    flex: 1,
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
