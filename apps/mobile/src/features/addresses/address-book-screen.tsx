import type { Address } from '@huoyuan/contract/address';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTask } from '../../data/use-action';
import { useUserScope } from '../../data/user-scope';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { useToast } from '../../ui/overlays';
import { Screen } from '../../ui/screen';
import { TOUCH } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { AddressSummary } from './address-summary';
import { BookList } from './book-list';
import { addressStrings } from './strings';

export function AddressBookScreen(): ReactNode {
  const t = useStrings(addressStrings);
  const toast = useToast();
  const { navigate } = useNavigation();
  const { api } = useUserScope();
  const setInBook = useTask(
    (input: { addressId: string; inBook: boolean }) =>
      api('setAddressInBook', input, { subject: input.addressId }),
    {},
  );

  async function remove({ id: addressId, name }: Address): Promise<void> {
    const { ok } = await setInBook.run({ addressId, inBook: false });
    if (ok) toast(t.removed(name), { undo: () => setInBook.run({ addressId, inBook: true }) });
  }

  return (
    <Screen
      title={t.addressBook}
      scroll={false}
      footer={<Button label={t.addAddress} icon={Plus} onPress={() => navigate('AddAddress')} />}
    >
      <BookList
        renderAddress={(address) => (
          <Card style={styles.card}>
            <Touchable
              accessibilityHint={t.editAddress}
              onPress={() => navigate('EditAddress', { addressId: address.id })}
              style={styles.entry}
            >
              <AddressSummary address={address} />
            </Touchable>
            <IconButton
              icon={Trash}
              variant="muted"
              label={t.removeOne(address.name)}
              onPress={() => remove(address)}
            />
          </Card>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, paddingRight: 0 },
  entry: { flex: 1, flexDirection: 'row', minHeight: TOUCH },
});
