import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { joinLabels } from '../domain/common/text';
import { MIN_TOUCH_SIZE, SPACING } from '../theme/metrics';
import { MAX_DISPLAY_FONT_SCALE, type TextVariant } from '../theme/typography';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { SelectionProps } from './option';
import { OptionSheet } from './overlay/OptionSheet';
import { Touchable } from './Touchable';

interface MenuButtonProps<Value extends string> extends SelectionProps<Value> {
  /** Defaults to the label of the selected option. */
  text?: string;
  textVariant?: TextVariant;
}

/** A compact value with a chevron, such as a field's unit, that opens an `OptionSheet`. */
export function MenuButton<Value extends string>({
  text,
  textVariant = 'captionStrong',
  ...selection
}: MenuButtonProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const visibleText =
    text ?? selection.options.find((option) => option.value === selection.value)?.label ?? 'Choose';
  return (
    <>
      <Touchable
        accessibilityLabel={joinLabels([selection.label, visibleText])}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant={textVariant} color="textMuted" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {visibleText}
        </AppText>
        <Icon name="chevron-down" color="textMuted" size={11} />
      </Touchable>
      {isOpen && <OptionSheet {...selection} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.tiny,
  },
});
