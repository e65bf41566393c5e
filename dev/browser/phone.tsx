import type { ReactNode } from 'react';
import { App } from '../../apps/mobile/src/app';
import { createHttpBackend } from '../../apps/mobile/src/data/http-backend';
import { cutOffWhileOffline } from './cut-off';
import { createBrowserDevice } from './stand-ins/device';
import { followSwitches } from './switches';

const device = createBrowserDevice();
const backend = cutOffWhileOffline(createHttpBackend(location.origin), device.ports.network);
const operator = { name: '示例网络科技有限公司', contact: 'privacy@example.com' };
const ports = { ...device.ports, backend, operator };
followSwitches(device.controls);

export function Phone(): ReactNode {
  return (
    <>
      <App ports={ports} />
      <device.Sheets />
    </>
  );
}
