import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../domain/common/text';
import type { ImportAnswers } from '../../importer/importAnswers';
import { countNewEntries } from '../../importer/plan/vehiclePlan';
import { StackHeader } from '../common/StackHeader';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { PreviewContent } from './preview/PreviewContent';
import { QuestionCard } from './QuestionCard';
import type { PreviewStep } from './useImportFlow';

interface ReviewStepProps {
  step: PreviewStep;
  /** True while the preview is being updated for an answer, and while the import is being confirmed. */
  isBusy: boolean;
  onAnswer: (answers: ImportAnswers) => void;
  onChooseFile: () => void;
  onImport: () => void;
}

/** Asks the open questions one at a time, then shows the preview. */
export function ReviewStep({ step, isBusy, onAnswer, onChooseFile, onImport }: ReviewStepProps): ReactNode {
  const { fileName, preview, failureMessage } = step;
  const newEntryCount = countNewEntries(preview.plans);
  const [question] = preview.questions;
  useDiscardGuard(Object.keys(preview.answers).length > 0);
  const header = (
    <StackHeader
      title="Import preview"
      subtitle={fileName}
      action={
        <IconButton icon="folder-open" accessibilityLabel="Choose another file" onPress={onChooseFile} />
      }
    />
  );

  if (question) {
    return (
      <Screen key={question.prompt} header={header}>
        <QuestionCard question={question} onAnswer={onAnswer} />
      </Screen>
    );
  }

  const footer = (
    <>
      {failureMessage !== null && (
        <Banner icon="exclamation-circle" color="danger" title="Couldn’t import" message={failureMessage} />
      )}
      <Button
        label={newEntryCount > 0 ? `Import ${formatCount(newEntryCount, 'row')}` : 'Nothing new to import'}
        isDisabled={newEntryCount === 0 || isBusy}
        onPress={onImport}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PreviewContent preview={preview} onAnswer={onAnswer} />
    </Screen>
  );
}
