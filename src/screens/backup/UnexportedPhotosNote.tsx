import type { ReactNode } from 'react';
import { Footnote } from '../../components/Footnote';
import { countUnexportedAttachments } from '../../db/backup/fileReferences';
import { formatList } from '../../domain/common/text';
import { useAppState } from '../../hooks/useAppState';
import { useQuery } from '../../hooks/useQuery';
import { describeCounts } from './archiveMessages';

/** Says how many attachments exist only on this phone. It renders nothing when there are none. */
export function UnexportedPhotosNote(): ReactNode {
  const hasExported = useAppState(({ settings }) => settings.lastExportAt !== null);
  const query = useQuery(countUnexportedAttachments);
  if (query.status !== 'loaded') return null;
  const countsText = formatList(describeCounts({ photo: query.data.photoCount, PDF: query.data.pdfCount }));
  if (!countsText) return null;
  return (
    <Footnote
      icon="save"
      text={`${countsText} ${hasExported ? 'added since your last export' : 'not exported yet'}`}
    />
  );
}
