import { MAX_ORDER_KEYWORD } from '@huoyuan/contract/endpoints/shipping';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { EmptyState } from '../../../ui/empty-state';
import { SearchField } from '../../../ui/search-field';
import { ordersStrings } from '../strings';

// A buyer and a shop search their orders alike.

export function OrderSearchField(props: {
  value: string;
  onChangeText: (text: string) => void;
}): ReactNode {
  const t = useStrings(ordersStrings);
  return (
    <SearchField
      {...props}
      label={t.search}
      placeholder={t.searchHint}
      maxLength={MAX_ORDER_KEYWORD}
    />
  );
}

export function NoOrdersFound(): ReactNode {
  const t = useStrings(ordersStrings);
  return <EmptyState icon={SearchX} title={t.noMatches} hint={t.noMatchesHint} />;
}
