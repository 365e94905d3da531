import type { ReactNode } from 'react';
import { EmptyState } from '../../components/EmptyState';
import type { IconAppearance } from '../../components/IconBadge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/Screen';
import { useQuestionActions } from './useQuestionActions';

const STARTER_QUESTIONS: (IconAppearance & { title: string })[] = [
  { title: 'Why do my brakes squeal?', icon: 'volume-up', color: 'danger' },
  { title: 'Can I drive with the engine light on?', icon: 'exclamation-triangle', color: 'warning' },
  { title: 'How often should I change the oil?', icon: 'oil-can', color: 'info' },
  { title: 'What should I check before a trip?', icon: 'route', color: 'success' },
];

/** The empty state of the chat. */
export function StarterQuestions({ canAsk }: { canAsk: boolean }): ReactNode {
  const { sendQuestion } = useQuestionActions();
  return (
    <ScreenScrollView>
      <EmptyState
        picture="chat"
        title="Ask about your car"
        message="AI can be wrong. Ask a mechanic about anything that affects safety."
      />
      {canAsk && (
        <ListGroup>
          {STARTER_QUESTIONS.map((question) => (
            <ListRow
              key={question.title}
              {...question}
              trailing={null}
              onPress={() => sendQuestion(question.title)}
            />
          ))}
        </ListGroup>
      )}
    </ScreenScrollView>
  );
}
