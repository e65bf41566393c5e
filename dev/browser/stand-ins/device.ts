import { type IObservableValue, observable } from 'mobx';
import { observer } from 'mobx-react-lite';
import { createElement, type FunctionComponent } from 'react';
import type { DevicePorts } from '../../../apps/mobile/src/ports/device-ports';
import { createFiles } from './files';
import { HandOverSheet } from './hand-over-sheet';
import { createHandOvers, createPhotos, createShare } from './hand-overs';
import { createLinks } from './links';
import { createMonitoring } from './monitoring';
import { pickers } from './pickers';
import { createForeground, createNetwork } from './signals';
import { createSkia } from './skia';
import { createStorage } from './storage';

/** What the dev panel can do to the device. Set the switches inside a MobX action. */
export interface DeviceControls {
  offline: IObservableValue<boolean>;
  photosDenied: IObservableValue<boolean>;
  photosFull: IObservableValue<boolean>;
}

interface BrowserDevice {
  ports: DevicePorts;
  controls: DeviceControls;
  /** The system's sheets, which cover the page. Render it beside the app. */
  Sheets: FunctionComponent;
}

/** Makes this tab stand in for one phone. */
export function createBrowserDevice(): BrowserDevice {
  const offline = observable.box(false);
  const photosDenied = observable.box(false);
  const photosFull = observable.box(false);
  const handOvers = createHandOvers();
  const network = createNetwork(() => offline.get());

  const ports: DevicePorts = {
    share: createShare(handOvers),
    photos: createPhotos(handOvers, { denied: photosDenied, full: photosFull }),
    clipboard: {
      read: () => navigator.clipboard.readText(),
      write: (text) => navigator.clipboard.writeText(text),
    },
    pickers,
    files: createFiles(network),
    storage: createStorage('plain'),
    secureStorage: createStorage('secure'),
    network,
    foreground: createForeground(() => {
      const target = handOvers.current()?.target;
      return target === 'weChat' || target === 'settings';
    }),
    links: createLinks(handOvers),
    skia: createSkia(),
    monitoring: createMonitoring(),
    deviceLanguage: () => navigator.language,
    randomId: () => crypto.randomUUID(),
  };

  const Sheets = observer(function Sheets() {
    const handOver = handOvers.current();
    return handOver ? createElement(HandOverSheet, { key: handOver.id, handOver }) : null;
  });

  return { ports, controls: { offline, photosDenied, photosFull }, Sheets };
}
