import { MAX_SHEET_ROWS } from '@huoyuan/contract/sheets';
import { parse } from 'csv-parse/sync';
import { refuse } from '../kernel/refusal';
import { type Grid, toGrid } from './cells';
import { findTable, type SheetLayout } from './find-columns';
import { SheetError } from './sheet-error';

/** The likelier first. */
const DELIMITERS = ['\t', ',', ';', '，', '|'];

/** Enough to get past a title and instructions to the header. */
const SAMPLE_LINES = 50;

/** Leaves room for empty rows between and after the real ones. */
const MAX_LINES = 20 * MAX_SHEET_ROWS;

/** Undefined where quotes do not pair up under this delimiter. */
function split(text: string, delimiter: string, lines: number): string[][] | undefined {
  try {
    return parse(delimiter === ' ' ? text.replace(/\p{Zs}+/gu, ' ').replace(/^ | $/gm, '') : text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter.trim() !== '',
      to: lines,
    });
  } catch {
    return undefined;
  }
}

/** Splits CSV or pasted text by the delimiter under which the most columns are found. */
export function readDelimited<Column extends string>(
  text: string,
  layout: SheetLayout<Column>,
): Grid {
  // A chat turns pasted tabs into spaces. Splitting there is safe only for cells of a known look.
  const delimiters = layout.recognise ? [...DELIMITERS, ' '] : DELIMITERS;
  const { delimiter } = delimiters
    .map((delimiter) => {
      const sample = toGrid('', split(text, delimiter, SAMPLE_LINES) ?? []);
      const { places, header } = findTable(sample, layout);
      // Between equals, a header is better evidence than the look of the cells.
      return { delimiter, score: places.size + (header.length > 0 ? 0.5 : 0) };
    })
    .reduce((best, next) => (next.score > best.score ? next : best));

  const rows = split(text, delimiter, MAX_LINES + 1);
  if (!rows) throw new SheetError(refuse('sheetUnreadable'));
  if (rows.length > MAX_LINES) throw new SheetError(refuse('sheetTooLong'));
  return toGrid('', rows);
}
