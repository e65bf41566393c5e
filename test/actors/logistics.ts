import type { Actor } from '../../dev/server/actor';
import { RETURN_ADDRESS } from './listing';

/** What would lead a customer to this supplier. */
export function secretsOf(merchant: Actor) {
  return [merchant.account.merchant!.shopName, RETURN_ADDRESS.phone];
}

/** Adds an event in Guangzhou whose place and text both hold the shop's name and phone. */
export function plantSecrets(merchant: Actor, orderId: string, kind: 'collected' | 'arrived') {
  const planted = secretsOf(merchant).join(' ');
  const event = { kind, location: `广州市 ${planted}`, text: `【${planted}】的快件` };
  return merchant.call('addTracking', { orderId, ...event });
}

/** Opens a public page as a customer's browser does. */
export async function visit(link: string, acceptLanguage = 'en-US,en;q=0.9') {
  const response = await fetch(link, { headers: { 'accept-language': acceptLanguage } });
  return { status: response.status, headers: response.headers, html: await response.text() };
}
