import { type Carrier, isTrackingNumber } from './carriers';
import { groupBy } from './collections';
import type { ShippingStage } from './shipping-stages';

/** What becomes of one tracking number given for one order. */
export const SHIPMENT_OUTCOMES = [
  'ships',
  /** The order is on its way under another number or carrier. */
  'replaces',
  /** The order already has this number, or an earlier row gives it. */
  'unchanged',
  'unknownOrder',
  'noNumber',
  'destroyedNumber',
  'invalidNumber',
  'cancelled',
  'delivered',
  /** Rows give this order different numbers. */
  'conflictingNumbers',
  /** The number is also on a parcel for somebody else. */
  'sharedNumber',
] as const;
export type ShipmentOutcome = (typeof SHIPMENT_OUTCOMES)[number];

export function takesNumber(outcome: ShipmentOutcome, replacing: boolean): boolean {
  return outcome === 'ships' || (outcome === 'replaces' && replacing);
}

export interface Parcel {
  id: string;
  stage: ShippingStage;
  /** Equal for parcels that may travel as one. */
  recipientKey: string;
  carrier: Carrier | null;
  trackingNo: string | null;
}

interface Shipment {
  parcel: Parcel | undefined;
  /** Tidied. */
  trackingNo: string;
  /** Undefined where none was named, which agrees with any. */
  carrier: Carrier | undefined;
  /** A spreadsheet has rounded the number. */
  destroyed?: boolean;
}

function judgeAlone({ parcel, trackingNo, carrier, destroyed }: Shipment): ShipmentOutcome {
  if (!parcel) return 'unknownOrder';
  if (parcel.stage === 'cancelled') return 'cancelled';
  if (trackingNo === '') return 'noNumber';
  if (trackingNo === parcel.trackingNo && (!carrier || carrier === parcel.carrier))
    return 'unchanged';
  if (destroyed) return 'destroyedNumber';
  if (!isTrackingNumber(trackingNo)) return 'invalidNumber';
  if (parcel.stage === 'delivered') return 'delivered';
  return parcel.stage === 'shipped' ? 'replaces' : 'ships';
}

/** The keys that come with more than one value. */
function contestedKeys(pairs: (readonly [key: unknown, value: unknown])[]): Set<unknown> {
  const lastValues = new Map(pairs);
  return new Set(pairs.filter(([key, value]) => lastValues.get(key) !== value).map(([key]) => key));
}

/**
 * Gives each shipment its outcome. `holders` are the parcels that already bear any of the numbers.
 * With `replacing`, a parcel that gets a new number frees its old one, so that a column which was
 * imported one row off can be put right in one go.
 */
export function judgeShipments<Row extends Shipment>(
  rows: Row[],
  holders: Parcel[],
  replacing: boolean,
): (Row & { outcome: ShipmentOutcome })[] {
  const judged = rows.map((row) => ({ ...row, outcome: judgeAlone(row) }));
  const changes = judged.filter(({ outcome }) => outcome === 'ships' || outcome === 'replaces');
  const claims = [...changes, ...judged.filter(({ outcome }) => outcome === 'unchanged')];

  const conflicted = contestedKeys(claims.map((row) => [row.parcel?.id, row.trackingNo]));
  const shared = contestedKeys(claims.map((row) => [row.trackingNo, row.parcel?.recipientKey]));
  const going = new Map<string | undefined, (typeof judged)[number]>();
  for (const row of changes) {
    if (conflicted.has(row.parcel?.id)) row.outcome = 'conflictingNumbers';
    else if (shared.has(row.trackingNo)) row.outcome = 'sharedNumber';
    else if (going.has(row.parcel?.id)) row.outcome = 'unchanged';
    else going.set(row.parcel?.id, row);
  }

  const claimants = groupBy(going.values(), (row): string | null => row.trackingNo);
  // A parcel that is refused a number keeps its old one, which may refuse another in turn.
  const keepers = holders.filter(({ id }) => !(replacing && going.has(id)));
  for (const keeper of keepers) {
    for (const row of claimants.get(keeper.trackingNo) ?? []) {
      if (!row.parcel || row.parcel.recipientKey === keeper.recipientKey) continue;
      row.outcome = 'sharedNumber';
      if (going.delete(row.parcel.id)) keepers.push(row.parcel);
    }
  }
  return judged;
}
