import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Overlay } from '../../components/overlay/Overlay';
import { Screen } from '../../components/Screen';
import { SystemBars } from '../../components/SystemBars';
import { useAppState } from '../../hooks/useAppState';
import { useServices } from '../../hooks/useRuntime';
import { SPACING } from '../../theme/metrics';
import { ThemeContext } from '../../theme/theme';
import { AttachmentViewer, type AttachmentViewerProps } from './AttachmentViewer';

/** The viewer for handing the phone over: it fills the screen, stays awake, rotates, and has no action but Close. */
export function ShowOverlay({
  onClose,
  ...viewerProps
}: AttachmentViewerProps & { onClose: () => void }): ReactNode {
  const { display, system } = useServices();
  const themePreference = useAppState(({ settings }) => settings.theme);

  useEffect(() => {
    function setShowing(isShowing: boolean): void {
      Promise.all([display.setKeptAwake(isShowing), display.setRotationAllowed(isShowing)]).catch(
        system.logError,
      );
      // The iOS status bar follows the color scheme, and this overlay is black in every theme.
      if (Platform.OS === 'ios') display.setColorScheme(isShowing ? 'dark' : themePreference);
    }

    setShowing(true);
    return () => setShowing(false);
  }, [display, system, themePreference]);

  return (
    <Overlay accessibilityLabel={`Showing ${viewerProps.title}`} onClose={onClose}>
      <ThemeContext value="driving">
        <SystemBars />
        <Screen isScrollable={false}>
          <AttachmentViewer {...viewerProps} />
          <View style={styles.closeButton}>
            <IconButton icon="times" accessibilityLabel="Stop showing" onPress={onClose} />
          </View>
        </Screen>
      </ThemeContext>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: SPACING.medium, left: SPACING.large },
});
