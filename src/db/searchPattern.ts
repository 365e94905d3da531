function createCharacterPattern(character: string): string {
  const variants = new Set([character, character.toLowerCase(), character.toUpperCase()]);
  // A case mapping to several characters, such as ß to SS, cannot be part of a GLOB set.
  const characters = [...variants].filter((variant) => variant.length === character.length);
  return characters.length > 1 || '*?['.includes(character) ? `[${characters.join('')}]` : character;
}

/** Returns a GLOB pattern that finds the words of `searchText` in order and in any case. LIKE folds only ASCII letters. */
export function createSearchPattern(searchText: string): string {
  const wordPatterns = searchText
    .trim()
    .split(/\s+/)
    .map((word) => [...word].map(createCharacterPattern).join(''));
  return `*${wordPatterns.join('*')}*`;
}
