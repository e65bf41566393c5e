import type { Unsubscribe } from './signals';

export interface LinksPort {
  /** The `huoyuan://` link that started the app, if one did. */
  initial(): Promise<string | null>;
  /** Links that arrive while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
  /** Opens a URL outside the app, such as the payment provider's page. */
  open(url: string): Promise<void>;
  openWeChat(): Promise<'opened' | 'notInstalled'>;
}
