import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { formatCount } from '../../../domain/common/text';
import { assignColumn } from '../../../importer/importAnswers';
import { ColumnEditor } from './ColumnEditor';
import type { CorrectionProps } from './correctionProps';
import { AssumedSettings, DetectedSettings } from './FileSettings';
import { NoticeList } from './NoticeList';
import { PreviewSummary } from './PreviewSummary';
import { SampleRows } from './SampleRows';
import { VehicleTargets } from './VehicleTargets';

export function PreviewContent(props: CorrectionProps): ReactNode {
  const { preview, answers, onChange } = props;
  const duplicateCount = preview.plans.reduce((count, plan) => count + plan.duplicateCount, 0);
  return (
    <>
      <PreviewSummary preview={preview} />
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
      <NoticeList {...props} />
      <SampleRows preview={preview} />
      <DetectedSettings {...props} />
      {preview.tables.map((table, tableIndex) => (
        <ColumnEditor
          key={tableIndex}
          table={table}
          onAssign={(field, columnIndex) =>
            onChange(assignColumn(answers, { tableIndex, field, columnIndex }))
          }
        />
      ))}
    </>
  );
}
