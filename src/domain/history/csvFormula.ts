// A spreadsheet evaluates a cell that begins with one of these characters. Text that already has leading
// apostrophes gets one more, so that `unescapeFormula` reverses `escapeFormula` for every text.
const FORMULA_PATTERN = /^'*[=+\-@\t\r]/;

export function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
