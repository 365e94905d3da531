import { useRef, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { SelectionProps } from './option';
import { Touchable } from './Touchable';

interface ChipGroupProps<Value extends string> extends SelectionProps<Value> {
  leading?: ReactNode;
  /** Adds a More chip after the options. */
  onShowMore?: () => void;
}

/** A scrolling row of chips. It extends over the screen's horizontal padding. */
export function ChipGroup<Value extends string>({
  label,
  options,
  value,
  onChange,
  leading,
  onShowMore,
}: ChipGroupProps<Value>): ReactNode {
  const styles = useStyles();
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;

  function scrollChipIntoView({ x, width }: LayoutRectangle): void {
    if (x + width > windowWidth)
      scrollViewRef.current?.scrollTo({ x: x + width + SPACING.large - windowWidth, animated: false });
  }

  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {leading}
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              accessibilityLabel={option.label}
              onPress={() => onChange(option.value)}
              onLayout={({ nativeEvent }) => isSelected && scrollChipIntoView(nativeEvent.layout)}
              style={styles.target}
            >
              <View style={[styles.chip, isSelected && styles.selectedChip]}>
                {option.icon && (
                  <Icon name={option.icon} color={isSelected ? 'onAccent' : option.color} size={14} />
                )}
                <AppText variant="captionStrong" color={isSelected ? 'onAccent' : 'text'}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
        {onShowMore && (
          <Touchable
            accessibilityLabel={`More ${label.toLowerCase()} options`}
            onPress={onShowMore}
            style={styles.target}
          >
            <View style={styles.chip}>
              <Icon name="chevron-down" color="textMuted" size={12} />
              <AppText variant="captionStrong">More</AppText>
            </View>
          </Touchable>
        )}
      </ScrollView>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  group: { marginHorizontal: -SPACING.large, marginVertical: -SPACING.tiny },
  content: { alignItems: 'center', gap: SPACING.small, paddingHorizontal: SPACING.large },
  target: { minWidth: MIN_TOUCH_SIZE, paddingVertical: SPACING.tiny },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.medium,
    paddingVertical: SPACING.small,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selectedChip: { backgroundColor: palette.accent, borderColor: palette.accent },
}));
