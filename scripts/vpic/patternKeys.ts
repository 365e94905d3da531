import { isDeepStrictEqual } from 'node:util';
import { VIN_CHARACTERS } from '../../src/domain/vin/vinFormat';

// In vPIC's keys, `*` is any character, `[…]` is a set, and `|` takes the position of the check digit.

export interface KeyedValue<Value> {
  keys: string;
  value: Value;
}

/** Splits `pattern` into one regular expression for each VIN position. `pattern` must not contain `|`. */
export function splitPattern(pattern: string): string[] {
  return pattern.match(/\[.*?\]|./g) ?? ['.'];
}

function parseKeys(keys: string): string[] {
  return splitPattern(keys.replaceAll('_', '').replace(/[*|]/g, '.').replace(/\.+$/, ''));
}

function listCharacters(pattern: string): string[] {
  return VIN_CHARACTERS.match(new RegExp(pattern, 'g')) ?? [];
}

/** Returns one pattern for a position that accepts what any of `patterns` accepts. */
function joinCharacterSets(patterns: string[]): string {
  if (patterns.includes('.')) return '.';
  const characters = listCharacters(patterns.join('|')).sort().join('');
  return characters.length === 1 ? characters : `[${characters}]`;
}

function haveCommonCharacter(firstPattern: string, secondPattern = '.'): boolean {
  return new RegExp(secondPattern).test(listCharacters(firstPattern).join(''));
}

function haveCommonVin(firstPositions: string[], secondPositions: string[]): boolean {
  return firstPositions.every((pattern, index) => haveCommonCharacter(pattern, secondPositions[index]));
}

/** Returns whether some VIN matches both `firstKeys` and `secondKeys`. */
export function haveOverlappingKeys(firstKeys: string, secondKeys: string): boolean {
  return haveCommonVin(parseKeys(firstKeys), parseKeys(secondKeys));
}

/**
 * Returns a pattern that accepts, at each position, the characters that any entry of `keysList` names
 * there. A position that no entry names accepts every character.
 */
export function buildUnionPattern(keysList: string[]): string {
  const patterns = keysList.map(parseKeys);
  const positionCount = Math.max(...patterns.map(({ length }) => length));
  return Array.from({ length: positionCount }, (_, index) => {
    const sets = patterns.map((positions) => positions[index] ?? '.').filter((set) => set !== '.');
    return sets.length > 0 ? joinCharacterSets(sets) : '.';
  }).join('');
}

/** Joins the `alternatives` that differ only at `index`. */
function mergeAtIndex(alternatives: string[][], index: number): string[][] {
  const alternativesByRest = new Map<string, string[]>();
  for (const positions of alternatives) {
    const rest = positions.map((set, setIndex) => (setIndex === index ? '*' : set)).join('');
    const otherSet = alternativesByRest.get(rest)?.[index];
    alternativesByRest.set(
      rest,
      positions.map((set, setIndex) =>
        setIndex === index && otherSet ? joinCharacterSets([set, otherSet]) : set,
      ),
    );
  }
  return [...alternativesByRest.values()];
}

/** Returns `C[MN][56]|CP3` for `CM5`, `CM6`, `CN5`, `CN6` and `CP3`. */
function formatAlternatives(alternatives: string[][]): string {
  let merged = alternatives;
  for (let index = Math.max(...alternatives.map(({ length }) => length)) - 1; index >= 0; index -= 1) {
    merged = mergeAtIndex(merged, index);
  }
  const patterns = merged.map((positions) => positions.join(''));
  return patterns.includes('.') ? '.' : patterns.sort().join('|');
}

/**
 * Converts `entries` to regular expressions, and joins those with the same value unless that would
 * change the first match of some VIN.
 */
export function mergePatterns<Value>(entries: KeyedValue<Value>[]): [pattern: string, value: Value][] {
  const groups: { value: Value; alternatives: string[][] }[] = [];
  for (const { keys, value } of entries) {
    const positions = parseKeys(keys);
    const nearestGroup = groups.findLast(
      (group) =>
        isDeepStrictEqual(group.value, value) ||
        group.alternatives.some((other) => haveCommonVin(positions, other)),
    );
    if (nearestGroup && isDeepStrictEqual(nearestGroup.value, value))
      nearestGroup.alternatives.push(positions);
    else groups.push({ value, alternatives: [positions] });
  }
  return groups.map(({ value, alternatives }) => [formatAlternatives(alternatives), value]);
}
