import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { MAX_FILE_MEGABYTES } from '../../importer/importError';
import { StackHeader } from '../common/StackHeader';
import type { ReadFailure } from './useImportFlow';

interface FileChoiceStepProps {
  isReading: boolean;
  failure: ReadFailure | undefined;
  onChooseFile: () => void;
}

const FAILURE_TEXTS: Record<ReadFailure, { title: string; message: string }> = {
  tooLarge: {
    title: `This file is over ${MAX_FILE_MEGABYTES} MB`,
    message: 'Split it into smaller files and import them one by one.',
  },
  notUtf8: {
    title: 'This file isn’t UTF-8 text',
    message: 'Open it in a spreadsheet and save it as “CSV UTF-8”. If it is a ZIP file, unzip it first.',
  },
  noHeader: {
    title: 'This file has no header row',
    message: 'Add a first row that names the columns, such as Date, Odometer, Liters and Total.',
  },
  noRows: { title: 'This file has no rows', message: 'Export it again, or choose another file.' },
  unreadable: { title: 'Couldn’t open this file', message: 'Save a copy on this phone and try again.' },
};

export function FileChoiceStep({ isReading, failure, onChooseFile }: FileChoiceStepProps): ReactNode {
  return (
    <Screen
      header={<StackHeader title="Import history" />}
      footer={
        <>
          {failure && <Banner icon="exclamation-circle" color="danger" {...FAILURE_TEXTS[failure]} />}
          <Button label="Choose a CSV file" icon="folder-open" isBusy={isReading} onPress={onChooseFile} />
        </>
      }
    >
      <EmptyState
        picture="import"
        title="Bring your history along"
        message="Export a CSV file from your old app or spreadsheet, then choose it here."
      />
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
    </Screen>
  );
}
