import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/common/fieldSchemas';
import { capitalizeText, joinDetails } from '../../domain/common/text';
import { unescapeFormula } from '../../domain/history/csvFormula';
import type { FieldReader } from '../sourceFile';
import { truncateText, type ImportRow } from './importRow';
import { isGenericCategoryText } from './rowCategory';

/** Returns what the row says was bought or done, or an empty string. */
export function readDescription(readCell: FieldReader, category: ImportRow['category']): string {
  const serviceItems = capitalizeText(readCell('serviceItems').replaceAll('_', ' ').replace(/,\s*/g, ', '));
  const description = unescapeFormula(readCell('title')) || serviceItems;
  if (description || category === 'fuel') return description;
  return isGenericCategoryText(readCell('category'), category) ? '' : capitalizeText(readCell('category'));
}

/**
 * `defaultTitle` is null unless the row is a service record. A `description` that is not the whole title
 * goes into the note.
 */
export function readRowText(
  readCell: FieldReader,
  { description, defaultTitle }: { description: string; defaultTitle: string | null },
): Pick<ImportRow, 'title' | 'note' | 'warnings'> {
  const title = defaultTitle && truncateText(description || defaultTitle, MAX_NAME_LENGTH);
  const note = joinDetails([
    description !== title && description,
    unescapeFormula(readCell('note')),
    readCell('location'),
  ]);
  return {
    title,
    note: truncateText(note, MAX_NOTE_LENGTH) || null,
    warnings:
      note.length > MAX_NOTE_LENGTH ? [`The note is shortened to ${MAX_NOTE_LENGTH} characters.`] : [],
  };
}
