import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { IconButton } from '../../ui/icon-button';
import { forwardingStrings } from './strings';
import { useForwardBlock } from './use-forward-block';

interface ForwardButtonProps {
  product: ProductCard;
  onSale?: boolean;
}

/** The round button on a product's card. */
export function ForwardButton({ product, onSale }: ForwardButtonProps): ReactNode {
  const t = useStrings(forwardingStrings);
  const { navigate } = useNavigation();
  const block = useForwardBlock(product, onSale);
  return (
    <IconButton
      icon={Share2}
      variant="primary"
      label={t.forwardOf(product.title)}
      disabled={block !== null}
      onPress={() => navigate('Forward', { productId: product.id })}
    />
  );
}
