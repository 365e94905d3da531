import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/theme';
import { FONT_FAMILIES, MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { FieldBox } from './FieldFrame';
import { useInputThemeProps } from './useInputThemeProps';

export interface TextBoxProps extends Omit<TextInputProps, 'style'> {
  label: string;
  icon?: IconName;
  /** A unit, a counter or a `MenuButton` after the text. */
  suffix?: ReactNode;
  isInvalid?: boolean;
  ref?: Ref<TextInput>;
}

/** A text input without a visible label. Forms use `TextField`. */
export function TextBox({
  label,
  icon,
  suffix,
  isInvalid,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode {
  const styles = useStyles();
  const themeProps = useInputThemeProps();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldBox isFocused={isFocused} isInvalid={isInvalid}>
      {icon && <Icon name={icon} color="textMuted" size={14} />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        {...themeProps}
        // An iOS number pad has a dismiss button only with a `returnKeyType`.
        returnKeyType={inputProps.multiline ? undefined : 'done'}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
      {typeof suffix === 'string' ? <AppText variant="caption">{suffix}</AppText> : suffix}
    </FieldBox>
  );
}

const useStyles = createStylesHook((palette) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: SPACING.medium,
    color: palette.text,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: 17,
    // `FieldBox` draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { maxHeight: 160, textAlignVertical: 'top' },
}));
