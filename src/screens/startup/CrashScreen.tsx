import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function CrashScreen({ onRestart }: { onRestart: () => void }): ReactNode {
  return (
    <Screen>
      <EmptyState
        icon="tools"
        color="danger"
        title="Something went wrong"
        message="Dashkeep had to close that screen. Everything you saved is still here."
        action={{ label: 'Restart', onPress: onRestart }}
      />
    </Screen>
  );
}
