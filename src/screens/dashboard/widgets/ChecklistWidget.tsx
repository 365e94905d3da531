import type { ReactNode } from 'react';
import { useAppNavigation } from '../../../navigation/routes';
import { ShortcutCard } from './WidgetCard';

export function ChecklistWidget(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ShortcutCard
      icon="clipboard-check"
      color="success"
      title="Checklist"
      caption="Pre-trip check"
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
