import type { Feature } from '../kernel/feature';
import { addCartLines } from './add-lines';
import { changeCartLine } from './change-line';
import { changeCartVariant } from './change-variant';
import { getCart } from './get-cart';
import { removeCartLines } from './remove-lines';
import { restoreCartLines } from './restore-lines';

export const cart = {
  handlers: {
    getCart,
    addCartLines,
    changeCartLine,
    changeCartVariant,
    removeCartLines,
    restoreCartLines,
  },
} satisfies Feature;
