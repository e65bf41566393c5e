import type { Role } from '@huoyuan/contract/endpoints/accounts';
import type { Actor } from '../server/actor';
import type { DevServer } from '../server/dev-server';

/** Signs in as one of the two people whom the dev panel offers. */
export function signInDemoUser(server: DevServer, role: Role): Promise<Actor> {
  return role === 'reseller'
    ? server.signIn('13800000001', { role, displayName: '小美优选' })
    : server.signIn('13800000002', { role, displayName: '林小满', shopName: '四季青 · 小满女装' });
}
