import type { Product } from '@huoyuan/contract/endpoints/catalogue';
import { formatYuan } from '@huoyuan/domain/money';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useOnline } from '../../../data/use-online';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Card } from '../../../ui/card';
import { Divider } from '../../../ui/layout';
import { ListRow } from '../../../ui/list-row';
import { groupStrings } from '../../groups/strings';
import { pasteStrings } from '../../paste-orders/strings';
import { catalogueStrings } from '../strings';

export function WaysToOrder({ product }: { product: Product }): ReactNode {
  const t = useStrings(catalogueStrings);
  const common = useStrings(commonStrings);
  const pasteOrders = useStrings(pasteStrings).title;
  const startGroup = useStrings(groupStrings).start;
  const { navigate } = useNavigation();
  const online = useOnline();
  const { id: productId, skus } = product;

  const [bestOffer] = skus
    .flatMap(({ groupOffer, stock }) => (groupOffer && stock > 0 ? [groupOffer] : []))
    .sort((a, b) => a.price - b.price);

  function groupNote(): string {
    if (!bestOffer) return skus.some((sku) => sku.groupOffer) ? t.groupSoldOut : t.noGroupOffer;
    return online ? t.groupOffer(formatYuan(bestOffer.price), bestOffer.size) : t.groupOffline;
  }

  return (
    <Card rows>
      <ListRow
        icon={ClipboardPaste}
        title={pasteOrders}
        subtitle={product.soldOut ? common.soldOut : t.pasteOrdersHint}
        disabled={product.soldOut}
        onPress={() => navigate('PasteOrders', { productId })}
      />
      <Divider />
      <ListRow
        icon={Users}
        title={startGroup}
        subtitle={groupNote()}
        disabled={!bestOffer || !online}
        onPress={() => navigate('StartGroup', { productId })}
      />
    </Card>
  );
}
