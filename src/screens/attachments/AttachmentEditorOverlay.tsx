import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Columns } from '../../components/Columns';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/overlay/Overlay';
import { Screen } from '../../components/Screen';
import { TitleBar } from '../../components/TitleBar';
import { AttachmentToolbar } from './AttachmentToolbar';
import { AttachmentViewer } from './AttachmentViewer';
import { ShowOverlay } from './ShowOverlay';
import type { AttachmentEditor } from './useAttachments';
import { useShareAttachment } from './useShareAttachment';

interface AttachmentEditorOverlayProps {
  editor: AttachmentEditor;
  title: string;
  initialIndex?: number;
  onClose: () => void;
}

/** The viewer above a form. It is an overlay instead of a route, because it edits the form's unsaved field. */
export function AttachmentEditorOverlay({
  editor,
  title,
  initialIndex = 0,
  onClose,
}: AttachmentEditorOverlayProps): ReactNode {
  const shareAttachment = useShareAttachment();
  const isFocused = useIsFocused();
  const [index, setIndex] = useState(initialIndex);
  const [isShowing, setIsShowing] = useState(false);
  const attachment = editor.attachments[index];
  const viewerProps = { attachments: editor.attachments, title, index, onIndexChange: setIndex };
  // The overlay would otherwise cover a screen that a notification or a link opens.
  if (!attachment || !isFocused) return null;
  if (isShowing) return <ShowOverlay {...viewerProps} onClose={() => setIsShowing(false)} />;

  return (
    <Overlay accessibilityLabel={title} onClose={onClose}>
      <Screen
        header={
          <TitleBar
            title={title}
            onBack={onClose}
            action={
              <IconButton
                icon="share-alt"
                accessibilityLabel="Share"
                onPress={() => shareAttachment(attachment, title)}
              />
            }
          />
        }
        footer={
          <>
            <AttachmentToolbar
              editor={editor}
              attachment={attachment}
              onIndexChange={setIndex}
              onEmpty={onClose}
            />
            <Columns>
              <Button label="Show" icon="expand" variant="secondary" onPress={() => setIsShowing(true)} />
              <Button label="Done" onPress={onClose} />
            </Columns>
          </>
        }
        isScrollable={false}
      >
        <AttachmentViewer {...viewerProps} />
      </Screen>
    </Overlay>
  );
}
