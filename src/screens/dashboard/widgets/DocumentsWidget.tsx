import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { ShortcutCard } from './WidgetCard';

export function DocumentsWidget(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ShortcutCard
      icon="folder"
      color="info"
      title="Documents"
      caption="On this phone"
      onPress={() => navigation.navigate('Tabs', { screen: 'Documents' })}
    />
  );
}
