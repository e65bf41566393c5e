import { action, makeObservable, observableRef } from 'mobx';
import { z } from 'zod';
import type { UserStorage } from '../../data/user-storage';

const STORAGE_KEY = 'logistics/shared';
const MOST_KEPT = 5000;

/**
 * The parcels whose tracking she has copied or shared from this phone. Each customer takes her to
 * WeChat and back, and without a mark she would lose her place in the list.
 */
export class SharedParcels {
  /** Oldest first. */
  private trackingNos: readonly string[];
  private readonly storage: UserStorage;

  constructor({ storage }: { storage: UserStorage }) {
    this.storage = storage;
    this.trackingNos = storage.read(STORAGE_KEY, z.array(z.string())) ?? [];
    makeObservable<this, 'trackingNos'>(this, { trackingNos: observableRef, add: action });
  }

  /** By number, so that a parcel whose number is corrected is due again. */
  has(trackingNo: string | null): boolean {
    return trackingNo !== null && this.trackingNos.includes(trackingNo);
  }

  add(trackingNo: string): void {
    if (this.has(trackingNo)) return;
    this.trackingNos = [...this.trackingNos, trackingNo].slice(-MOST_KEPT);
    void this.storage.write(STORAGE_KEY, this.trackingNos);
  }
}
