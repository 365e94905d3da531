import { isDeepStrictEqual } from 'node:util';
import { VIN_CHARACTERS } from '../../src/domain/vin/vinFormat';

// In vPIC's keys, `*` is any character, `[…]` is a set, and `|` takes the position of the check digit.

export interface KeyedValue<Value> {
  keys: string;
  value: Value;
}

/** Returns one regular expression for each position of `pattern`, which has no alternatives. */
export function splitPattern(pattern: string): string[] {
  return pattern.match(/\[.*?\]|./g) ?? ['.'];
}

function parseKeys(keys: string): string[] {
  return splitPattern(keys.replaceAll('_', '').replace(/[*|]/g, '.').replace(/\.+$/, ''));
}

function haveCommonCharacter(firstPattern: string, secondPattern = '.'): boolean {
  const firstCharacters = VIN_CHARACTERS.match(new RegExp(firstPattern, 'g')) ?? [];
  return new RegExp(secondPattern).test(firstCharacters.join(''));
}

function haveCommonVin(firstPositions: string[], secondPositions: string[]): boolean {
  return firstPositions.every((pattern, index) => haveCommonCharacter(pattern, secondPositions[index]));
}

/** Returns `CM[56]|CN3` for `CM5`, `CM6` and `CN3`. */
function formatAlternatives(alternatives: string[][]): string {
  const endingsByStem = new Map<string, Set<string>>();
  for (const positions of alternatives) {
    const stem = positions.slice(0, -1).join('');
    endingsByStem.set(stem, new Set([...(endingsByStem.get(stem) ?? []), ...positions.slice(-1)]));
  }
  if (endingsByStem.get('')?.has('.')) return '.';
  const patterns = [...endingsByStem].map(([stem, endings]) => {
    const characters = [...endings].sort().join('').replace(/[[\]]/g, '');
    return characters.length === 1 ? stem + characters : `${stem}[${characters}]`;
  });
  return patterns.sort().join('|');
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
