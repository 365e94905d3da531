import { getOtherSeparator, parseNumberCell, type DecimalSeparator } from '../cells/numberCells';
import type { ImportAnswers, Question } from '../importAnswers';
import { FILL_QUANTITY_FIELDS, listFieldCells, type Field, type SourceTable } from '../sourceFile';

export const DECIMAL_SEPARATORS = ['.', ','] as const;
export const DECIMAL_SEPARATOR_LABELS: Record<DecimalSeparator, string> = {
  '.': 'Decimal point',
  ',': 'Decimal comma',
};

/** The decimal separators with which text such as `1,234` is read. */
export interface DecimalSeparators {
  total: DecimalSeparator;
  unitPrice: DecimalSeparator;
  /** Undefined when no reading has decimals, so that any separator groups digits. */
  odometer: DecimalSeparator | undefined;
}

interface ColumnEvidence {
  provenSeparators: DecimalSeparator[];
  ambiguousCell?: { text: string; separator: DecimalSeparator };
}

function collectEvidence(tables: SourceTable[], fields: Field[]): ColumnEvidence {
  const provenSeparators = new Set<DecimalSeparator>();
  let ambiguousCell: ColumnEvidence['ambiguousCell'];
  for (const text of new Set(fields.flatMap((field) => listFieldCells(tables, field)))) {
    const number = parseNumberCell(text);
    if (number?.provenSeparator) provenSeparators.add(number.provenSeparator);
    if (number?.ambiguousSeparator) ambiguousCell ??= { text, separator: number.ambiguousSeparator };
  }
  return { provenSeparators: [...provenSeparators], ambiguousCell };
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

/** Decides from the other numbers of the same column, then from those of the file, and otherwise asks. */
export function detectDecimalSeparators(
  tables: SourceTable[],
  answers: ImportAnswers,
): { separators: DecimalSeparators; questions: Question[] } {
  const totals = collectEvidence(tables, ['total']);
  const unitPrices = collectEvidence(tables, ['unitPrice', 'unitPriceCents']);
  const quantities = collectEvidence(tables, FILL_QUANTITY_FIELDS);
  const odometers = collectEvidence(tables, ['odometer']);
  const fileSeparator =
    findOnlySeparator([
      ...[totals, unitPrices, quantities, odometers].flatMap(({ provenSeparators }) => provenSeparators),
      // No fill reaches 1,000, so a separator in a quantity is decimal.
      quantities.ambiguousCell?.separator,
    ]) ??
    (odometers.ambiguousCell && getOtherSeparator(odometers.ambiguousCell.separator));

  // Totals rarely have three decimals, so only their own column can prove that they do.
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
