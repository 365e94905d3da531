import { use, useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { App } from '../src/App';
import type { DevEnvironment } from './createDevEnvironment';
import { DevPanel } from './panel/DevPanel';

const PHONE_SIZE = { width: 390, height: 844 };
// A window below either minimum, such as a phone in landscape, is filled by the app.
const MIN_DESKTOP_SIZE = { width: 760, height: 520 };

export function DevRoot({ pendingEnvironment }: { pendingEnvironment: Promise<DevEnvironment> }): ReactNode {
  const { adapters, panelSections } = use(pendingEnvironment);
  const { width, height } = useWindowDimensions();
  const [launchCount, setLaunchCount] = useState(0);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const isDesktop =
    Platform.OS === 'web' && width >= MIN_DESKTOP_SIZE.width && height >= MIN_DESKTOP_SIZE.height;

  return (
    <View style={[styles.fill, isDesktop && styles.desktop]}>
      <View style={isDesktop ? styles.phoneFrame : styles.fill}>
        <App key={launchCount} adapters={adapters} />
      </View>
      {(isDesktop || isPanelOpen) && (
        <View style={isDesktop ? styles.sidePanel : styles.overlayPanel}>
          <DevPanel
            sections={panelSections}
            onRestartApp={() => setLaunchCount((count) => count + 1)}
            onActionDone={() => setIsPanelOpen(false)}
          />
        </View>
      )}
      {!isDesktop && (
        <Pressable
          role="button"
          aria-label="Dev panel"
          onPress={() => setIsPanelOpen(!isPanelOpen)}
          style={styles.panelHandle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  desktop: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 24,
    padding: 16,
    backgroundColor: '#2B313C',
  },
  phoneFrame: {
    ...PHONE_SIZE,
    maxHeight: '100%',
    borderRadius: 20,
    overflow: 'hidden',
    boxShadow: '0 12px 48px #00000088',
  },
  sidePanel: { width: 300, height: PHONE_SIZE.height, maxHeight: '100%' },
  overlayPanel: { position: 'absolute', inset: 0, padding: 20, paddingTop: 56, backgroundColor: '#2B313C' },
  // It fits inside the app's 16-point screen padding.
  panelHandle: {
    position: 'absolute',
    right: 0,
    top: '55%',
    width: 12,
    height: 56,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#8B93A166',
  },
});
