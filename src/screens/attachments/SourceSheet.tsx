import type { ReactNode } from 'react';
import type { IconName } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/overlay/Sheet';
import type { AttachmentSource } from '../../services/attachments/draftAttachments';
import type { AttachmentPicker } from './useAttachmentPicker';

export const SOURCE_APPEARANCES: Record<AttachmentSource, { title: string; icon: IconName }> = {
  camera: { title: 'Take photo', icon: 'camera' },
  library: { title: 'Choose photo', icon: 'images' },
  files: { title: 'Choose file', icon: 'file-pdf' },
};

interface SourceSheetProps {
  title: string;
  picker: AttachmentPicker;
  onClose: () => void;
  header?: ReactNode;
  footer?: ReactNode;
}

/** Offers the sources of `picker`, and closes when one is chosen. */
export function SourceSheet({ title, picker, onClose, header, footer }: SourceSheetProps): ReactNode {
  function selectSource(source: AttachmentSource): void {
    onClose();
    void picker.startPick(source);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {header}
      <ListGroup>
        {picker.sources.map((source) => (
          <ListRow key={source} {...SOURCE_APPEARANCES[source]} onPress={() => selectSource(source)} />
        ))}
      </ListGroup>
      {footer}
    </Sheet>
  );
}
