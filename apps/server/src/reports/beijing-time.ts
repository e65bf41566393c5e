import { type RawBuilder, sql } from 'kysely';

/** A column's moment on Beijing's wall clock. Cast to `date`, it is the calendar day there. */
export function inBeijing(column: string): RawBuilder<unknown> {
  return sql`(${sql.ref(column)} at time zone 'Asia/Shanghai')`;
}
