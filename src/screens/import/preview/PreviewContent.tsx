import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { ListGroup } from '../../../components/ListGroup';
import { SelectRow } from '../../../components/SelectRow';
import { formatCount } from '../../../domain/common/text';
import { assignColumn, type ImportAnswers } from '../../../importer/importAnswers';
import type { ImportPreview } from '../../../importer/importPreview';
import { CategoryEditor } from './CategoryEditor';
import { ColumnEditor } from './ColumnEditor';
import type { CorrectionProps } from './correctionProps';
import { AssumedSettings, DetectedSettings } from './FileSettings';
import { NoticeList } from './NoticeList';
import { PreviewSummary } from './PreviewSummary';
import { SampleRows } from './SampleRows';
import { VehicleTargets } from './VehicleTargets';

interface PreviewContentProps {
  preview: ImportPreview;
  onAnswer: (answers: ImportAnswers) => void;
}

function SheetChoice({ preview: { sheetChoices, answers }, onAnswer }: PreviewContentProps): ReactNode {
  if (sheetChoices.length < 2) return null;
  return (
    <ListGroup>
      <SelectRow
        label="Sheet"
        icon="table"
        color="success"
        options={sheetChoices.map(({ label, caption }, index) => ({ value: String(index), label, caption }))}
        value={String(answers.sheetIndex)}
        onChange={(value) => onAnswer({ sheetIndex: Number(value) })}
      />
    </ListGroup>
  );
}

export function PreviewContent({ preview, onAnswer }: PreviewContentProps): ReactNode {
  const props: CorrectionProps = {
    preview,
    onChange: (changes) => onAnswer({ ...preview.answers, ...changes }),
  };
  const duplicateCount = preview.plans.reduce((count, plan) => count + plan.duplicateCount, 0);
  return (
    <>
      <PreviewSummary preview={preview} />
      <SheetChoice preview={preview} onAnswer={onAnswer} />
      {duplicateCount > 0 && (
        <Banner
          icon="check-circle"
          color="success"
          title={`${formatCount(duplicateCount, 'row')} already in Dashkeep`}
          message="Nothing is added twice."
        />
      )}
      <VehicleTargets {...props} />
      <AssumedSettings {...props} />
      <NoticeList preview={preview} />
      <SampleRows preview={preview} />
      <CategoryEditor {...props} />
      <DetectedSettings {...props} />
      {preview.tables.map((table, tableIndex) => (
        <ColumnEditor
          key={tableIndex}
          table={table}
          onAssign={(field, columnIndex) =>
            onAnswer(assignColumn(preview.answers, { tableIndex, field, columnIndex }))
          }
        />
      ))}
    </>
  );
}
