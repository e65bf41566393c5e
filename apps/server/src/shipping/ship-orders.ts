import { groupBy } from '@huoyuan/domain/collections';
import { takesNumber } from '@huoyuan/domain/shipments';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { giveNumbers } from './give-numbers';

export const shipOrders: Handler<'shipOrders'> = async (work, { shipments, replacing }) => {
  const given = await giveNumbers(work, shipments, { replacing });
  if (!given) return refuse('notFound');

  const results = groupBy(given, ({ outcome }) =>
    takesNumber(outcome, replacing) ? outcome : 'skipped',
  );
  return {
    shipped: results.get('ships')?.length ?? 0,
    replaced: results.get('replaces')?.length ?? 0,
    skipped: results.get('skipped') ?? [],
  };
};
