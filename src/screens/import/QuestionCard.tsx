import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { ImportAnswers, Question } from '../../importer/importAnswers';

interface QuestionCardProps {
  question: Question;
  onAnswer: (answers: ImportAnswers) => void;
}

export function QuestionCard({
  question: { prompt, example, choices },
  onAnswer,
}: QuestionCardProps): ReactNode {
  useAnnouncement(prompt);
  return (
    <>
      <View>
        <EmptyState
          icon="question"
          color="info"
          title={prompt}
          message={example ? `The file has ${example}` : 'The column names don’t make this clear.'}
        />
      </View>
      <ListGroup>
        {choices.map(({ label, caption, answers }, index) => (
          <ListRow key={index} title={label} caption={caption} onPress={() => onAnswer(answers)} />
        ))}
      </ListGroup>
      <Footnote text="You can change your answer in the preview." />
    </>
  );
}
