import type { EncodedFile } from '@huoyuan/contract/fields';
import { XLSX_MEDIA_TYPE } from '@huoyuan/contract/sheets';
import { type Cell, writeWorkbook } from './write-workbook';

/** A column's width is in Latin characters. Its kind is told by the function that it has. */
export type SheetColumn<Item> = { header: string; width: number } & (
  | { text: (item: Item) => string }
  | { count: (item: Item) => number }
  | { cents: (item: Item) => number }
);

/** Under this format a spreadsheet neither rounds a long number nor runs "=1+1", even on editing. */
const TEXT_FORMAT = '@';

function cellOf<Item>(column: SheetColumn<Item>, item: Item): Cell {
  if ('text' in column) return { value: column.text(item), format: TEXT_FORMAT };
  if ('count' in column) return { value: column.count(item) };
  return { value: column.cents(item) / 100, format: '0.00' };
}

/** An xlsx file of one sheet: a frozen header, then a row for each item. `name` has no extension. */
export async function writeSheet<Item>(
  name: string,
  columns: SheetColumn<Item>[],
  items: Item[],
): Promise<EncodedFile> {
  const header = columns.map(({ header }): Cell => ({ value: header, fontWeight: 'bold' }));
  const rows = items.map((item) => columns.map((column) => cellOf(column, item)));
  const base64 = await writeWorkbook([header, ...rows], {
    columns: columns.map(({ width }) => ({ width })),
    stickyRowsCount: 1,
  });
  return { name: `${name}.xlsx`, mediaType: XLSX_MEDIA_TYPE, base64 };
}
