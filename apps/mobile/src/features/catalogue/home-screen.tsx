import { SECTIONS } from '@huoyuan/contract/endpoints/catalogue';
import type { Section } from '@huoyuan/domain/sections';
import { type ReactNode, useState } from 'react';
import { useStrings } from '../../i18n/strings';
import { TopTabs } from '../../navigation/top-tabs';
import { useNavigation } from '../../navigation/use-navigation';
import { SearchButton } from '../../ui/search-field';
import { ResumeBanner } from '../forwarding/queue/resume-banner';
import { HeaderButtons } from '../inbox/header-buttons';
import { BrowsingScreen } from './browsing-screen';
import { Feed } from './feed';
import { catalogueStrings } from './strings';

export function HomeScreen(): ReactNode {
  const t = useStrings(catalogueStrings);
  const { navigate } = useNavigation();
  const [shown, setShown] = useState<Section>('new');

  return (
    <BrowsingScreen
      header={<SearchButton label={t.search} onPress={() => navigate('Search')} />}
      action={<HeaderButtons />}
    >
      <ResumeBanner />
      <TopTabs
        tabs={SECTIONS.map((key) => ({ key, label: t.sections[key] }))}
        value={shown}
        onChange={setShown}
        renderTab={(section) => <Feed section={section} />}
      />
    </BrowsingScreen>
  );
}
