import type { NoticeSubject } from '@huoyuan/domain/notices';
import Package from 'lucide-react-native/icons/package';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Users from 'lucide-react-native/icons/users';
import Wallet from 'lucide-react-native/icons/wallet';
import type { Destination } from '../../navigation/navigator';
import { useNavigation } from '../../navigation/use-navigation';
import type { Glyph } from '../../ui/icon';
import { useAccount } from '../account/use-account';

interface SubjectSpec {
  icon: Glyph;
  opens: (id: string, isMerchant: boolean) => Destination;
}

export const subjects: Record<NoticeSubject, SubjectSpec> = {
  order: {
    icon: Package,
    opens: (orderId, isMerchant) => [isMerchant ? 'MerchantOrder' : 'Order', { orderId }],
  },
  checkout: { icon: Wallet, opens: (checkoutId) => ['Pay', { checkoutId }] },
  return: { icon: Undo2, opens: (returnId) => ['Return', { returnId }] },
  group: { icon: Users, opens: (groupId) => ['Group', { groupId }] },
};

export function useOpenSubject(): (subject: NoticeSubject, id: string) => void {
  const { navigate } = useNavigation();
  const { role } = useAccount();
  return (subject, id) => navigate(...subjects[subject].opens(id, role === 'merchant'));
}
