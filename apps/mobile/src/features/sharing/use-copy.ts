import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import { useToast } from '../../ui/overlays';
import { sharingStrings } from './strings';

/** Gives a function that says something is ready to send, with WeChat one tap away. */
export function useOfferWeChat(): (message: string) => void {
  const t = useStrings(sharingStrings);
  const toast = useToast();
  const { links } = usePorts();

  async function open(): Promise<void> {
    if ((await links.openWeChat()) === 'notInstalled') toast(t.noWeChat);
  }

  return (message) => toast(message, { action: { label: t.openWeChat, onPress: open } });
}

/** Gives a function that copies text for a chat. */
export function useCopy(): (text: string, message?: string) => Promise<void> {
  const t = useStrings(sharingStrings);
  const offerWeChat = useOfferWeChat();
  const { clipboard } = usePorts();
  return async (text, message = t.copied) => {
    await clipboard.write(text);
    offerWeChat(message);
  };
}

/** As `useCopy`, for text that goes to a carrier's app or a printer, so WeChat is not offered. */
export function usePlainCopy(): (text: string) => Promise<void> {
  const t = useStrings(sharingStrings);
  const toast = useToast();
  const { clipboard } = usePorts();
  return async (text) => {
    await clipboard.write(text);
    toast(t.copied);
  };
}
