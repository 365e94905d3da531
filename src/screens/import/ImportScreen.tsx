import type { ReactNode } from 'react';
import { TaskProgress } from '../../components/TaskProgress';
import { DoneStep } from './DoneStep';
import { FileChoiceStep } from './FileChoiceStep';
import { ReviewStep } from './ReviewStep';
import { useImportFlow } from './useImportFlow';

export function ImportScreen(): ReactNode {
  const { step, chooseFile, setAnswers, startImport } = useImportFlow();
  switch (step.status) {
    case 'choosing':
    case 'reading':
      return (
        <FileChoiceStep
          isReading={step.status === 'reading'}
          failure={step.failure}
          onChooseFile={chooseFile}
        />
      );
    case 'previewing':
      return (
        <ReviewStep step={step} onAnswer={setAnswers} onChooseFile={chooseFile} onImport={startImport} />
      );
    case 'importing':
      return (
        <TaskProgress
          icon="file-import"
          title="Importing your history"
          fraction={step.fraction}
          onCancel={step.cancelImport}
        />
      );
    case 'done':
      return <DoneStep plans={step.plans} onChooseFile={chooseFile} />;
  }
}
