import type { Forward } from '@huoyuan/contract/endpoints/forwarding';
import { formatYuan } from '@huoyuan/domain/money';
import { useState } from 'react';
import { usePorts } from '../../../data/ports';
import { useStore } from '../../../data/store';
import { useStrings } from '../../../i18n/strings';
import type { LocalFile } from '../../../ports/files';
import { useConfirm, useToast } from '../../../ui/overlays';
import { sharingStrings } from '../../sharing/strings';
import { useHandOver } from '../../sharing/use-hand-over';
import { useSaveToPhotos } from '../../sharing/use-save-to-photos';
import { ForwardStore } from '../forward-store';
import { forwardingStrings } from '../strings';

/** What follows once a product is sent. */
export interface Onward {
  label: string;
  go: () => void;
  /** In a queue, once she has gone from Photos to WeChat, saving takes her there by itself. */
  opensWeChat?: boolean;
  onOpenedWeChat?: () => void;
}

interface Sending {
  /** How many of the files are in Photos so far. */
  savedCount: number;
  share: () => Promise<void>;
  save: () => Promise<void>;
  /** Shares or saves, as she did last. */
  sendAsBefore: () => Promise<void>;
  openWeChat: () => Promise<void>;
}

/** The two ways to WeChat. It takes no caption from another app, so both begin by copying it. */
export function useSending(forward: Forward, files: LocalFile[], onward: Onward): Sending {
  const t = useStrings(forwardingStrings);
  const { noWeChat } = useStrings(sharingStrings);
  const ports = usePorts();
  const store = useStore(ForwardStore);
  const toast = useToast();
  const confirm = useConfirm();
  const handOver = useHandOver();
  const saveToPhotos = useSaveToPhotos();
  const [saved, setSaved] = useState<{ files: LocalFile[]; count: number }>();
  const savedCount = saved?.files === files ? saved.count : 0;

  async function begin(): Promise<boolean> {
    const agreed =
      forward.resalePrice > forward.supplierPrice ||
      (await confirm({
        title: t.atCostTitle,
        message: t.atCostMessage(formatYuan(forward.supplierPrice)),
        confirmLabel: t.forwardAtCost,
      }));
    if (agreed) await ports.clipboard.write(forward.caption);
    return agreed;
  }

  async function share(): Promise<void> {
    if (!(await begin())) return;
    if ((await ports.share.images(files, forward.caption)) === 'cancelled') return;
    void store.record(forward, 'share');
    onward.go();
    toast(t.shared);
  }

  /** After a failure halfway, it goes on with the rest, so that Photos holds each image once. */
  async function save(): Promise<void> {
    if (!(await begin())) return;
    const outcome = await saveToPhotos(files.slice(savedCount), (count) =>
      setSaved({ files, count: savedCount + count }),
    );
    if (outcome !== 'saved') return;
    void store.record(forward, 'save');
    if (onward.opensWeChat) await openWeChat();
  }

  async function openWeChat(): Promise<void> {
    // She may have changed it since saving.
    await ports.clipboard.write(forward.caption);
    if ((await ports.links.openWeChat()) !== 'opened') return toast(noWeChat);
    onward.onOpenedWeChat?.();
    onward.go();
  }

  return {
    savedCount,
    share: () => handOver(share),
    save: () => handOver(save),
    sendAsBefore: () => handOver({ share, save }[store.way]),
    openWeChat: () => handOver(openWeChat),
  };
}
