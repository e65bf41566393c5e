import type { Handler } from '../kernel/handler';
import { loadItems } from './load-items';

export const getSelection: Handler<'getSelection'> = async (reading) => ({
  items: await loadItems(reading, reading.caller.userId),
});
