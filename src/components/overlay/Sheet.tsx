import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { AppText } from '../AppText';
import type { IconName } from '../Icon';
import { IconBadge } from '../IconBadge';
import { Overlay } from './Overlay';
import { OverlayToast } from './Toast';

interface SheetProps {
  title: string;
  icon?: IconName;
  onClose: () => void;
  /** True for content with a text input. The end of the content then scrolls to above the keyboard. */
  isFullHeight?: boolean;
  /** True for content with native drag gestures, which the sheet's own pan gesture would intercept. */
  hasOwnGestures?: boolean;
  children: ReactNode;
}

const FULL_HEIGHT_SNAP_POINTS = ['100%'];
// A one-line toast fits in this margin, so it does not resize the sheet.
const MIN_TOP_MARGIN = 64;

// The library's own background and handle are announced as adjustable controls.
function SheetBackground({ style }: Pick<ViewProps, 'style'>): ReactNode {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle(): ReactNode {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

/** A bottom sheet that is open while it is mounted. `onClose` must unmount it. */
export function Sheet({
  title,
  icon,
  onClose,
  isFullHeight = false,
  hasOwnGestures = false,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toastHeight, setToastHeight] = useState(0);
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0));
  const bottomInset = Math.max(insets.bottom, isFullHeight ? keyboardHeight : 0);
  return (
    <Overlay accessibilityLabel={title} onClose={onClose}>
      <BottomSheet
        // The default merges the content into one element, which hides its controls from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        enablePanDownToClose
        enableContentPanningGesture={!hasOwnGestures}
        enableDynamicSizing={!isFullHeight}
        snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
        topInset={Math.max(insets.top + MIN_TOP_MARGIN, toastHeight)}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          <View style={[styles.content, { paddingBottom: bottomInset + SPACING.large }]}>
            {icon && <IconBadge icon={icon} color="accentText" size={56} />}
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      <OverlayToast onHeightChange={setToastHeight} />
    </Overlay>
  );
}

const useStyles = createStylesHook((palette) => ({
  background: {
    backgroundColor: palette.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  handle: {
    width: 38,
    height: 5,
    alignSelf: 'center',
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: palette.border,
  },
  content: { gap: SPACING.medium, paddingTop: SPACING.tiny, paddingHorizontal: SPACING.large },
}));
