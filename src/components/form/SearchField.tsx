import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { MAX_NAME_LENGTH } from '../../domain/common/fieldSchemas';
import { TextBox } from './TextBox';

interface SearchFieldProps {
  label: string;
  initialText?: string;
  autoFocus?: boolean;
  /** Receives the trimmed text after a pause in typing. */
  onSearch: (searchText: string) => void;
}

const DEBOUNCE_DELAY_MS = 150;

export function SearchField({ label, initialText = '', autoFocus, onSearch }: SearchFieldProps): ReactNode {
  // Null until the first edit, so that mounting reports nothing.
  const [text, setText] = useState<string | null>(null);
  const reportText = useEffectEvent(onSearch);

  useEffect(() => {
    if (text === null) return;
    const timer = setTimeout(() => reportText(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return (
    <TextBox
      label={label}
      icon="search"
      placeholder={label}
      value={text ?? initialText}
      onChangeText={setText}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      clearButtonMode="while-editing"
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="search"
    />
  );
}
