import type { Handler } from '../kernel/handler';
import { loadCart } from './load-cart';

export const getCart: Handler<'getCart'> = ({ db, caller }) => loadCart(db, caller.userId);
