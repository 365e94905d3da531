import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { IconBadge, type IconAppearance } from '../../../components/IconBadge';
import { Touchable } from '../../../components/Touchable';
import { joinLabels } from '../../../domain/text';
import type { Vehicle } from '../../../domain/vehicle';
import type { QueryState } from '../../../hooks/useQuery';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import type { ColorName } from '../../../theme/palettes';
import { useIsNarrowLayout, useIsSingleColumnLayout } from '../../../theme/useScaledWidth';

export interface WidgetProps {
  vehicle: Vehicle;
}

interface ShortcutCardProps extends IconAppearance {
  title: string;
  caption: string;
  onPress: () => void;
}

/** A half-width card that opens a screen. */
export function ShortcutCard({ icon, color, title, caption, onPress }: ShortcutCardProps): ReactNode {
  const isNarrow = useIsNarrowLayout();
  const isSingleColumn = useIsSingleColumnLayout();
  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityLabel={joinLabels([title, caption])}
        onPress={onPress}
        style={[styles.shortcut, (!isNarrow || isSingleColumn) && styles.row]}
      >
        <IconBadge icon={icon} color={color} />
        <View style={styles.text}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="caption">{caption}</AppText>
        </View>
      </Touchable>
    </Card>
  );
}

export interface WidgetActionProps {
  label: string;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  icon: IconName;
  color?: ColorName;
  onPress: () => void;
}

/** The text button at the bottom of a widget. */
export function WidgetAction({
  label,
  accessibilityLabel = label,
  icon,
  color = 'accentText',
  onPress,
}: WidgetActionProps): ReactNode {
  return (
    <Touchable accessibilityLabel={accessibilityLabel} onPress={onPress} style={[styles.action, styles.row]}>
      <Icon name={icon} color={color} size={14} />
      <AppText variant="strong" color={color} style={styles.text}>
        {label}
      </AppText>
    </Touchable>
  );
}

interface WidgetQueryViewProps<Data> {
  query: QueryState<Data>;
  /** The usual height of the widget, reserved while it loads so that the grid does not shift. */
  placeholderHeight: number;
  children: (data: Data) => ReactNode;
}

/** Renders a widget's loading and error states, and `children` once it has data. */
export function WidgetQueryView<Data>({
  query,
  placeholderHeight,
  children,
}: WidgetQueryViewProps<Data>): ReactNode {
  if (query.status === 'loaded') return children(query.data);
  if (query.status === 'failed') {
    return (
      <ShortcutCard
        icon="redo"
        color="danger"
        title="Retry"
        caption="Couldn’t load this"
        onPress={query.retryQuery}
      />
    );
  }
  return (
    <Card isPadded={false}>
      <View style={{ height: placeholderHeight }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flexShrink: 1 },
  shortcut: { flexGrow: 1, gap: SPACING.small, padding: SPACING.medium, paddingRight: SPACING.tiny },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
    paddingTop: 6,
    paddingBottom: SPACING.small,
  },
});
