import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../../domain/common/fieldSchemas';
import { capitalizeText, joinDetails } from '../../domain/common/text';
import { unescapeFormula } from '../../domain/history/csvFormula';
import { JOB_SEPARATOR } from '../../domain/history/historyEntry';
import { truncateText, type ImportRow } from './importRow';
import type { RowContext } from './rowContext';

type RowText = Pick<ImportRow, 'jobs' | 'workshop' | 'note'>;

/** Returns what the row says was bought or done: the lines of its title, its service items, or its category cell. */
export function listDescriptions({ cells, parsers }: RowContext): string[] {
  if (cells.title)
    return unescapeFormula(cells.title)
      .split(JOB_SEPARATOR)
      .map((line) => line.trim())
      .filter(Boolean);
  if (cells.serviceItems)
    return cells.serviceItems
      .split(',')
      .map((item) => capitalizeText(item.replaceAll('_', ' ').trim()))
      .filter(Boolean);
  return !cells.category || parsers.parseCategory(cells.category).isGeneric
    ? []
    : [capitalizeText(cells.category)];
}

/** Joins the row's note with a `description` and a `location` that have no field of their own in the entry. */
function createNote({ cells, warnings }: RowContext, description: string, location: string): string | null {
  const ownNote = unescapeFormula(cells.note);
  const note = description || location ? joinDetails([description, ownNote, location]) : ownNote;
  if (note.length > MAX_NOTE_LENGTH) warnings.push(`The note is shortened to ${MAX_NOTE_LENGTH} characters.`);
  return truncateText(note, MAX_NOTE_LENGTH) || null;
}

export function readExpenseText(context: RowContext, descriptions: string[]): RowText {
  return {
    jobs: null,
    workshop: null,
    note: createNote(context, descriptions.join(', '), unescapeFormula(context.cells.location)),
  };
}

/** Each of `descriptions` becomes a job. One that is too long for a job's title is also kept whole in the note. */
export function readRecordText(context: RowContext, descriptions: string[]): RowText {
  const longDescriptions = descriptions.filter(({ length }) => length > MAX_NAME_LENGTH);
  return {
    jobs: descriptions.map((description) => truncateText(description, MAX_NAME_LENGTH)),
    workshop: truncateText(unescapeFormula(context.cells.location), MAX_NAME_LENGTH) || null,
    note: createNote(context, longDescriptions.join(', '), ''),
  };
}
