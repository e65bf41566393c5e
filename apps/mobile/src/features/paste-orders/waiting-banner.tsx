import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../data/store';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { OrderListStore } from './order-list-store';
import { pasteStrings } from './strings';

interface WaitingBannerProps {
  flush?: boolean;
  /** In place of opening Paste orders. */
  onReview?: () => void;
}

/** The way back to the orders that were read but are not in the cart yet. */
export const WaitingBanner = observer(function WaitingBanner({
  flush,
  onReview,
}: WaitingBannerProps): ReactNode {
  const t = useStrings(pasteStrings);
  const { navigate } = useNavigation();
  const count = useStore(OrderListStore).rows.length;
  if (count === 0) return null;

  const open = (): void => navigate('PasteOrders', { showsWaiting: true });
  return (
    <Banner
      flush={flush}
      icon={ClipboardPaste}
      message={t.waiting(count)}
      action={{ label: t.review, onPress: onReview ?? open }}
    />
  );
});
