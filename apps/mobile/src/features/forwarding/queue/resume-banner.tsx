import { countMarked, resumed } from '@huoyuan/domain/forward-queue';
import Share2 from 'lucide-react-native/icons/share-2';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useStore } from '../../../data/store';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Banner } from '../../../ui/banner';
import { ForwardStore } from '../forward-store';
import { forwardingStrings } from '../strings';

/** Leads back into a queue that she left unfinished. */
export const ResumeBanner = observer(function ResumeBanner(): ReactNode {
  const t = useStrings(forwardingStrings);
  const { navigate } = useNavigation();
  const store = useStore(ForwardStore);
  const left = store.queue ? countMarked(store.queue, 'waiting') : 0;
  if (left === 0) return null;

  function resume(): void {
    store.updateQueue(resumed);
    navigate('ForwardQueue');
  }

  return (
    <Banner
      flush
      icon={Share2}
      message={t.left(left)}
      action={{ label: t.resume, onPress: resume }}
    />
  );
});
