// Each of these gives what is wrong, in words.

import { audit, describeFinding, isBroken } from '@huoyuan/server/audit/audit';
import type { Services } from '@huoyuan/server/kernel/services';
import { referenceOf } from '@huoyuan/server/payments/references';
import type { Cashier } from '../../dev/server/cashier';

export async function auditFaults({ db }: Services) {
  return (await audit(db)).filter(isBroken).map((finding) => `Audit: ${describeFinding(finding)}`);
}

/** Every payment and refund must be in both books, to the cent. */
export async function differencesFromProvider({ db }: Services, cashier: Cashier) {
  const theirs = new Set<string>();
  for (const { reference, status, amount, refunds } of cashier.trades.values()) {
    if (status === 'paid') theirs.add(`payment ${reference} of ${amount}`);
    for (const [refund, cents] of refunds)
      theirs.add(`refund ${refund} of ${cents} on ${reference}`);
  }

  const ours = new Set<string>();
  for (const { id, captured } of await db.selectFrom('paymentAttempts').selectAll().execute()) {
    if (captured) ours.add(`payment ${referenceOf(id)} of ${captured}`);
  }
  for (const { id, amount, attemptId } of await db.selectFrom('refunds').selectAll().execute()) {
    ours.add(`refund ${referenceOf(id)} of ${amount} on ${referenceOf(attemptId)}`);
  }

  return [
    ...[...theirs].filter((entry) => !ours.has(entry)).map((entry) => `Our books lack ${entry}`),
    ...[...ours]
      .filter((entry) => !theirs.has(entry))
      .map((entry) => `The provider lacks ${entry}`),
  ];
}

/** PostgreSQL's own count, which includes the deadlocks that a server caught and tried again. */
export async function deadlocks({ pool }: Services) {
  const { rows } = await pool.query(
    'select deadlocks from pg_stat_database where datname = current_database() and deadlocks > 0',
  );
  return rows.map((row) => `PostgreSQL broke ${row.deadlocks} deadlock(s)`);
}
