import type { ReactNode } from 'react';
import { View } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../theme/metrics';
import { createStylesHook } from '../theme/theme';
import { MAX_DISPLAY_FONT_SCALE } from '../theme/typography';
import { useIsNarrowLayout } from '../theme/useScaledWidth';
import { AppText } from './AppText';
import type { SelectionProps } from './option';
import { Touchable } from './Touchable';

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactNode {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isNarrow && styles.equalWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="strong"
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  control: {
    flexDirection: 'row',
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  // The width follows the label, because an equal share of a narrow control can be shorter than one word.
  target: { flexGrow: 1, flexShrink: 1, minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, padding: 3 },
  equalWidth: { flexBasis: 0 },
  segment: { flexGrow: 1, justifyContent: 'center', padding: SPACING.tiny, borderRadius: 10 },
  selectedSegment: { backgroundColor: palette.border },
  label: { fontSize: 15, textAlign: 'center' },
}));
