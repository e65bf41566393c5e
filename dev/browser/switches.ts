import { action } from 'mobx';
import type { DeviceControls } from './stand-ins/device';

// The panel and the phone in its frame share the tab's sessionStorage. A switch kept there also
// outlives a restart of the app, as airplane mode does.
const switchNames = ['offline', 'photosDenied', 'photosFull'] as const;
export type SwitchName = (typeof switchNames)[number];

export function isSwitchedOn(name: SwitchName): boolean {
  return sessionStorage.getItem(`switch:${name}`) === 'true';
}

export function setSwitch(name: SwitchName, on: boolean): void {
  sessionStorage.setItem(`switch:${name}`, String(on));
}

export function followSwitches(controls: DeviceControls): void {
  const read = action(() => switchNames.forEach((name) => controls[name].set(isSwitchedOn(name))));
  read();
  window.addEventListener('storage', read);
}
