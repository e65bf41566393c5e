import { beijingDay } from '@huoyuan/domain/time';
import { EVERY_HOUR, type Job } from '@huoyuan/server/kernel/jobs';
import { OperatorError } from '@huoyuan/server/operator/command';
import { operate } from '@huoyuan/server/operator/operate';
import { demoShops } from './goods';

const dealTitles = demoShops
  .flatMap((shop) => shop.goods)
  .flatMap(([, title, , , , , extras]) => (extras?.flag === 'deal' ? [title] : []));

/** Stands in for the operator, who flags deals every morning, so that the demo has some on any day. */
export const flagDemoDeals: Job = {
  schedule: EVERY_HOUR,
  async run(services) {
    const products = await services.db
      .selectFrom('products')
      .select(['id', 'dealDays'])
      .where('title', 'in', dealTitles)
      .execute();
    const today = beijingDay(services.clock.now());
    if (products.some(({ dealDays }) => dealDays.includes(today))) return;

    for (const { id } of products) {
      await operate(services, 'flag-deal', id).catch((error: unknown) => {
        // Whoever is trying the demo may have raised a price past the limit of a deal.
        if (!(error instanceof OperatorError)) throw error;
      });
    }
  },
};
