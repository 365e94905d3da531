import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatCount } from '../../../domain/common/text';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ImportPreview } from '../../../importer/importPreview';
import { listPreviewNotices } from '../../../importer/previewNotices';
import { NoticeRow } from './NoticeRow';

export function NoticeList({ preview }: { preview: ImportPreview }): ReactNode {
  const notices = listPreviewNotices(preview, useFormatter());
  const { skipped, mistypedReadings, warnings, unpricedFills, unpricedServices } = notices;
  if (Object.values(notices).every((lines) => lines.length === 0)) return null;

  return (
    <>
      <SectionHeader title="Worth a look" />
      <ListGroup>
        {skipped.length > 0 && (
          <NoticeRow
            icon="ban"
            color="danger"
            title={`${formatCount(skipped.length, 'row')} skipped`}
            caption="Left out of this import"
            notices={skipped}
          />
        )}
        {warnings.length > 0 && (
          <NoticeRow
            icon="exclamation-triangle"
            color="warning"
            title={formatCount(warnings.length, 'unclear value')}
            caption="The rest of each row is imported"
            notices={warnings}
          />
        )}
        {unpricedFills.length > 0 && (
          <NoticeRow
            icon="gas-pump"
            color="fuel"
            title={`${formatCount(unpricedFills.length, 'fill-up')} with no price`}
            caption="Counted in fuel economy, but in no total"
            notices={unpricedFills}
          />
        )}
        {unpricedServices.length > 0 && (
          <NoticeRow
            icon="wrench"
            color="service"
            title={`${formatCount(unpricedServices.length, 'service')} with no price`}
            caption="Kept as a service record without cost"
            notices={unpricedServices}
          />
        )}
        {mistypedReadings.length > 0 && (
          <NoticeRow
            icon="tachometer-alt"
            color="warning"
            title={formatCount(mistypedReadings.length, 'odd odometer reading')}
            caption="Marked “Looks mistyped” and used in no figure"
            notices={mistypedReadings}
          />
        )}
      </ListGroup>
    </>
  );
}
