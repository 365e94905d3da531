import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { Keyboard, Pressable, TextInput, View, type TextInputProps } from 'react-native';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { FONT_FAMILIES } from '../../theme/typography';
import { AppText } from '../AppText';
import { useLayoutWidth } from '../useLayoutWidth';
import type { FieldBinding } from './fieldBinding';
import { FieldMessage } from './FieldFrame';
import { useInputThemeProps } from './useInputThemeProps';

type LargeNumberFieldProps<Input extends FieldValues, Output> = FieldBinding<Input, Output, string> &
  Pick<TextInputProps, 'autoFocus' | 'inputMode'> & {
    label: string;
    hint?: string;
    unit: ReactNode;
    footer?: ReactNode;
    /** Called after the user changed the text. */
    onEdit?: () => void;
  };

const MAX_FONT_SIZE = 54;
// The width of a tabular digit, in em.
const DIGIT_WIDTH = 0.58;
// The card's padding and the unit.
const RESERVED_WIDTH = 118;

/** The main number of a form, in large digits with its unit beside it. */
export function LargeNumberField<Input extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  unit,
  footer,
  onEdit,
  ...inputProps
}: LargeNumberFieldProps<Input, Output>): ReactNode {
  const styles = useStyles();
  const themeProps = useInputThemeProps();
  const { width, onLayout } = useLayoutWidth();
  const inputRef = useRef<TextInput>(null);
  const {
    field: { ref: fieldRef, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  useImperativeHandle(fieldRef, () => inputRef.current);

  const text: string = value;
  const widthInEm = Math.max(text.length, 1) * DIGIT_WIDTH;
  const fontSize = Math.min(MAX_FONT_SIZE, ((width ?? Infinity) - RESERVED_WIDTH) / widthInEm);

  function showKeyboard(): void {
    // Android's back button hides the keyboard and keeps the focus, and `focus` ignores a focused input.
    if (!Keyboard.isVisible()) inputRef.current?.blur();
    inputRef.current?.focus();
  }

  return (
    <View onLayout={onLayout} style={[styles.card, fieldState.invalid && styles.invalidCard]}>
      <Pressable aria-hidden tabIndex={-1} onPress={showKeyboard} style={styles.focusTarget} />
      <AppText aria-hidden variant="label">
        {label}
      </AppText>
      <View style={styles.row}>
        <TextInput
          {...themeProps}
          {...inputProps}
          ref={inputRef}
          aria-label={label}
          allowFontScaling={false}
          placeholder="0"
          returnKeyType="done"
          value={text}
          onChangeText={(editedText) => {
            onChange(editedText);
            onEdit?.();
          }}
          onBlur={onBlur}
          style={[styles.input, { fontSize, width: fontSize * widthInEm + SPACING.small }]}
        />
        {unit}
      </View>
      <FieldMessage hint={hint} error={fieldState.error?.message} />
      {footer}
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  card: {
    alignItems: 'center',
    padding: SPACING.large,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.accent,
    backgroundColor: palette.surface,
  },
  invalidCard: { borderColor: palette.danger },
  focusTarget: { position: 'absolute', inset: 0 },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  input: {
    minWidth: MIN_TOUCH_SIZE,
    height: 68,
    padding: 0,
    color: palette.text,
    fontFamily: FONT_FAMILIES.bold,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
