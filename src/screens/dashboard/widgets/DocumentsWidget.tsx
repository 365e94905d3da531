import { useCallback, type ReactNode } from 'react';
import { listDocuments } from '../../../db/documents/documentRepository';
import { formatCount } from '../../../domain/common/text';
import { summarizeExpiries } from '../../../domain/documents/documentExpiry';
import { useToday } from '../../../hooks/useAppState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useQuery } from '../../../hooks/useQuery';
import { useAppNavigation } from '../../../navigation/routes';
import { ShortcutCard } from './ShortcutCard';
import type { WidgetProps } from './widgetProps';
import { WidgetQueryView } from './WidgetQueryView';

export function DocumentsWidget({ vehicle }: WidgetProps): ReactNode {
  const navigation = useAppNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const query = useQuery(useCallback((sql) => listDocuments(sql, vehicle.id), [vehicle.id]));

  return (
    <WidgetQueryView query={query} placeholderHeight={64}>
      {(documents) => {
        const isEmpty = documents.length === 0;
        const expiryDates = documents.map(({ expiryDate }) => expiryDate);
        return (
          <ShortcutCard
            icon="folder"
            color="info"
            title={isEmpty ? 'Documents' : formatCount(documents.length, 'document')}
            caption={isEmpty ? 'None yet' : summarizeExpiries(expiryDates, today, formatter)}
            onPress={() => navigation.navigate('Tabs', { screen: 'Documents' })}
          />
        );
      }}
    </WidgetQueryView>
  );
}
