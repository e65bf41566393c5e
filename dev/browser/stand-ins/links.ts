import type { LinksPort } from '../../../apps/mobile/src/ports/links';
import type { HandOvers } from './hand-overs';

/** The window whose URL is in the address bar, also when the phone is a frame inside it. */
const tab = window.top ?? window;

/** Takes `?link=` or `#link=` off the page's URL, so that a reload does not open it again. */
function takeLink(part: 'search' | 'hash'): string | null {
  const page = new URL(tab.location.href);
  const params = new URLSearchParams(page[part].slice(1));
  const link = params.get('link');
  if (link === null) return null;

  params.delete('link');
  page[part] = params.toString();
  tab.history.replaceState(tab.history.state, '', page);
  return link;
}

export function createLinks(handOvers: HandOvers): LinksPort {
  const initial = takeLink('search') ?? takeLink('hash');
  const listeners = new Set<(url: string) => void>();
  tab.addEventListener('hashchange', () => {
    const link = takeLink('hash');
    if (link) listeners.forEach((listener) => listener(link));
  });

  return {
    initial: () => Promise.resolve(initial),
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    open(url) {
      window.open(url, '_blank', 'noopener');
      return Promise.resolve();
    },
    openWeChat() {
      // As on a phone, the call returns while the user is still in the other app.
      void handOvers.show({ target: 'weChat' });
      return Promise.resolve('opened');
    },
  };
}
