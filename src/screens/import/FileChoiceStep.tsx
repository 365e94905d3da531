import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { listPastImports } from '../../db/import/importBatchRepository';
import { useFormatter } from '../../hooks/useFormatter';
import { useQuery } from '../../hooks/useQuery';
import { QueryView } from '../common/QueryView';
import { StackHeader } from '../common/StackHeader';
import { describeFailure } from './failureText';
import { PastImports } from './PastImports';
import type { ReadFailure } from './useImportFlow';

interface FileChoiceStepProps {
  isReading: boolean;
  failure: ReadFailure | undefined;
  onChooseFile: () => void;
}

function Introduction(): ReactNode {
  return (
    <ListGroup>
      <RowContent
        icon="gas-pump"
        color="fuel"
        title="Fuelio, Drivvo, Fuelly and more"
        caption="Also Spritmonitor, LubeLogger and your own spreadsheet"
      />
      <RowContent
        icon="eye"
        color="info"
        title="You check it first"
        caption="Nothing is added until you’ve seen a preview"
      />
      <RowContent
        icon="clone"
        color="success"
        title="No duplicates"
        caption="Rows you already have are left out"
      />
    </ListGroup>
  );
}

export function FileChoiceStep({ isReading, failure, onChooseFile }: FileChoiceStepProps): ReactNode {
  const formatter = useFormatter();
  const pastImportsQuery = useQuery(listPastImports);
  return (
    <Screen
      header={<StackHeader title="Import history" />}
      footer={
        <>
          {failure && !isReading && (
            <Banner icon="exclamation-circle" color="danger" {...describeFailure(failure, formatter)} />
          )}
          <Button label="Choose a file" icon="folder-open" isBusy={isReading} onPress={onChooseFile} />
        </>
      }
    >
      <EmptyState
        picture="import"
        title="Bring your history along"
        message="Choose your old app’s CSV export, an Excel workbook or Fuelio’s ZIP backup."
      />
      <QueryView query={pastImportsQuery} isInline>
        {(imports) => (imports.length > 0 ? <PastImports imports={imports} /> : <Introduction />)}
      </QueryView>
    </Screen>
  );
}
