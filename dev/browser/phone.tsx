import type { ReactNode } from 'react';
import { App } from '../../apps/mobile/src/app';
import { createHttpBackend } from '../../apps/mobile/src/data/http-backend';
import { cutOffWhileOffline } from './cut-off';
import { createBrowserDevice } from './stand-ins/device';

const device = createBrowserDevice();
const backend = cutOffWhileOffline(createHttpBackend(location.origin), device.ports.network);
const ports = { ...device.ports, backend };

declare global {
  interface Window {
    /** How the dev panel reaches the phone in its frame. */
    device?: typeof device;
  }
}
window.device = device;

export function Phone(): ReactNode {
  return (
    <>
      <App ports={ports} />
      <device.Sheets />
    </>
  );
}
