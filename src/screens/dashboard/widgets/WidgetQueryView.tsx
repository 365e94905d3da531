import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
import type { QueryState } from '../../../hooks/useQuery';
import { ShortcutCard } from './ShortcutCard';

interface WidgetQueryViewProps<Data> {
  query: QueryState<Data>;
  /** The usual height of the widget, reserved while it loads so that the grid does not shift. */
  placeholderHeight: number;
  children: (data: Data) => ReactNode;
}

/** Renders a widget's loading and error states, and `children` once it has data. */
export function WidgetQueryView<Data>({
  query,
  placeholderHeight,
  children,
}: WidgetQueryViewProps<Data>): ReactNode {
  if (query.status === 'loaded') return children(query.data);
  if (query.status === 'failed') {
    return (
      <ShortcutCard
        icon="redo"
        color="danger"
        title="Retry"
        caption="Couldn’t load this"
        onPress={query.retryQuery}
      />
    );
  }
  return (
    <Card isPadded={false}>
      <View style={{ height: placeholderHeight }} />
    </Card>
  );
}
