import type { ReactNode } from 'react';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Composer } from './composer/composer';
import { Unloaded } from './composer/unloaded';
import type { ForwardingRoutes } from './routes';

export function ForwardScreen({ productId, again }: ForwardingRoutes['Forward']): ReactNode {
  const common = useStrings(commonStrings);
  const { finish } = useNavigation();
  const goods = useResource('prepareForward', { productIds: [productId] });
  const item = goods.data?.items[0];
  if (!item) return <Unloaded goods={goods} />;
  return (
    <Composer item={item} goods={goods} again={again} onward={{ label: common.done, go: finish }} />
  );
}
