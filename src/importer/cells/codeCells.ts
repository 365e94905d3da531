import { indexSynonyms, toKey } from '../../domain/common/words';
import valueSynonyms from '../data/valueSynonyms.json';
import { parseSmallNumber } from './numberCells';

/** The meaning of a yes/no cell. `restart` marks a full tank for which the fuel used since the previous one is unknown. */
export type Flag = 'yes' | 'no' | 'partial' | 'restart';

const FLAGS_BY_KEY = indexSynonyms(valueSynonyms.flags);
const CHECK_MARK_PATTERN = /^[✓✔✅☑]/;

/** Normalizes an identifier or a keyword: `1.0` is `1`, and `Yes.` is `yes`. */
export function toCode(cell: string): string {
  return /^\d*$/.test(cell) ? cell : String(parseSmallNumber(cell) ?? toKey(cell));
}

export function parseFlag(cell: string): Flag | undefined {
  return CHECK_MARK_PATTERN.test(cell) ? 'yes' : FLAGS_BY_KEY.get(toCode(cell));
}
