import { action, type IObservableValue, observable, runInAction } from 'mobx';
import type { LocalFile } from '../../../apps/mobile/src/ports/files';
import type { PhotosPort } from '../../../apps/mobile/src/ports/photos';
import type { ShareOutcome, SharePort } from '../../../apps/mobile/src/ports/share';

/** What would leave the app on a phone, and where to. */
interface HandOver {
  target: 'share' | 'photos' | 'settings' | 'weChat';
  text?: string;
  images?: readonly LocalFile[];
  file?: LocalFile;
}

export interface OpenHandOver extends HandOver {
  id: string;
  close: (done: boolean) => void;
}

export interface HandOvers {
  current(): OpenHandOver | undefined;
  /** Resolves to true at Done and to false at Cancel. */
  show(handOver: HandOver): Promise<boolean>;
}

export function createHandOvers(): HandOvers {
  const waiting = observable.array<OpenHandOver>([], { deep: false });
  return {
    current: () => waiting.at(0),
    show: (handOver) =>
      new Promise((resolve) => {
        const open: OpenHandOver = {
          ...handOver,
          id: crypto.randomUUID(),
          close: action((done: boolean) => {
            waiting.remove(open);
            resolve(done);
          }),
        };
        runInAction(() => waiting.push(open));
      }),
  };
}

export function createShare(handOvers: HandOvers): SharePort {
  const share = async (content: Omit<HandOver, 'target'>): Promise<ShareOutcome> =>
    (await handOvers.show({ target: 'share', ...content })) ? 'handedOver' : 'cancelled';
  return {
    text: (text) => share({ text }),
    images: (images, caption) => share({ images, text: caption }),
    file: (file) => share({ file }),
  };
}

export function createPhotos(
  handOvers: HandOvers,
  { denied, full }: Record<'denied' | 'full', IObservableValue<boolean>>,
): PhotosPort {
  return {
    async save(images, onSaved) {
      // Cancel plays the part of "Don't Allow" in the system's prompt.
      if (denied.get() || !(await handOvers.show({ target: 'photos', images }))) return 'denied';
      for (let count = 1; count <= images.length; count++) {
        if (full.get() && count > images.length / 2) throw new Error('Photos is full');
        onSaved?.(count);
      }
      return 'saved';
    },
    openSettings() {
      void handOvers.show({ target: 'settings' }).then(action((allowed) => denied.set(!allowed)));
      return Promise.resolve();
    },
  };
}
