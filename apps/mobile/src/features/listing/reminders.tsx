import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store';
import { useResource } from '../../data/use-resource';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { DraftStore } from './draft-store';
import { listingStrings } from './strings';

/** More would push the list off the screen. Older ones appear as these are saved or discarded. */
const DRAFTS_SHOWN = 2;

/** What keeps the shop from publishing, and edits that were left unsaved. */
export const Reminders = observer(function Reminders(): ReactNode {
  const t = useStrings(listingStrings);
  const { navigate } = useNavigation();
  const { drafts } = useStore(DraftStore);
  const shop = useResource('getShop', {}).data;
  return (
    <>
      {shop?.isSuspended && <Banner message={t.refusals.shopSuspended} />}
      {[...drafts].slice(-DRAFTS_SHOWN).map(([productId, { title }]) => (
        <Banner
          key={productId}
          message={t.unsaved(title || t.newProduct)}
          action={{ label: t.resume, onPress: () => navigate('ProductEditor', { productId }) }}
        />
      ))}
    </>
  );
});
