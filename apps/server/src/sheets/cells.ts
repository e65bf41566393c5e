/** A sheet as text. `line` is the row's number as the spreadsheet shows it. */
export interface Grid {
  name: string;
  rows: GridRow[];
}

export interface GridRow {
  line: number;
  cells: string[];
}

/** Control characters but for white space, zero-width and direction marks, and broken surrogates. */
const INVISIBLE = /[^\P{Cc}\s]|[\u200b\u200e\u200f\u202a-\u202e\ufeff\p{Surrogate}]/gu;

/** Exporters keep long numbers as text by writing `="123"`, `'123` or `` `123 ``. */
const KEPT_AS_TEXT = /^="(.*)"$|^['`]([\w-]+)$/;

/** A phone or tracking number under a number format: 13800001234.00, or 13,800,001,234. */
const FORMATTED_NUMBER = /^(\d{10,}|\d{1,3}(?:,\d{3}){3,})(?:\.0+)?$/;

/** What a formula shows when it fails, as a look-up does in the rows past its data. */
export function isFormulaError(cell: string): boolean {
  return /^#(N\/A|DIV\/0!|NAME\?|[A-Z]+!)$/.test(cell);
}

export function hasValue(cell = ''): boolean {
  return cell !== '' && !isFormulaError(cell);
}

/** The word that opens a row of sums under a table. */
export function isTotal(cell: string): boolean {
  return /^(合计|总计|小计|共计|汇总|(grand |sub)?total|sum)(?!\p{L})/iu.test(cell);
}

function cleanCell(cell: string): string {
  return cell
    .replace(INVISIBLE, '')
    .trim()
    .replace(KEPT_AS_TEXT, '$1$2')
    .replace(FORMATTED_NUMBER, (_, digits: string) => digits.replaceAll(',', ''));
}

/** Numbers the rows, cleans their cells and drops the empty ones. */
export function toGrid(name: string, rows: string[][]): Grid {
  return {
    name,
    rows: rows
      .map((cells, index) => ({ line: index + 1, cells: cells.map(cleanCell) }))
      .filter(({ cells }) => cells.some(hasValue)),
  };
}

const DESTROYED_NUMBERS = [
  // As a narrow column shows it, and as CSV then stores it: 4.33123E+14.
  /^\d([.,]\d+)?e\+\d+$/i,
  // The same after it was opened and saved again: six digits, and zeros for the rest.
  /^\d{6}0{6,}$/,
  // A spreadsheet keeps 15 digits. One or two zeros after them are too likely to be real.
  /^\d{15}0{3,}$/,
];

/** Whether a spreadsheet has rounded this number, so that its real digits cannot be known. */
export function isDestroyedNumber(cell: string): boolean {
  return DESTROYED_NUMBERS.some((pattern) => pattern.test(cell));
}
