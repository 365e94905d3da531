import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../theme/metrics';
import { AppText } from './AppText';

interface SectionHeaderProps {
  title: string;
  value?: string;
  trailing?: ReactNode;
}

export function SectionHeader({ title, value, trailing }: SectionHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" style={styles.text}>
        {title}
      </AppText>
      {value ? (
        <AppText variant="strong" style={styles.text}>
          {value}
        </AppText>
      ) : null}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 22,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.medium,
  },
  text: { flexShrink: 1 },
});
