import { ENTRY_SEPARATOR, FIELD_SEPARATOR } from '../../src/domain/vin/vpicTables';

/** Returns the stored form of a list, or undefined for an empty one. */
export function formatEntries(entries: string[][]): string | undefined {
  const ambiguousField = entries
    .flat()
    .find((field) => field.includes(ENTRY_SEPARATOR) || field.includes(FIELD_SEPARATOR));
  if (ambiguousField) throw new Error(`The field "${ambiguousField}" contains a separator`);
  return entries.map((fields) => fields.join(FIELD_SEPARATOR)).join(ENTRY_SEPARATOR) || undefined;
}
