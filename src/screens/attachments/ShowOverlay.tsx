import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/overlay/Overlay';
import { Screen } from '../../components/Screen';
import { SystemBars } from '../../components/SystemBars';
import { useFullScreenDisplay } from '../../hooks/useFullScreenDisplay';
import { SPACING } from '../../theme/metrics';
import { ThemeContext } from '../../theme/theme';
import { AttachmentViewer, type AttachmentViewerProps } from './AttachmentViewer';

/** The viewer for handing the phone over: it fills the screen, stays awake, rotates, and has no action but Close. */
export function ShowOverlay({
  onClose,
  ...viewerProps
}: AttachmentViewerProps & { onClose: () => void }): ReactNode {
  const setFullScreen = useFullScreenDisplay();

  useEffect(() => {
    setFullScreen(true);
    return () => setFullScreen(false);
  }, [setFullScreen]);

  return (
    <Overlay accessibilityLabel={`Showing ${viewerProps.title}`} onClose={onClose}>
      <ThemeContext value="driving">
        <SystemBars />
        <Screen isScrollable={false}>
          <View style={styles.viewer}>
            <AttachmentViewer {...viewerProps} />
          </View>
          <View style={styles.closeButton}>
            <IconButton icon="times" accessibilityLabel="Stop showing" onPress={onClose} />
          </View>
        </Screen>
      </ThemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, paddingBottom: SPACING.medium },
  closeButton: { position: 'absolute', top: SPACING.medium, left: SPACING.large },
});
