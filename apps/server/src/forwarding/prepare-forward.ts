import { canForward } from '@huoyuan/domain/selection';
import type { Handler } from '../kernel/handler';
import { refuse } from '../kernel/refusal';
import { imagePaths } from '../media/media-paths';
import { loadItems } from '../selection/load-items';

export const prepareForward: Handler<'prepareForward'> = async (reading, { productIds }) => {
  const loaded = await loadItems(reading, reading.caller.userId, productIds);
  const byId = new Map(loaded.map((item) => [item.product.id, item]));
  const items = productIds.flatMap((id) => byId.get(id) ?? []);
  if (items.length < productIds.length) return refuse('notFound');

  return {
    items: items.map(({ imageKeys = [], ...item }) => ({
      ...item,
      images: (canForward(item) ? imageKeys : []).map(imagePaths),
    })),
  };
};
