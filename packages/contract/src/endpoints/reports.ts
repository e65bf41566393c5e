import { PERIOD_NAMES } from '@huoyuan/domain/periods';
import { z } from 'zod';
import { action, query } from '../endpoint';
import { cents, fileSchema, id, language } from '../fields';

/** A quarter's worth for a shop that ships 500 parcels a day. */
export const MAX_STATEMENT_ROWS = 50_000;

export const MAX_EARNING_PRODUCTS = 50;

const day = z.iso
  .date()
  .refine((date) => date.startsWith('2'), 'Not a day of this millennium')
  .describe('A calendar day in Beijing');

const period = z.union([
  z.enum(PERIOD_NAMES),
  z.object({ from: day, to: day }).refine(({ from, to }) => from <= to, 'Ends before it begins'),
]);
export type PeriodChoice = z.output<typeof period>;

/** The days that were counted, both included. */
const periodSchema = z.object({ from: z.string(), to: z.string() });

const sumsSchema = z.object({
  orderCount: z.int(),
  /** Goods, at the prices paid. */
  sales: cents,
  /** Shipping fees that buyers paid. */
  fees: cents,
  refunds: cents,
  /** Sales and fees, less refunds. It is negative where an earlier period's sale is refunded. */
  due: cents,
});
export type StatementSums = z.output<typeof sumsSchema>;

export const reportsEndpoints = {
  getStatement: query({
    summary: "Sums the shop's sales whose return window closed in a period, and its refunds",
    access: 'merchant',
    input: z.object({ period }),
    output: z.object({
      period: periodSchema,
      /** The `totals` and `days` of a closed period never change. */
      isClosed: z.boolean(),
      totals: sumsSchema,
      /** Newest first, without those on which nothing fell due. */
      days: z.array(sumsSchema.extend({ day: z.string() })),
      /** Paid orders whose return window has not closed by now, whatever the period. */
      notYetDue: cents,
    }),
  }),
  exportStatement: action({
    summary: 'Writes a statement as xlsx, with a row for each sale and each refund',
    access: 'merchant',
    input: z.object({ period, language: language.default('zh') }),
    output: z.object({ file: fileSchema }),
    refusals: {
      statementTooLong: {
        message: `The statement has over ${MAX_STATEMENT_ROWS} rows; export a shorter period`,
      },
    },
    timeoutMs: 120_000,
  }),
  getEarnings: query({
    summary:
      'Sums her margin on what she paid for in a period, net of cancellations, returns and fees',
    access: 'reseller',
    input: z.object({ period }),
    output: z.object({
      period: periodSchema,
      /** After shipping fees, as is each day's, so it can be negative. A product's is before them. */
      margin: cents,
      shippingFees: cents,
      /** At her resale prices. */
      sales: cents,
      units: z.int(),
      /** Oldest first, without those on which she earned nothing. */
      days: z.array(z.object({ day: z.string(), margin: cents })),
      /** Those that earned most, best first, and none that earned nothing. */
      products: z.array(
        z.object({ id, title: z.string(), image: z.string(), units: z.int(), margin: cents }),
      ),
    }),
  }),
};
