import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ADD_BUTTON_OVERHANG, SPACING, TAB_BAR_HEIGHT } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { ScreenToast } from './overlay/Toast';

interface ScreenProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, and above the keyboard while it is open. */
  footer?: ReactNode;
  /** False when the children contain their own scroll view, such as `ScreenList`. */
  isScrollable?: boolean;
  /** True when the tab bar covers the bottom inset. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** The root of every screen. It handles the safe area, scrolling, the keyboard and the toast. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  hasTabBar = false,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const insetPadding = {
    paddingTop: top,
    paddingBottom: hasTabBar ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };

  return (
    <View style={[styles.screen, insetPadding]}>
      {header && <View style={styles.header}>{header}</View>}
      <View style={styles.body}>
        {isScrollable ? (
          <ScreenScrollView footerHeight={footerHeight}>{children}</ScreenScrollView>
        ) : (
          children
        )}
      </View>
      <KeyboardStickyView
        offset={{ opened: bottom + (hasTabBar ? TAB_BAR_HEIGHT : 0) }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        style={styles.bottomArea}
      >
        <ScreenToast marginBottom={SPACING.tiny + (hasTabBar ? ADD_BUTTON_OVERHANG : 0)} />
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardStickyView>
    </View>
  );
}

// Keeps the hint or error below the focused field visible.
const FIELD_MESSAGE_CLEARANCE = 48;

/** The padded scroll view of a screen. Use it directly for one branch of a screen that is not scrollable. */
export function ScreenScrollView({
  footerHeight = 0,
  children,
}: {
  footerHeight?: number;
  children: ReactNode;
}): ReactNode {
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_MESSAGE_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenContentStyles.padding, screenContentStyles.column]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

export const screenContentStyles = StyleSheet.create({
  // The bottom padding clears the tab bar's raised button.
  padding: { paddingHorizontal: SPACING.large, paddingBottom: 32 },
  column: { flexGrow: 1, gap: SPACING.medium },
});

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  header: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.large,
    paddingTop: SPACING.small,
    paddingBottom: SPACING.medium,
  },
  body: { flex: 1 },
  bottomArea: { backgroundColor: palette.background },
  footer: { gap: SPACING.small, paddingHorizontal: SPACING.large, paddingVertical: SPACING.medium },
}));
