const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const WORD_PATTERN = /[\p{L}\d]+|\p{Sc}/gu;
const NON_ASCII_PATTERN = /[^\t-~]/;

/** Skips `normalize` for ASCII text, which no `form` changes. On Android each call crosses into Java. */
export function normalizeText(text: string, form: 'NFC' | 'NFKC' | 'NFKD'): string {
  return NON_ASCII_PATTERN.test(text) ? text.normalize(form) : text;
}

/** Returns the words and currency signs of `text`, in lowercase and without diacritics. */
export function splitWords(text: string): string[] {
  if (text === '') return [];
  return normalizeText(text, 'NFKD').replace(DIACRITIC_PATTERN, '').toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Puts spaces between the words of `totalKm` and `total_km`. It leaves `kWh` whole. */
export function separateWords(identifier: string): string {
  return identifier.replace(/([a-z]{2})([A-Z])/g, '$1 $2').replaceAll('_', ' ');
}

/** Returns the same key for `Total Cost`, `total_cost` and `TOTALCOST`. */
export function toKey(text: string): string {
  return splitWords(text).join('');
}

/** Maps the key of each synonym to the name of its group. */
export function indexSynonyms<Group extends string>(groups: Record<Group, string[]>): Map<string, Group> {
  const names = Object.keys(groups) as Group[];
  return new Map(names.flatMap((name) => groups[name].map((synonym) => [toKey(synonym), name] as const)));
}

/** Returns a function that finds the first group with a keyword in a text. A final `*` matches any ending. */
export function createKeywordMatcher<Group extends string>(
  groups: Record<Group, string[]>,
): (text: string) => Group | undefined {
  const terms = (Object.keys(groups) as Group[]).flatMap((name) =>
    groups[name].map((keyword) => ({
      name,
      substring: ` ${splitWords(keyword).join(' ')}${keyword.endsWith('*') ? '' : ' '}`,
    })),
  );
  return (text) => {
    if (text === '') return undefined;
    const paddedText = ` ${splitWords(text).join(' ')} `;
    return terms.find(({ substring }) => paddedText.includes(substring))?.name;
  };
}
