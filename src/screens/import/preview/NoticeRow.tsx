import { useState, type ReactNode } from 'react';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import type { IconAppearance } from '../../../components/IconBadge';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow, RowContent } from '../../../components/ListRow';
import { Sheet } from '../../../components/overlay/Sheet';
import type { RowNotice } from '../../../importer/previewNotices';

interface NoticeRowProps extends IconAppearance {
  title: string;
  caption: string;
  notices: RowNotice[];
}

const PAGE_ROW_COUNT = 50;

/** A row that opens a sheet with one line of the file for each notice. */
export function NoticeRow({ notices, ...content }: NoticeRowProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [rowLimit, setRowLimit] = useState(PAGE_ROW_COUNT);
  return (
    <>
      <ListRow {...content} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={content.title} onClose={() => setIsOpen(false)}>
          <AppText color="textMuted">{content.caption}</AppText>
          <ListGroup>
            {notices.slice(0, rowLimit).map(({ lineNumber, formatReason }, index) => (
              <RowContent key={index} title={`Line ${lineNumber}`} caption={formatReason()} />
            ))}
          </ListGroup>
          {notices.length > rowLimit && (
            <Button
              label="Show more"
              variant="secondary"
              onPress={() => setRowLimit(rowLimit + PAGE_ROW_COUNT)}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
