import { rejectionInput } from '@huoyuan/contract/endpoints/returns';
import { formatYuan } from '@huoyuan/domain/money';
import { formatBeijing } from '@huoyuan/domain/time';
import type { SelectQueryBuilder } from 'kysely';
import { z } from 'zod';
import type { Tables } from '../database/tables';
import type { Work } from '../kernel/work';
import { defineCommand, line, MAX_LINES, OperatorError, print } from '../operator/command';
import { moveReturn } from './move-return';
import { type LockedReturn, lockReturn } from './party-returns';

function openDisputes({ db }: Work): SelectQueryBuilder<Tables, 'returnRequests', object> {
  return db
    .selectFrom('returnRequests')
    .where('returnRequests.state', '=', 'returning')
    .where('disputeReason', 'is not', null);
}

async function lockDispute(work: Work, number: string): Promise<LockedReturn> {
  const found = await openDisputes(work)
    .select('id')
    .where('number', '=', number)
    .executeTakeFirst();
  const locked = found && (await lockReturn(work, found.id));
  if (locked?.request.state !== 'returning') {
    throw new OperatorError(`There is no open dispute ${number}`);
  }
  return locked;
}

export const listDisputes = defineCommand({
  usage: '',
  summary: 'List disputed return parcels, the one due first on top',
  args: z.tuple([]),
  async run(work) {
    const disputes = await openDisputes(work)
      .innerJoin('orders', 'orders.id', 'returnRequests.orderId')
      .innerJoin('merchants', 'merchants.id', 'orders.merchantId')
      .selectAll('returnRequests')
      .select(['shopName', 'senderName', 'senderPhone'])
      .orderBy('dueAt')
      .limit(MAX_LINES + 1)
      .execute();
    const lines = disputes.map((dispute) =>
      line(
        dispute.number,
        `due ${formatBeijing(dispute.dueAt ?? work.now, 'YYYY-MM-DD HH:mm')}`,
        formatYuan(dispute.amount),
        `${dispute.returnCarrier} ${dispute.returnTrackingNo}`,
        `${dispute.senderName} ${dispute.senderPhone}`,
        `${dispute.shopName}: ${dispute.disputeReason}`,
      ),
    );
    return print(lines, 'most urgent');
  },
});

export const acceptDisputed = defineCommand({
  usage: 'NUMBER',
  summary: 'Decide a dispute for the buyer: the parcel counts as received',
  args: z.tuple([z.string()]),
  async run(work, [number]) {
    await moveReturn(work, await lockDispute(work, number), { to: 'received', by: 'operator' });
    return line(number, 'received');
  },
});

export const rejectDisputed = defineCommand({
  usage: 'NUMBER REASON',
  summary: 'Decide a dispute for the shop; both sides see the reason',
  args: z.tuple([z.string(), rejectionInput.shape.reason]),
  async run(work, [number, rejectionReason]) {
    const locked = await lockDispute(work, number);
    await moveReturn(work, locked, {
      to: 'rejected',
      by: 'operator',
      changes: { rejectionReason },
    });
    return line(number, 'rejected');
  },
});
