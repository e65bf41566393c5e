import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { listingStrings } from './strings';

export function NewProductButton(): ReactNode {
  const t = useStrings(listingStrings);
  const { navigate } = useNavigation();
  const create = useAction('createProduct', {
    changes: [],
    onDone: (created) => navigate('ProductEditor', created),
  });
  return (
    <Button
      grow
      icon={Plus}
      label={t.newProduct}
      busy={create.busy}
      onPress={() => create.run({})}
    />
  );
}
