import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useState, type ReactNode } from 'react';
import { Platform, View, type Role, type ViewProps } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon, type IconName } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { ADD_BUTTON_OVERHANG, RADIUS, TAB_BAR_HEIGHT } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { useIsNarrowLayout } from '../theme/useScaledWidth';
import { QuickAddSheet } from './QuickAddSheet';
import type { TabParams } from './routes';

const TABS: { name: keyof TabParams; icon: IconName }[] = [
  { name: 'Dashboard', icon: 'tachometer-alt' },
  { name: 'Maintenance', icon: 'wrench' },
  { name: 'Expenses', icon: 'wallet' },
  { name: 'Documents', icon: 'folder' },
];

const ADD_BUTTON_SIZE = 60;

// React Native maps `tab` and `tablist` to no iOS trait. UIKit's tabs are buttons in a view with the tab bar trait.
const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
const TAB_LIST_PROPS: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const currentTab = TABS[state.index]?.name ?? 'Dashboard';

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View {...TAB_LIST_PROPS} collapsable={false} style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const color = name === currentTab ? 'accentText' : 'textMuted';
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={name === currentTab}
              accessibilityLabel={name}
              // The labels have a fixed size; iOS magnifies them on a long press, as in its own tab bars.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={name}
              onPress={() => navigation.navigate(name, undefined, { merge: true })}
              style={[styles.tab, name === 'Maintenance' && styles.tabBeforeAddButton]}
            >
              <Icon name={icon} color={color} size={19} />
              <AppText
                variant="small"
                color={color}
                allowFontScaling={false}
                style={isNarrow && styles.narrowLabel}
              >
                {name}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <Touchable
        accessibilityLabel="Quick add"
        onPress={() => setIsQuickAddOpen(true)}
        style={styles.addButton}
      >
        <Icon name="plus" color="onAccent" size={21} />
      </Touchable>
      {isQuickAddOpen && <QuickAddSheet currentTab={currentTab} onClose={() => setIsQuickAddOpen(false)} />}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  bar: { borderTopWidth: 1, borderColor: palette.border, backgroundColor: palette.surface },
  tabs: { flexDirection: 'row' },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: 3 },
  tabBeforeAddButton: { marginRight: ADD_BUTTON_SIZE },
  narrowLabel: { fontSize: 11 },
  addButton: {
    position: 'absolute',
    top: -ADD_BUTTON_OVERHANG,
    alignSelf: 'center',
    width: ADD_BUTTON_SIZE,
    height: ADD_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 4,
    borderColor: palette.surface,
    backgroundColor: palette.accent,
    boxShadow: `0 6px 18px ${palette.accent}55`,
  },
}));
