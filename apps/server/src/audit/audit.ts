import { sql } from 'kysely';
import type { Db, Tx } from '../database/database';
import { groupChecks } from './group-checks';
import { moneyChecks } from './money-checks';
import { orderChecks } from './order-checks';
import { stockChecks } from './stock-checks';

const checks = { ...moneyChecks, ...stockChecks, ...orderChecks, ...groupChecks };

const MAX_ROWS_SHOWN = 50;

export interface Finding {
  check: string;
  rule: string;
  /** How many rows break the rule. */
  count: number;
  /** The first of them. */
  rows: object[];
}

/** Runs every check on one snapshot. It locks no row, so it can run while the shop is open. */
export function audit(db: Db): Promise<Finding[]> {
  const snapshot = db.transaction().setIsolationLevel('repeatable read').setAccessMode('read only');
  return snapshot.execute(runChecks);
}

export async function runChecks(db: Tx): Promise<Finding[]> {
  const findings: Finding[] = [];
  for (const [check, { rule, offenders }] of Object.entries(checks)) {
    const { rows } = await sql<{ offender: object; count: number }>`
      select to_json(offender) as offender, count(*) over () as count
      from (${offenders}) as offender
      limit ${MAX_ROWS_SHOWN}`.execute(db);
    const count = rows[0]?.count ?? 0;
    findings.push({ check, rule, count, rows: rows.map(({ offender }) => offender) });
  }
  return findings;
}

export function isBroken({ count }: Finding): boolean {
  return count > 0;
}

/** A line for the rule, and one of JSON for each offending row. */
export function describeFinding(finding: Finding): string {
  const { rule, count, rows } = finding;
  const more = count > rows.length ? [`and ${count - rows.length} more`] : [];
  return [
    `${isBroken(finding) ? 'FAIL' : 'ok  '}  ${rule}`,
    ...rows.map((row) => JSON.stringify(row)),
    ...more,
  ].join('\n        ');
}
