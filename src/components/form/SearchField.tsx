import { useEffect, useState, type ReactNode } from 'react';
import { MAX_NAME_LENGTH } from '../../domain/fieldSchemas';
import { TextBox } from './TextBox';

interface SearchFieldProps {
  label: string;
  autoFocus?: boolean;
  /** Receives the trimmed text after a pause in typing. Its identity must be stable. */
  onSearch: (searchText: string) => void;
}

const DEBOUNCE_DELAY_MS = 150;

export function SearchField({ label, autoFocus, onSearch }: SearchFieldProps): ReactNode {
  // Null until the first edit, so that mounting reports nothing.
  const [text, setText] = useState<string | null>(null);

  useEffect(() => {
    if (text === null) return;
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [onSearch, text]);

  return (
    <TextBox
      label={label}
      icon="search"
      placeholder={label}
      value={text ?? ''}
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
