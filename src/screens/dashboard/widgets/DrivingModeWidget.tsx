import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card, CARD_PADDING } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconBadge } from '../../../components/IconBadge';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../navigation/routes';
import { SPACING } from '../../../theme/metrics';

export function DrivingModeWidget(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card gradient="blue" isPadded={false}>
      <Touchable
        accessibilityLabel="Driving Mode"
        onPress={() => navigation.navigate('DrivingMode')}
        style={styles.body}
      >
        <IconBadge icon="car" color="onGradient" size={48} />
        <View style={styles.text}>
          <AppText variant="subheading" color="onGradient">
            Driving Mode
          </AppText>
          <AppText variant="caption" color="onGradientMuted">
            Big buttons, screen stays on
          </AppText>
        </View>
        <Icon name="chevron-right" color="onGradient" />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { ...CARD_PADDING, flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  text: { flex: 1 },
});
