import type { MerchantProductRow } from '@huoyuan/contract/endpoints/listing';
import { startOfBeijingDay } from '@huoyuan/domain/time';
import type { ReactNode } from 'react';
import { formatDate } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { listingStrings } from './strings';

type Standing = Pick<MerchantProductRow, 'status' | 'isTakenDown' | 'isBrand' | 'dealDays'>;

/** A product's status and the operator's flags, for a row that wraps. */
export function StandingBadges({ product }: { product: Standing }): ReactNode {
  const t = useStrings(listingStrings);
  const language = useLanguage();
  const { status, isTakenDown, isBrand } = product;
  const [firstDay, ...laterDays] = product.dealDays;
  const dealDay = firstDay && formatDate(startOfBeijingDay(firstDay), language);
  return (
    <>
      {isTakenDown ? (
        <Badge tone="amber" label={t.takenDown} />
      ) : (
        <Badge tone={status === 'published' ? 'green' : 'neutral'} label={t.status[status]} />
      )}
      {dealDay ? <Badge tone="red" label={t.deal(dealDay, laterDays.length)} /> : null}
      {isBrand && <Badge tone="dark" label={t.brand} />}
    </>
  );
}
