import { MAX_SHEET_BYTES, MAX_SHEET_ROWS, type SheetSource } from '@huoyuan/contract/sheets';
import { isRefusal, refuse } from '../kernel/refusal';
import { type Grid, hasValue, isFormulaError } from './cells';
import {
  choosePlace,
  columnsOf,
  describeColumn,
  findTable,
  fullest,
  missingColumns,
  ownPlaces,
  type SheetLayout,
  type Table,
} from './find-columns';
import { readDelimited } from './read-delimited';
import { SheetError, type SheetRefusal } from './sheet-error';

export interface SheetRow<Column extends string> {
  /** The row's number as the spreadsheet shows it. */
  line: number;
  /** Trimmed text, empty where the cell or its whole column is missing. */
  cells: Record<Column, string>;
}

/** A column that holds something, and was read as none of the layout's. */
export interface OtherColumn {
  /** From 0, at the left. */
  place: number;
  header: string;
  /** One for each row. */
  cells: string[];
}

export interface WholeSheet<Column extends string> {
  rows: SheetRow<Column>[];
  others: OtherColumn[];
}

const ZIP_SIGNATURE = '504b0304';
/** The container of .xls, and of any workbook with a password. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Excel's "CSV UTF-8", its plain CSV on Chinese Windows (GBK), and its "Unicode text". */
const ENCODINGS = ['utf-8', 'gb18030', 'utf-16'];

/** Unknown columns are looked for this far, so that one very long row cannot multiply the cells. */
const WIDEST_SHEET = 256;

const INSTRUCTIONS = /说明|示例|样例|须知|instruction|example|sample|readme/i;

async function readGrids<Column extends string>(
  source: SheetSource,
  layout: SheetLayout<Column>,
): Promise<Grid[]> {
  const isPaste = 'pasted' in source;
  const bytes = isPaste ? Buffer.from(source.pasted) : Buffer.from(source.base64, 'base64');
  if (bytes.length > MAX_SHEET_BYTES) throw new SheetError(refuse('sheetTooLarge'));
  if (isPaste) return [readDelimited(source.pasted, layout)];

  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_FILE_SIGNATURE) throw new SheetError(refuse('sheetLegacy'));
  if (signature === ZIP_SIGNATURE) return (await import('./read-workbook')).readWorkbook(bytes);

  const { detect } = await import('jschardet');
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (!encoding) throw new SheetError(refuse('sheetUnreadable'));
  return [readDelimited(new TextDecoder(encoding).decode(bytes), layout)];
}

/** The one sheet that has the needed columns and rows under them. */
function chooseTable<Column extends string>(
  grids: Grid[],
  layout: SheetLayout<Column>,
): Table<Column> {
  const tables = grids.filter(({ rows }) => rows.length > 0).map((grid) => findTable(grid, layout));
  if (tables.length === 0) throw new SheetError(refuse('sheetEmpty'));

  const complete = tables.filter((table) => missingColumns(table, layout).length === 0);
  if (complete.length === 0) {
    const columns = missingColumns(fullest(tables), layout).map((name) =>
      describeColumn(name, layout),
    );
    throw new SheetError(refuse('sheetLacksColumns', { columns }));
  }

  // A sheet of instructions often repeats the header above an example.
  const meant = complete.filter(({ name }) => complete.length === 1 || !INSTRUCTIONS.test(name));
  const [table, ...rivals] = meant.filter(({ body }) => body.length > 0);
  if (!table) throw new SheetError(refuse('sheetEmpty'));
  if (rivals.length > 0) {
    const sheets = [table, ...rivals].map(({ name }) => name);
    throw new SheetError(refuse('sheetAmbiguous', { sheets }));
  }
  return table;
}

function readTable<Column extends string>(
  table: Table<Column>,
  layout: SheetLayout<Column>,
): WholeSheet<Column> {
  // Two exports pasted one under the other bring the header again.
  const header = table.header.join();
  const body = table.body.filter(({ cells }) => cells.join() !== header);
  if (body.length > MAX_SHEET_ROWS) throw new SheetError(refuse('sheetTooLong'));

  const places = columnsOf(layout).map(
    (column) => [column, choosePlace({ ...table, body }, column)] as const,
  );
  const read = (column: Column, cell = ''): string =>
    isFormulaError(cell) && !layout.keepsErrors?.includes(column) ? '' : cell;
  const rows = body.map(({ line, cells }) => {
    const own = ownPlaces(cells, table, layout);
    const entries = places.map(([column, usual]) => {
      const place = own ? own.get(column)?.[0] : usual;
      return [column, place === undefined ? '' : read(column, cells[place])];
    });
    return { line, cells: Object.fromEntries(entries) as Record<Column, string> };
  });

  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), 0);
  const others = [...Array(Math.min(width, WIDEST_SHEET)).keys()]
    .filter((place) => !places.some(([, taken]) => taken === place))
    .filter((place) => body.some(({ cells }) => hasValue(cells[place])))
    .map((place) => ({
      place,
      header: table.header[place] ?? '',
      cells: body.map(({ cells }) => cells[place] ?? ''),
    }));
  return { rows, others };
}

/**
 * Reads an xlsx file, a CSV file or pasted columns as rows of text. Check each cell that should
 * hold a long number with `isDestroyedNumber`.
 */
export async function readSheet<Column extends string>(
  source: SheetSource,
  layout: SheetLayout<Column>,
): Promise<SheetRow<Column>[] | SheetRefusal> {
  const sheet = await readWholeSheet(source, layout);
  return isRefusal(sheet) ? sheet : sheet.rows;
}

/** As `readSheet`, with the columns that the layout does not know. */
export async function readWholeSheet<Column extends string>(
  source: SheetSource,
  layout: SheetLayout<Column>,
): Promise<WholeSheet<Column> | SheetRefusal> {
  try {
    const grids = await readGrids(source, layout);
    return readTable(chooseTable(grids, layout), layout);
  } catch (error) {
    if (error instanceof SheetError) return error.refusal;
    throw error;
  }
}
