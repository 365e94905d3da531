import type { ReportProgress } from '../../lib/taskMonitor';
import type { CellParsers } from '../cells/cellParsers';
import { getOtherSeparator, parseNumberCell, type DecimalSeparator } from '../cells/numberCells';
import type { ImportAnswers, Question } from '../importAnswers';
import { mapInChunks } from '../rowProgress';
import {
  FILL_QUANTITY_FIELDS,
  getCell,
  listDistinctCells,
  type Field,
  type SourceTable,
} from '../sourceFile';

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export const DECIMAL_SEPARATOR_LABELS: Record<DecimalSeparator, string> = {
  '.': 'Decimal point',
  ',': 'Decimal comma',
};

/** The decimal separators with which text such as `1,234` is read. */
export interface DecimalSeparators {
  total: DecimalSeparator;
  unitPrice: DecimalSeparator;
  /** Undefined when no reading has decimals. Any separator in a reading is then a group separator. */
  odometer: DecimalSeparator | undefined;
}

interface ColumnEvidence {
  provenSeparators: DecimalSeparator[];
  ambiguousCell?: { text: string; separator: DecimalSeparator };
}

/** What the numbers of each kind of column show about the decimal separator. */
export type SeparatorEvidence = Record<'totals' | 'unitPrices' | 'quantities' | 'odometers', ColumnEvidence>;

export const NUMBER_FIELDS: Field[] = [
  'total',
  'unitPrice',
  'unitPriceCents',
  'odometer',
  ...FILL_QUANTITY_FIELDS,
];

/** Reads the columns of `NUMBER_FIELDS`. */
export async function collectSeparatorEvidence(
  tables: SourceTable[],
  parsers: CellParsers,
  reportRows: ReportProgress,
): Promise<SeparatorEvidence> {
  async function collectEvidence(fields: Field[]): Promise<ColumnEvidence> {
    const cells = listDistinctCells(tables, fields);
    const numbers = await mapInChunks(cells, parsers.parseNumber, reportRows);
    const ambiguousIndex = numbers.findIndex((number) => number?.ambiguousSeparator);
    const separator = numbers[ambiguousIndex]?.ambiguousSeparator;
    return {
      provenSeparators: DECIMAL_SEPARATORS.filter((candidate) =>
        numbers.some((number) => number?.provenSeparator === candidate),
      ),
      ambiguousCell: separator ? { text: getCell(cells, ambiguousIndex), separator } : undefined,
    };
  }

  return {
    totals: await collectEvidence(['total']),
    unitPrices: await collectEvidence(['unitPrice', 'unitPriceCents']),
    quantities: await collectEvidence(FILL_QUANTITY_FIELDS),
    odometers: await collectEvidence(['odometer']),
  };
}

function findOnlySeparator(separators: (DecimalSeparator | undefined)[]): DecimalSeparator | undefined {
  const usedSeparators = DECIMAL_SEPARATORS.filter((separator) => separators.includes(separator));
  return usedSeparators.length === 1 ? usedSeparators[0] : undefined;
}

function createQuestion(cell: string, answers: ImportAnswers): Question {
  return {
    prompt: 'How are the amounts written?',
    example: cell,
    choices: DECIMAL_SEPARATORS.map((decimalSeparator) => ({
      label: DECIMAL_SEPARATOR_LABELS[decimalSeparator],
      caption: `About ${Math.round(parseNumberCell(cell)?.values[decimalSeparator] ?? 0)}`,
      answers: { ...answers, decimalSeparator },
    })),
  };
}

/**
 * Decides how text such as `1,234` is read: by the other numbers of its column, else by the other numbers of the file.
 * When neither shows the decimal separator, it returns a question.
 */
export function detectDecimalSeparators(
  { totals, unitPrices, quantities, odometers }: SeparatorEvidence,
  answers: ImportAnswers,
): { separators: DecimalSeparators; questions: Question[] } {
  const fileSeparator =
    findOnlySeparator([
      ...[totals, unitPrices, quantities, odometers].flatMap(({ provenSeparators }) => provenSeparators),
      // The quantity of a fill is below 1,000, so a separator in it cannot be a group separator.
      quantities.ambiguousCell?.separator,
    ]) ??
    (odometers.ambiguousCell && getOtherSeparator(odometers.ambiguousCell.separator));

  // A total rarely has three decimals, so `fileSeparator` alone may not turn `25.000` into 25.
  const totalSeparator =
    findOnlySeparator(totals.provenSeparators) ??
    (fileSeparator === totals.ambiguousCell?.separator ? undefined : fileSeparator);
  const unitPriceSeparator = findOnlySeparator(unitPrices.provenSeparators) ?? fileSeparator;
  const undecidedCell =
    (totalSeparator ? undefined : totals.ambiguousCell) ??
    (unitPriceSeparator ? undefined : unitPrices.ambiguousCell);
  const fallbackSeparator = answers.decimalSeparator ?? fileSeparator ?? '.';

  return {
    separators: {
      total: totalSeparator ?? fallbackSeparator,
      unitPrice: unitPriceSeparator ?? fallbackSeparator,
      odometer: findOnlySeparator(odometers.provenSeparators),
    },
    questions:
      undecidedCell && !answers.decimalSeparator ? [createQuestion(undecidedCell.text, answers)] : [],
  };
}
