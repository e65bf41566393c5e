import { refuse } from '../kernel/refusal';
import { type Grid, type GridRow, hasValue } from './cells';
import { SheetError } from './sheet-error';

export interface SheetLayout<Column extends string> {
  /** Each column's headers. Where a sheet has two of them, the earlier one in this list is read. */
  headers: Record<Column, readonly string[]>;
  required: readonly NoInfer<Column>[];
  /** Where an empty cell means something. Elsewhere, a formula's error reads as an empty cell. */
  keepsErrors?: readonly NoInfer<Column>[];
  /** Tells a column by the look of a cell, for rows that come without their header. */
  recognise?: (cell: string) => NoInfer<Column> | undefined;
}

/** Where the columns of a layout stand in a sheet. */
export interface Table<Column extends string> {
  name: string;
  header: string[];
  /** The places at which each column may stand, the likeliest first. */
  places: Map<Column, number[]>;
  body: GridRow[];
  /** With no header: where the cells of no known column stand, in the row that placed the columns. */
  otherPlaces?: number[];
}

/** How many rows of title and instructions may come before the header. */
const HEADER_DEPTH = 30;

/** "*订单号（勿删）：" reads as "订单号", and "Tracking No." as "trackingno". */
function headerKey(header: string): string {
  return header
    .normalize('NFKC')
    .toLowerCase()
    .replace(/(?<=.)[([【][^)\]】]{0,60}[)\]】]|[^\p{L}\p{N}]/gu, '');
}

export function columnsOf<Column extends string>(layout: SheetLayout<Column>): Column[] {
  return Object.keys(layout.headers) as Column[];
}

function placesOf<Value>(values: Value[], wanted: Value): number[] {
  return values.flatMap((value, place) => (value === wanted ? [place] : []));
}

function placeColumns<Column extends string>(
  layout: SheetLayout<Column>,
  find: (column: Column) => number[],
): Map<Column, number[]> {
  const found = columnsOf(layout).map((column) => [column, find(column)] as const);
  return new Map(found.filter(([, places]) => places.length > 0));
}

export function missingColumns<Column extends string>(
  table: Table<Column>,
  layout: SheetLayout<Column>,
): Column[] {
  return layout.required.filter((column) => !table.places.has(column));
}

/** A column as a refusal names it. */
export function describeColumn<Column extends string>(
  name: Column,
  layout: SheetLayout<Column>,
): { name: string; header: string } {
  return { name, header: layout.headers[name][0] ?? name };
}

/** The first of the tables that have the most columns. */
export function fullest<Column extends string>(tables: Table<Column>[]): Table<Column> {
  const none: Table<Column> = { name: '', header: [], places: new Map(), body: [] };
  return tables.reduce((best, next) => (next.places.size > best.places.size ? next : best), none);
}

/** Reads a sheet under the row that names the most columns or, with no such row, by its cells' look. */
export function findTable<Column extends string>(
  { name, rows }: Grid,
  layout: SheetLayout<Column>,
): Table<Column> {
  const top = rows.slice(0, HEADER_DEPTH);
  const headed = fullest(
    top.map(({ cells }, index) => {
      const keys = cells.map(headerKey);
      const places = placeColumns(layout, (column) =>
        layout.headers[column].flatMap((header) => placesOf(keys, headerKey(header))),
      );
      return { name, header: cells, places, body: rows.slice(index + 1) };
    }),
  );
  if (headed.places.size > 0) return headed;

  const belowTitle = top.findIndex(({ cells }) => !isTitle(cells, layout));
  const body = rows.slice(Math.max(belowTitle, 0));
  return fullest(
    top.map(({ cells }) => {
      const places = placeByLook(cells, layout);
      return { name, header: [], places, body, otherPlaces: placesBeside(places, cells, layout) };
    }),
  );
}

function isTitle(cells: string[], { recognise }: Pick<SheetLayout<string>, 'recognise'>): boolean {
  return cells.filter(hasValue).length === 1 && !cells.some((cell) => recognise?.(cell));
}

/** Where the cells of no known column would stand without the optional columns. */
function placesBeside<Column extends string>(
  places: Map<Column, number[]>,
  cells: string[],
  { required }: SheetLayout<Column>,
): number[] {
  const taken = [...places.values()].flat();
  const needed = required.flatMap((column) => places.get(column) ?? []);
  const kept = [...cells.keys()].filter(
    (place) => needed.includes(place) || !taken.includes(place),
  );
  return kept.flatMap((place, index) => (needed.includes(place) ? [] : index));
}

function placeByLook<Column extends string>(
  cells: string[],
  layout: SheetLayout<Column>,
): Map<Column, number[]> {
  const looks = cells.map((cell) => layout.recognise?.(cell));
  const places = placeColumns(layout, (column) => placesOf(looks, column));
  // With no header, nothing says which of two like columns is meant.
  return new Map([...places].filter(([, found]) => found.length === 1));
}

/**
 * The places in a typed row that leaves an optional column out, or has its columns in another order.
 * Its other cells must stand as usual and none be empty, or a phone could be taken for a missing number.
 */
export function ownPlaces<Column extends string>(
  cells: string[],
  table: Table<Column>,
  layout: SheetLayout<Column>,
): Map<Column, number[]> | undefined {
  if (!table.otherPlaces || !cells.every(hasValue)) return undefined;
  const places = placeByLook(cells, layout);
  const isWhole = layout.required.every((column) => places.has(column));
  const isAligned = placesBeside(places, cells, layout).join() === table.otherPlaces.join();
  const isAsUsual =
    places.size === table.places.size &&
    layout.required.every((column) => places.get(column)?.[0] === table.places.get(column)?.[0]);
  return isWhole && isAligned && !isAsUsual ? places : undefined;
}

/** The likeliest place that holds anything: people paste a filled column beside the empty one. */
export function choosePlace<Column extends string>(
  { header, places, body }: Table<Column>,
  column: Column,
): number | undefined {
  const candidates = places.get(column) ?? [];
  const [chosen, ...others] = candidates.filter((place) =>
    body.some(({ cells }) => hasValue(cells[place])),
  );
  if (chosen === undefined) return candidates[0];

  const title = header[chosen] ?? '';
  const hasRival = others.some(
    (place) =>
      headerKey(header[place] ?? '') === headerKey(title) &&
      body.some(({ cells }) => cells[place] !== cells[chosen]),
  );
  if (hasRival) throw new SheetError(refuse('sheetRepeatsColumn', { header: title }));
  return chosen;
}
