import { createRequire } from 'node:module';
import { unzipSync, type Unzipped, zipSync } from 'fflate';
import { Piscina } from 'piscina';
import type { Sheet } from 'read-excel-file/universal';
import { refuse } from '../kernel/refusal';
import { type Grid, toGrid } from './cells';
import { SheetError } from './sheet-error';

/** 5,000 rows of a shop's 60-column export inflate to about 15 MB. */
const MAX_INFLATED_BYTES = 32 * 1024 * 1024;

/** The reader fills every sheet out to a rectangle, so one far-off cell can cost gigabytes. */
const MAX_CELLS = 1_000_000;

/** A spreadsheet keeps 15 significant digits of a number. */
const KEPT_DIGITS = 15;

/** The reader never yields, and a wide export keeps it busy for a second, so it gets its own thread. */
const reader = new Piscina<Uint8Array, Sheet[]>({
  filename: createRequire(import.meta.url).resolve('read-excel-file/universal'),
  minThreads: 0,
  maxThreads: 2,
  // A short life and a small nursery keep down what the thread adds to the server's memory.
  idleTimeout: 500,
  resourceLimits: { maxYoungGenerationSizeMb: 3 },
});

/** Each part inflates into a buffer of its declared size, so a false size gains nothing. */
function inflateXmlParts(bytes: Uint8Array): Unzipped {
  let inflated = 0;
  return unzipSync(bytes, {
    filter: ({ name, size, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      inflated += Math.max(size, originalSize);
      if (inflated > MAX_INFLATED_BYTES) throw new SheetError(refuse('sheetTooLarge'));
      return true;
    },
  });
}

/** The address of a row or cell, and whether its tag closes at once and so holds nothing. */
const ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)["'][^<>]{0,300}?(\/?)>/g;

function columnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

function rectangleSize(xml: string): number {
  let [rows, columns] = [0, 1];
  for (const [, letters = '', digits, isEmpty] of xml.matchAll(ADDRESS)) {
    rows = Math.max(rows, Number(digits));
    if (!isEmpty) columns = Math.max(columns, columnNumber(letters));
  }
  return rows * columns;
}

const ERROR_CELL = /(<(?:\w+:)?c\s[^<>]{0,300}?\bt=["'])e(?=["'])/g;

/** The reader gives a failed formula as an empty cell, so each is made its text, as in a CSV file. */
function withErrorsAsText(xml: string): string {
  return xml.replace(ERROR_CELL, '$1str');
}

/** Measures the workbook and packs it again without compression, so the reader sees only that. */
function repack(bytes: Uint8Array): Uint8Array<ArrayBuffer> {
  const parts = inflateXmlParts(bytes);
  let cells = 0;
  for (const [name, part] of Object.entries(parts)) {
    // The patterns are ASCII, so a character for each byte will do, at half the size.
    const xml = Buffer.from(part.buffer, part.byteOffset, part.length).toString('latin1');
    cells += rectangleSize(xml);
    if (cells > MAX_CELLS) throw new SheetError(refuse('sheetTooLarge'));
    const readable = withErrorsAsText(xml);
    if (readable !== xml) parts[name] = Buffer.from(readable, 'latin1');
  }
  return zipSync(parts, { level: 0 });
}

/** A number too long to be intact stays in exponent form, where it is seen to be destroyed. */
function numberAsText(value: number): string {
  return Math.abs(value) < 10 ** KEPT_DIGITS
    ? String(Number(value.toPrecision(KEPT_DIGITS)))
    : value.toExponential();
}

function cellAsText(cell: unknown): string {
  if (typeof cell === 'number') return numberAsText(cell);
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 'YYYY-MM-DD'.length) ?? '';
  return typeof cell === 'string' || typeof cell === 'boolean' ? String(cell) : '';
}

/** Every sheet of an xlsx file. */
export async function readWorkbook(bytes: Uint8Array): Promise<Grid[]> {
  try {
    const packed = repack(bytes);
    const sheets = await reader.run(packed, { transferList: [packed.buffer] });
    return sheets.map(({ sheet, data }) =>
      toGrid(
        sheet,
        data.map((row) => row.map(cellAsText)),
      ),
    );
  } catch (error) {
    throw error instanceof SheetError ? error : new SheetError(refuse('sheetUnreadable'));
  }
}
