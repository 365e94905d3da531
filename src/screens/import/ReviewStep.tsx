import { useMemo, type ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { listVehicleHistories } from '../../db/history/historyQuery';
import { formatCount } from '../../domain/common/text';
import type { VehicleHistory } from '../../domain/history/historyEntry';
import { useSettings, useToday } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import type { ImportAnswers } from '../../importer/importAnswers';
import { createImportPreview, type ImportPreview } from '../../importer/importPreview';
import { countNewEntries } from '../../importer/plan/vehiclePlan';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { PreviewContent } from './preview/PreviewContent';
import { QuestionCard } from './QuestionCard';
import type { PreviewStep } from './useImportFlow';

interface ReviewStepProps {
  step: PreviewStep;
  onAnswer: (answers: ImportAnswers) => void;
  onChooseFile: () => void;
  onImport: (preview: ImportPreview) => void;
}

interface LoadedReviewProps extends ReviewStepProps {
  header: ReactNode;
  histories: VehicleHistory[];
}

function LoadedReview({ step, header, histories, onAnswer, onImport }: LoadedReviewProps): ReactNode {
  const { file, answers, hasFailed } = step;
  const settings = useSettings();
  const today = useToday();
  const preview = useMemo(
    () => createImportPreview(file, answers, { histories, settings, today }),
    [file, answers, histories, settings, today],
  );
  const newEntryCount = countNewEntries(preview.plans);
  const [question] = preview.questions;

  if (question) {
    return (
      <Screen key={question.prompt} header={header}>
        <QuestionCard question={question} onAnswer={onAnswer} />
      </Screen>
    );
  }

  const footer = (
    <>
      {hasFailed && (
        <Banner
          icon="exclamation-circle"
          color="danger"
          title="Couldn’t import"
          message="Nothing was changed. Check your phone’s free storage and try again."
        />
      )}
      <Button
        label={newEntryCount > 0 ? `Import ${formatCount(newEntryCount, 'row')}` : 'Nothing new to import'}
        isDisabled={newEntryCount === 0}
        onPress={() => onImport(preview)}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <PreviewContent
        preview={preview}
        answers={answers}
        onChange={(changes) => onAnswer({ ...answers, ...changes })}
      />
    </Screen>
  );
}

/** Asks the open questions one at a time, then shows the preview. */
export function ReviewStep(props: ReviewStepProps): ReactNode {
  const query = useQuery(listVehicleHistories);
  useDiscardGuard(Object.keys(props.step.answers).length > 0);
  const header = (
    <StackHeader
      title="Import preview"
      subtitle={props.step.fileName}
      action={
        <IconButton
          icon="folder-open"
          accessibilityLabel="Choose another file"
          onPress={props.onChooseFile}
        />
      }
    />
  );

  if (query.status === 'loaded') return <LoadedReview {...props} header={header} histories={query.data} />;
  return (
    <Screen header={header}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
