import { z } from 'zod';
import type { RefusalSpec } from './endpoint';

export const MAX_SHEET_MEGABYTES = 5;
export const MAX_SHEET_BYTES = MAX_SHEET_MEGABYTES * 1024 * 1024;
export const MAX_SHEET_ROWS = 5000;

export const XLSX_MEDIA_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

/** An xlsx or CSV file, told apart by its content, or columns pasted from a spreadsheet. */
export const sheetSource = z.union([
  z.object({ base64: z.string() }),
  z.object({ pasted: z.string() }),
]);
export type SheetSource = z.output<typeof sheetSource>;

/** Spread into an endpoint that takes a `sheetSource`. Base64 makes a file a third larger. */
export const sheetTransport = { maxBodyBytes: MAX_SHEET_BYTES * 1.5, timeoutMs: 60_000 };

/** Why a whole spreadsheet cannot be read. What is wrong with a single row is the importer's to say. */
export const sheetRefusals = {
  sheetTooLarge: {
    message: `The spreadsheet is over ${MAX_SHEET_MEGABYTES} MB, or unpacks to too many cells`,
    status: 413,
  },
  sheetTooLong: { message: `The spreadsheet has over ${MAX_SHEET_ROWS} rows`, status: 413 },
  sheetLegacy: {
    message: 'This is a legacy .xls or password-protected file; save it as plain .xlsx',
    status: 422,
  },
  sheetUnreadable: { message: 'This is not a readable xlsx or CSV file', status: 422 },
  sheetEmpty: { message: 'The spreadsheet has no rows', status: 422 },
  sheetLacksColumns: {
    message: 'A needed column is missing',
    status: 422,
    /** Each missing column by the importer's name for it, and by its usual header. */
    details: z.object({ columns: z.array(z.object({ name: z.string(), header: z.string() })) }),
  },
  sheetRepeatsColumn: {
    message: 'Two columns have the same header and different content',
    status: 422,
    details: z.object({ header: z.string() }),
  },
  sheetAmbiguous: {
    message: 'Several sheets of the workbook hold such rows',
    status: 422,
    details: z.object({ sheets: z.array(z.string()) }),
  },
} satisfies Record<string, RefusalSpec>;
