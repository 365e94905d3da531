import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { EmptyState } from '../../components/EmptyState';
import { getFailureMessage } from '../../hooks/failureMessage';
import type { QueryState } from '../../hooks/useQuery';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/theme';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** True for one section of a screen, whose failure is shown as a banner. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

// Most queries finish sooner, and an indicator would only flicker.
const INDICATOR_DELAY_MS = 400;

const ERROR_CONTENT = {
  icon: 'exclamation-triangle',
  color: 'danger',
  title: 'Couldn’t load this',
} as const;

function DelayedIndicator(): ReactNode {
  const palette = usePalette();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), INDICATOR_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <ActivityIndicator aria-label="Loading" color={palette.accentText} style={styles.indicator} />
    )
  );
}

/** Renders the loading and error states of `query`, and `children` once it has data. */
export function QueryView<Data>({ query, isInline = false, children }: QueryViewProps<Data>): ReactNode {
  if (query.status === 'loaded') return children(query.data);
  if (query.status === 'loading') return <DelayedIndicator />;

  const message = getFailureMessage(query.error, 'Nothing was changed.');
  const action = { label: 'Retry', onPress: query.retryQuery };
  if (isInline) return <Banner {...ERROR_CONTENT} message={message} action={action} />;
  return (
    <ScrollView contentContainerStyle={styles.errorContent}>
      <EmptyState {...ERROR_CONTENT} message={message} action={action} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  errorContent: { flexGrow: 1 },
  indicator: { flexGrow: 1, padding: SPACING.extraLarge },
});
