import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SUGGESTED_LABELS } from '../../domain/checklist/checklist';
import { useFeedback } from '../../hooks/useFeedback';
import { useServices } from '../../hooks/useRuntime';
import { useAppNavigation } from '../../navigation/routes';
import { addSuggestedItems } from '../../services/checklist/checklistService';

export function SuggestedListButton(): ReactNode {
  const services = useServices();
  const { runAction } = useFeedback();
  return (
    <Button
      label="Use suggested list"
      icon="magic"
      variant="secondary"
      onPress={() => runAction(() => addSuggestedItems(services, SUGGESTED_LABELS))}
    />
  );
}

export function EmptyChecklist(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScreenScrollView>
      <EmptyState
        picture="checklist"
        title="No items yet"
        message="List what you check before a trip, or start from the usual ones."
        action={{ label: 'Add items', icon: 'plus', onPress: () => navigation.navigate('ChecklistEditor') }}
      />
      <SectionHeader title="Suggested" />
      <SuggestedListButton />
      <ListGroup>
        {SUGGESTED_LABELS.map((label) => (
          <RowContent key={label} title={label} />
        ))}
      </ListGroup>
    </ScreenScrollView>
  );
}
