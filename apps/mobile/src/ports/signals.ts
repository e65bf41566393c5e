export type Unsubscribe = () => void;

export interface NetworkPort {
  /** True until the device says otherwise. It says nothing of whether the server answers. */
  isOnline(): boolean;
  subscribe(listener: (online: boolean) => void): Unsubscribe;
}

export interface ForegroundPort {
  isActive(): boolean;
  /** Fires when the user leaves the app or comes back, as from WeChat or a payment. */
  subscribe(listener: (active: boolean) => void): Unsubscribe;
}
