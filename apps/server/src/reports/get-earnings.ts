import { MAX_EARNING_PRODUCTS } from '@huoyuan/contract/endpoints/reports';
import { sumBy } from '@huoyuan/domain/collections';
import type { Cents } from '@huoyuan/domain/money';
import { boundsOf, resolvePeriod } from '@huoyuan/domain/periods';
import { sql } from 'kysely';
import type { Handler } from '../kernel/handler';
import { thumbnailPath } from '../media/media-paths';
import { inBeijing } from './beijing-time';

/** A day's sums, or a product's. */
type Sums = {
  units: number;
  sales: Cents;
  margin: Cents;
  fees: Cents;
  title: string;
  imageKey: string;
} & ({ day: string; id: null } | { day: null; id: string });

/**
 * A margin counts on the day of its payment, and a refund takes it off that same day. What she
 * bought for herself is left out. No return gives a shipping fee back, so the fee stays on its day,
 * counted with the order's first line.
 */
export const getEarnings: Handler<'getEarnings'> = async ({ db, now, caller }, input) => {
  const period = resolvePeriod(input.period, now);
  const { start, end } = boundsOf(period);
  const { rows } = await sql<Sums>`
    select day, product_id as id, max(title) as title, max(image_key) as image_key,
      sum(kept) as units,
      sum(kept * resale_price) as sales,
      sum(kept * (resale_price - unit_price)) as margin,
      coalesce(sum(shipping_fee) filter (where place = 1), 0) as fees
    from orders,
      lateral (
        select *, row_number() over () as place from order_lines where order_id = orders.id
      ) as line,
      lateral (
        select ${inBeijing('paidAt')}::date as day, line.qty - coalesce(sum(request.qty), 0) as kept
        from return_requests as request
        where request.order_id = orders.id and line_id = line.id and request.state = 'refunded'
      ) as net
    where user_id = ${caller.userId} and paid_at >= ${start} and paid_at < ${end}
      and state <> 'cancelled' and not to_own_address
    group by grouping sets (day, product_id)
    order by day, margin desc, product_id
  `.execute(db);

  const days = rows
    .filter((row) => row.day !== null)
    .map((day) => ({ ...day, margin: day.margin - day.fees }));
  const products = rows
    .filter((row) => row.day === null)
    .filter(({ margin }) => margin > 0)
    .slice(0, MAX_EARNING_PRODUCTS);
  return {
    period,
    margin: sumBy(days, ({ margin }) => margin),
    sales: sumBy(days, ({ sales }) => sales),
    units: sumBy(days, ({ units }) => units),
    shippingFees: sumBy(days, ({ fees }) => fees),
    days: days.filter(({ margin }) => margin !== 0),
    products: products.map((product) => ({ ...product, image: thumbnailPath(product.imageKey) })),
  };
};
