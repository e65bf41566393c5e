import type { Feature } from '../kernel/feature';
import { addOrdersToCart } from './add-orders-to-cart';
import { getOrderTemplate } from './get-order-template';
import { getPasteContext } from './get-paste-context';
import { readOrderSheet } from './read-order-sheet';

export const orderImport = {
  handlers: { getPasteContext, readOrderSheet, getOrderTemplate, addOrdersToCart },
} satisfies Feature;
