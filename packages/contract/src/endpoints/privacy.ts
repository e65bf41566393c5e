import { z } from 'zod';
import { action, query } from '../endpoint';
import { fileSchema, id, nothing } from '../fields';

export const EXPORT_ROWS_PER_FILE = 5000;

/** Business that needs the account. Only a shop waits for `returnWindows`: its buyers' right. */
const openBusiness = z.enum([
  'payments',
  'orders',
  'returns',
  'returnWindows',
  'groups',
  'refunds',
]);
export type OpenBusiness = z.output<typeof openBusiness>;

const stillOpen = z.object({ open: z.array(openBusiness) });

/** Where the next file begins. */
const exportPlace = z.object({
  part: z.int().min(2),
  section: z.int().min(0),
  cursor: id.nullable(),
});
export type ExportPlace = z.output<typeof exportPlace>;

export const privacyEndpoints = {
  exportAccount: query({
    summary: "The caller's data, as JSON. While there is a `next`, send it as `from` for more",
    access: 'session',
    input: z.object({ from: exportPlace.optional() }),
    output: z.object({ file: fileSchema, next: exportPlace.nullable() }),
    timeoutMs: 60_000,
  }),

  getOpenBusiness: query({
    summary: 'What must end before the account can be deleted',
    access: 'session',
    input: nothing,
    output: stillOpen,
  }),

  deleteAccount: action({
    summary: "Erase the caller's data for good, except the records of orders and money",
    access: 'session',
    input: nothing,
    output: nothing,
    refusals: {
      businessOpen: { message: 'Some of its business is still open', details: stillOpen },
    },
  }),
};
