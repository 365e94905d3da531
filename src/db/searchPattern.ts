import type { SqlCondition } from './rows';

// SQLite folds only ASCII letters, and expo-sqlite cannot register a function. For a stored text with other
// characters, each letter of a search word therefore becomes a GLOB set of its uppercase and accented forms.

/** The code points of accented Latin letters, of Greek and Cyrillic, and of Vietnamese. */
const LETTER_RANGES = [
  [0xc0, 0x24f],
  [0x386, 0x4ff],
  [0x1e00, 0x1eff],
] as const;

/** Characters that Unicode normalization does not reduce to the ones that users type for them. */
const EQUIVALENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  '’': "'",
};

/** The accents of a text that is stored in decomposed form, as in some imported files. */
const COMBINING_MARKS = [
  0x300, 0x301, 0x302, 0x303, 0x304, 0x306, 0x307, 0x308, 0x309, 0x30a, 0x30b, 0x30c, 0x31b, 0x323, 0x326,
  0x327, 0x328,
].map((codePoint) => String.fromCodePoint(codePoint));

/** Returns `text` in lowercase and without accents. */
function foldText(text: string): string {
  const characters = [
    ...text
      .normalize('NFD')
      .replace(/[\u0300-\u036f]/g, '')
      .normalize('NFC')
      .toLowerCase(),
  ];
  return characters.map((character) => EQUIVALENTS[character] ?? character).join('');
}

/** Maps each folded character to the characters that fold to it. */
function indexVariants(): Map<string, string> {
  const characters = Object.keys(EQUIVALENTS);
  for (const [start, end] of LETTER_RANGES) {
    for (let codePoint: number = start; codePoint <= end; codePoint += 1)
      characters.push(String.fromCodePoint(codePoint));
  }
  const variants = new Map<string, string>();
  for (const [index, folded] of foldText(characters.join(' ')).split(' ').entries()) {
    variants.set(folded, `${variants.get(folded) ?? ''}${characters[index]}`);
  }
  return variants;
}

const VARIANTS = indexVariants();

/** A GLOB set matches exactly one character, so SQL first replaces the characters that fold to none or to several. */
function createReplacementExpression(column: string): string {
  const ligatures = [...VARIANTS].flatMap(([folded, characters]) =>
    folded.length > 1 ? [...characters] : [],
  );
  const characters = [...ligatures, ...COMBINING_MARKS];
  const replacedText = characters.reduce(
    (expression, character) => `replace(${expression}, '${character}', '${foldText(character)}')`,
    column,
  );
  return `iif(${column} GLOB '*[${characters.join('')}]*', ${replacedText}, ${column})`;
}

const REPLACED_TEXT = createReplacementExpression('storedText');

function createCharacterPattern(character: string): string {
  const uppercase = character.toUpperCase();
  const variants = new Set(character + (VARIANTS.get(character) ?? ''));
  if (uppercase.length === character.length) variants.add(uppercase);
  return variants.size > 1 || '*?['.includes(character) ? `[${[...variants].join('')}]` : character;
}

/**
 * Returns the condition that the SQL `textExpression` contains every word of `searchText`, in any order and
 * regardless of case and accents. A blank `searchText` matches every row.
 */
export function createSearchCondition(textExpression: string, searchText: string): SqlCondition {
  const words = [...new Set(foldText(searchText).match(/[^\s,]+/g))];
  if (words.length === 0) return { condition: 'TRUE', parameters: [] };
  const asciiCondition = words.map(() => 'instr(lower(storedText), ?) > 0').join(' AND ');
  const globCondition = words.map(() => 'replacedText GLOB ?').join(' AND ');
  const patterns = words.map((word) => `*${[...word].map(createCharacterPattern).join('')}*`);
  return {
    // An ASCII text has one byte for each character, and `instr` searches it much faster than GLOB.
    condition: `(
      SELECT iif(length(storedText) = octet_length(storedText), ${asciiCondition},
        (SELECT ${globCondition} FROM (SELECT ${REPLACED_TEXT} AS replacedText)))
      FROM (SELECT ${textExpression} AS storedText))`,
    parameters: [...words, ...patterns],
  };
}
