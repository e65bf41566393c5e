import { endpoints } from '@huoyuan/contract/endpoints';
import { id } from '@huoyuan/contract/fields';
import { comingDealDays, type Flags } from '@huoyuan/domain/sections';
import { beijingDay } from '@huoyuan/domain/time';
import { z } from 'zod';
import type { Work } from '../kernel/work';
import { brokenPriceRule } from '../listing/publishing-rules';
import { loadSkus, type StoredProduct } from '../listing/stored-product';
import { defineCommand, line, OperatorError } from './command';
import { changeProduct, lockNamedProduct } from './products';

const productAndDays = z.tuple([id], z.iso.date());

function orToday(days: string[], now: Date): string[] {
  return days.length > 0 ? days : [beijingDay(now)];
}

async function addFlag(work: Work, product: StoredProduct, flag: Partial<Flags>): Promise<string> {
  const skus = await loadSkus(work.db, product.id);
  const broken = brokenPriceRule({ product: { ...product, ...flag }, skus }, work.now);
  if (broken) {
    const { message } = endpoints.publishProduct.refusals[broken.code];
    throw new OperatorError(line(message, ...broken.details.skus.map((sku) => sku.variant)));
  }
  return changeProduct(work, product, flag);
}

export const flagDeal = defineCommand({
  usage: 'PRODUCT [DAY...]',
  summary: 'Make a product a deal on those days, or today',
  args: productAndDays,
  async run(work, [productId, ...days]) {
    const past = days.find((day) => day < beijingDay(work.now));
    if (past) throw new OperatorError(`${past} has passed in Beijing`);
    const product = await lockNamedProduct(work, productId);
    const dealDays = comingDealDays([...product.dealDays, ...orToday(days, work.now)], work.now);
    return addFlag(work, product, { dealDays });
  },
});

export const unflagDeal = defineCommand({
  usage: 'PRODUCT [DAY...]',
  summary: 'End its deal on those days, or today',
  args: productAndDays,
  async run(work, [productId, ...days]) {
    const product = await lockNamedProduct(work, productId);
    const ended = orToday(days, work.now);
    const dealDays = product.dealDays.filter((day) => !ended.includes(day));
    return changeProduct(work, product, { dealDays });
  },
});

export const flagBrand = defineCommand({
  usage: 'PRODUCT',
  summary: 'Show a product under Brands',
  args: z.tuple([id]),
  run: async (work, [productId]) =>
    addFlag(work, await lockNamedProduct(work, productId), { isBrand: true }),
});

export const unflagBrand = defineCommand({
  usage: 'PRODUCT',
  summary: 'Take it out of Brands',
  args: z.tuple([id]),
  run: async (work, [productId]) =>
    changeProduct(work, await lockNamedProduct(work, productId), { isBrand: false }),
});
