// Spreadsheets evaluate a cell that starts with one of these signs, also after white space.
// Apostrophes before the sign match too, which makes the guard reversible for text such as "'=1".
const FORMULA_PATTERN = /^'*[\s=+\-@＝＋－＠]/;

/** Prefixes an apostrophe to `text` if a spreadsheet would evaluate it as a formula. */
export function addFormulaGuard(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

/** The inverse of addFormulaGuard. Any other leading apostrophe, as in "'Tis", is kept. */
export function removeFormulaGuard(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
