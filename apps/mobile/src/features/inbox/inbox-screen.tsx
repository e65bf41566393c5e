import type { Notice } from '@huoyuan/contract/endpoints/inbox';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { PagedList } from '../../data/paged-list';
import { useAction } from '../../data/use-action';
import { usePagedList } from '../../data/use-paged-list';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { NoticeCard } from './notice-card';
import { inboxStrings } from './strings';
import { useOpenSubject } from './subjects';
import { useUnreadCount } from './use-unread-count';

export function InboxScreen(): ReactNode {
  const t = useStrings(inboxStrings);
  const { navigate } = useNavigation();
  const openSubject = useOpenSubject();
  const unread = useUnreadCount();
  const list = usePagedList(
    'listNotices',
    {},
    { refreshOn: ['inboxChanged'], isActedOn: (_, place) => place === 0 },
  );
  const markRead = useAction('markNoticeRead', { changes: ['listNotices', 'countUnreadNotices'] });
  const newest = list.items?.[0];

  function open({ id: noticeId, kind, isRead, count, subject, first }: Notice): void {
    if (!isRead) void markRead.run({ noticeId });
    if (count === 1) openSubject(subject, first.id);
    // New orders are worked on together, with the tools of their list.
    else if (kind === 'order_new') navigate('MerchantOrders', { stage: 'toShip' });
    else navigate('Notice', { noticeId });
  }

  return (
    <Screen
      scroll={false}
      title={t.inbox}
      action={
        newest &&
        unread > 0 && (
          <Button
            variant="text"
            label={t.markAllRead}
            onPress={() => markRead.run({ noticeId: newest.id, andOlder: true })}
          />
        )
      }
    >
      <PagedList
        list={list}
        empty={<EmptyState icon={Bell} title={t.empty} hint={t.emptyHint} />}
        keyExtractor={(notice) => notice.id}
        renderItem={({ item }) => <NoticeCard notice={item} onPress={() => open(item)} />}
      />
    </Screen>
  );
}
