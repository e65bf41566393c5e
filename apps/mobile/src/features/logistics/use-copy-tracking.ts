import { parcelText, trackingListText } from '@huoyuan/domain/customer-parcel';
import { useStore } from '../../data/store';
import { type ActionOf, useAction } from '../../data/use-action';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { useCopy } from '../sharing/use-copy';
import { SharedParcels } from './shared-parcels';
import { logisticsStrings } from './strings';

/** Fetches a parcel as it is now, and copies its text card. */
export function useCopyTracking(): ActionOf<'getParcel'> {
  const t = useStrings(logisticsStrings);
  const language = useLanguage();
  const copy = useCopy();
  const shared = useStore(SharedParcels);
  return useAction('getParcel', {
    async onDone(parcel) {
      await copy(parcelText(parcel, language), t.trackingCopied(parcel.recipient.name));
      shared.add(parcel.trackingNo);
    },
  });
}

export function useCopyCheckoutTracking(): ActionOf<'getCheckoutTracking'> {
  const t = useStrings(logisticsStrings);
  const language = useLanguage();
  const copy = useCopy();
  return useAction('getCheckoutTracking', {
    onDone: ({ orders }) =>
      copy(trackingListText(orders, language), t.checkoutCopied(orders.length)),
  });
}
