import { useEffect, type ReactNode } from 'react';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { TaskProgress } from '../../components/TaskProgress';
import { useAppNavigation } from '../../navigation/routes';
import { DoneStep } from './DoneStep';
import { FileChoiceStep } from './FileChoiceStep';
import { ReviewStep } from './ReviewStep';
import { useImportFlow, type ProgressStep } from './useImportFlow';

function WorkingStep({ title, fraction, controller }: ProgressStep): ReactNode {
  const navigation = useAppNavigation();
  // Leaving by the back button or gesture cancels the task, as the Cancel button does.
  useEffect(() => navigation.addListener('beforeRemove', () => controller.abort()), [controller, navigation]);
  return (
    <TaskProgress icon="file-import" title={title} fraction={fraction} onCancel={() => controller.abort()} />
  );
}

export function ImportScreen(): ReactNode {
  const { step, isBusy, chooseFile, setAnswers, startImport, restartFlow } = useImportFlow();
  const questionCount = step.status === 'previewing' ? step.preview.questions.length : 0;
  return (
    <>
      {step.status === 'choosing' && (
        <FileChoiceStep isReading={isBusy} failure={step.failure} onChooseFile={chooseFile} />
      )}
      {step.status === 'working' && <WorkingStep {...step} />}
      {step.status === 'previewing' && (
        <ReviewStep
          step={step}
          isBusy={isBusy}
          onAnswer={setAnswers}
          onChooseFile={chooseFile}
          onImport={startImport}
        />
      )}
      {step.status === 'done' && <DoneStep {...step} onChooseFile={chooseFile} onUndone={restartFlow} />}
      <DoubleTapGuard key={`${step.status} ${questionCount}`} />
    </>
  );
}
