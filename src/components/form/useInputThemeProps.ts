import { Platform, type TextInputProps } from 'react-native';
import { useColorSchemeName, usePalette } from '../../theme/theme';

/** The colors of a text input's placeholder, caret and keyboard. */
export function useInputThemeProps(): TextInputProps {
  const palette = usePalette();
  return {
    placeholderTextColor: palette.textMuted,
    keyboardAppearance: useColorSchemeName(),
    // iOS takes the caret from `selectionColor`, which Android would paint opaque over the selected text.
    ...Platform.select<TextInputProps>({
      ios: { selectionColor: palette.accentText },
      android: { cursorColor: palette.accentText, selectionHandleColor: palette.accentText },
    }),
  };
}
