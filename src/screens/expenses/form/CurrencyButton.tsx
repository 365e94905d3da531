import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { OptionSheet } from '../../../components/overlay/OptionSheet';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { MAX_DISPLAY_FONT_SCALE } from '../../../theme/typography';
import { useCurrencyOptions } from '../../common/useCurrencyOptions';
import type { ExpenseControl } from './useExpenseForm';

export function CurrencyButton({ control }: { control: ExpenseControl }): ReactNode {
  const { field } = useController({ control, name: 'currency' });
  const options = useCurrencyOptions();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        accessibilityLabel={`Currency, ${field.value}`}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <AppText variant="subheading" color="textMuted" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
          {field.value}
        </AppText>
        <Icon name="chevron-down" color="textMuted" size={11} />
      </Touchable>
      {isOpen && (
        <OptionSheet
          label="Currency"
          options={options}
          value={field.value}
          onChange={field.onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
});
