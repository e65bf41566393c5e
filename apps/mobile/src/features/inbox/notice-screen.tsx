import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { PagedList } from '../../data/paged-list';
import { usePagedList } from '../../data/use-paged-list';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import type { InboxRoutes } from './routes';
import { inboxStrings } from './strings';
import { useOpenSubject } from './subjects';

export function NoticeScreen({ noticeId }: InboxRoutes['Notice']): ReactNode {
  const t = useStrings(inboxStrings);
  const language = useLanguage();
  const openSubject = useOpenSubject();
  const list = usePagedList('listNoticeSubjects', { noticeId });
  const notice = list.firstPage;
  return (
    <Screen scroll={false} title={notice?.title[language] ?? t.inbox}>
      <PagedList
        list={list}
        empty={<EmptyState icon={Bell} title={t.empty} />}
        keyExtractor={({ id }) => id}
        renderItem={({ item: { id, label } }) => (
          <Card rows>
            <ListRow
              title={label}
              titleLines={2}
              onPress={() => notice && openSubject(notice.subject, id)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
