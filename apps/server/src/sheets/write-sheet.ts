import { PassThrough } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { XLSX_MEDIA_TYPE } from '@huoyuan/contract/sheets';
import type { Cell } from 'exceljs';
import { type Chunks, type SpooledFile, spoolFile, writtenSoFar } from '../files/spool-file';

/** A column's width is in Latin characters. Its kind is told by the function that it has. */
export type SheetColumn<Item> = { header: string; width: number } & (
  | { text: (item: Item) => string }
  | { count: (item: Item) => number }
  | { cents: (item: Item) => number }
);

type Items<Item> = Item[] | AsyncIterable<Item>;

/** Between turns, other requests are answered and the rows so far are compressed. */
const ROWS_PER_TURN = 100;

/** Cells share these objects, since the writer works out each style object once. */
const STYLES = {
  header: { font: { name: 'Calibri', size: 11, bold: true } },
  // Under this format a spreadsheet neither rounds a long number nor runs "=1+1", even on editing.
  text: { numFmt: '@' },
  count: {},
  cents: { numFmt: '0.00' },
};

/** Two cases that the writer leaves: "_x0041_" would read as "A", and XML has no U+FFFE or U+FFFF. */
function escapeText(text: string): string {
  return text.replace(/[\uFFFE\uFFFF]/g, '').replace(/_(?=x[\dA-Fa-f]{4}_)/g, '_x005F_');
}

function cellOf<Item>(column: SheetColumn<Item>, item: Item): Pick<Cell, 'value' | 'style'> {
  if ('text' in column) return { value: escapeText(column.text(item)) || null, style: STYLES.text };
  if ('count' in column) return { value: column.count(item), style: STYLES.count };
  return { value: column.cents(item) / 100, style: STYLES.cents };
}

async function* writeWorkbook<Item>(columns: SheetColumn<Item>[], items: Items<Item>): Chunks {
  const { WorkbookWriter } = (await import('exceljs')).default.stream.xlsx;
  // Carriers' importers expect a table of strings. It is held whole, so streamed rows go without.
  const useSharedStrings = Array.isArray(items);
  const stream = new PassThrough();
  const workbook = new WorkbookWriter({ stream, useStyles: true, useSharedStrings });
  const sheet = workbook.addWorksheet('Sheet1', { views: [{ state: 'frozen', ySplit: 1 }] });
  sheet.columns = columns.map(({ header, width }) => ({ header, width }));
  sheet.getRow(1).eachCell((cell) => (cell.style = STYLES.header));

  for await (const item of items) {
    const row = sheet.addRow([]);
    columns.forEach((column, index) => Object.assign(row.getCell(index + 1), cellOf(column, item)));
    // The writer drops an empty row, formats and all, unless it has a height.
    if (!row.hasValues) row.height = sheet.properties.defaultRowHeight;
    row.commit();
    if (row.number % ROWS_PER_TURN === 0) {
      await nextTurn();
      yield writtenSoFar(stream);
    }
  }
  workbook.commit().catch((error: Error) => stream.destroy(error));
  yield* stream;
}

/** An xlsx file of one sheet: a frozen header, then a row for each item. `name` has no extension. */
export function writeSheet<Item>(
  name: string,
  columns: SheetColumn<Item>[],
  items: Items<Item>,
): Promise<SpooledFile> {
  return spoolFile(`${name}.xlsx`, XLSX_MEDIA_TYPE, writeWorkbook(columns, items));
}
