import { useState, type ReactNode } from 'react';
import { AppText } from '../AppText';
import { SearchField } from '../form/SearchField';
import type { SelectionProps } from '../option';
import { OptionList, type OptionListProps } from '../OptionList';
import { Sheet } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 30;

function SearchableOptionList<Value extends string>({
  options,
  ...selection
}: OptionListProps<Value>): ReactNode {
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.toLowerCase();
  const matches = options.filter(({ label, caption = '' }) =>
    `${label} ${caption}`.toLowerCase().includes(searchTerm),
  );
  const hiddenCount = matches.length - MAX_OPTION_COUNT_WITHOUT_SEARCH;
  return (
    <>
      <SearchField label="Search" onSearch={setSearchText} />
      <OptionList {...selection} options={matches.slice(0, MAX_OPTION_COUNT_WITHOUT_SEARCH)} />
      {matches.length === 0 && <AppText color="textMuted">Nothing matches your search.</AppText>}
      {hiddenCount > 0 && <AppText color="textMuted">Search to find {hiddenCount} more.</AppText>}
    </>
  );
}

/** A sheet that selects one option and closes. A long list gets a search field. */
export function OptionSheet<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: SelectionProps<Value> & { onClose: () => void }): ReactNode {
  const isSearchable = options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH;
  const List = isSearchable ? SearchableOptionList : OptionList;

  function selectOption(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <Sheet title={label} onClose={onClose} isFullHeight={isSearchable}>
      <List options={options} value={value} onChange={selectOption} />
    </Sheet>
  );
}
