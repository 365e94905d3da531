import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { ShortcutCard } from './ShortcutCard';

export function DrivingModeWidget(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ShortcutCard
      gradient="blue"
      icon="car"
      color="onGradient"
      title="Driving Mode"
      caption="Big buttons"
      onPress={() => navigation.navigate('DrivingMode')}
    />
  );
}
