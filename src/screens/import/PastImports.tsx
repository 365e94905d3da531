import type { ReactNode } from 'react';
import { ListGroup } from '../../components/ListGroup';
import { RowContent } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { TextButton } from '../../components/TextButton';
import type { PastImport } from '../../db/import/importBatchRepository';
import { toCalendarDate } from '../../domain/common/calendarDate';
import { formatCount, formatList, joinDetails } from '../../domain/common/text';
import { useAppState } from '../../hooks/useAppState';
import { useFormatter } from '../../hooks/useFormatter';
import { useUndoImport } from './useUndoImport';

function PastImportRow({ id, fileName, importedAt, entryCount, vehicleIds }: PastImport): ReactNode {
  const { formatDate } = useFormatter();
  const undoImport = useUndoImport();
  const nicknames = useAppState(({ vehicles }) => vehicles)
    .filter((vehicle) => vehicleIds.includes(vehicle.id))
    .map(({ nickname }) => nickname);
  return (
    <RowContent
      title={fileName}
      caption={joinDetails([
        formatDate(toCalendarDate(importedAt)),
        formatCount(entryCount, 'row'),
        formatList(nicknames),
      ])}
      trailing={
        <TextButton
          label="Undo"
          accessibilityLabel={`Undo the import of ${fileName}`}
          icon="undo"
          onPress={() => undoImport(id, entryCount)}
        />
      }
    />
  );
}

export function PastImports({ imports }: { imports: PastImport[] }): ReactNode {
  return (
    <>
      <SectionHeader title="Past imports" />
      <ListGroup>
        {imports.map((pastImport) => (
          <PastImportRow key={pastImport.id} {...pastImport} />
        ))}
      </ListGroup>
    </>
  );
}
