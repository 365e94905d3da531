import type { ReactNode } from 'react';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { formatCount } from '../../../domain/common/text';
import { useFormatter } from '../../../hooks/useFormatter';
import { listPreviewNotices } from '../../../importer/previewNotices';
import type { CorrectionProps } from './correctionProps';
import { NoticeRow } from './NoticeRow';

export function NoticeList({ preview, onChange }: CorrectionProps): ReactNode {
  const notices = listPreviewNotices(preview, useFormatter());
  const { skipped, suspectOdometers, warnings, unpricedFills, unpricedServices } = notices;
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
            caption="Kept as an odometer reading and a missed fill-up"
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
        {suspectOdometers.length > 0 && (
          <NoticeRow
            icon="tachometer-alt"
            color="warning"
            title={formatCount(suspectOdometers.length, 'odd odometer reading')}
            caption="Never used as the current reading"
            notices={suspectOdometers}
          />
        )}
        {suspectOdometers.length > 0 && (
          <SwitchRow
            title="Keep odd readings"
            caption={
              preview.keepsSuspectOdometers
                ? 'They stay on their rows and count in fuel economy'
                : 'Their rows are imported without a reading'
            }
            isOn={preview.keepsSuspectOdometers}
            onChange={(keepsSuspectOdometers) => onChange({ keepsSuspectOdometers })}
          />
        )}
      </ListGroup>
    </>
  );
}
