import { formatPercent } from '@huoyuan/domain/money';
import BookUser from 'lucide-react-native/icons/book-user';
import LogOut from 'lucide-react-native/icons/log-out';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import Store from 'lucide-react-native/icons/store';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { formatPhone } from '../../i18n/format';
import { useLanguage } from '../../i18n/language';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useConfirm } from '../../ui/overlays';
import { Screen } from '../../ui/screen';
import { Segmented } from '../../ui/segmented';
import { addressStrings } from '../addresses/strings';
import { shopStrings } from '../listing/shop/strings';
import { PrivacyRows } from '../privacy/privacy-rows';
import { reportsStrings } from '../reports/strings';
import { languageNames, useChooseLanguage } from './language-setting';
import { ProfileCard } from './profile-card';
import type { AccountRoutes } from './routes';
import { accountStrings } from './strings';
import { useAccount, useSession } from './use-account';

export function SettingsScreen(): ReactNode {
  const t = useStrings(accountStrings);
  const account = useAccount();
  const session = useSession();
  const confirm = useConfirm();
  const language = useLanguage();
  const chooseLanguage = useChooseLanguage();
  const { navigate } = useNavigation();

  async function signOut(): Promise<void> {
    if (await confirm(t.signOutQuestion)) await session.signOut();
  }

  return (
    <Screen title={t.settings}>
      <ProfileCard />
      {account.role === 'reseller' ? <ResellerRows /> : <MerchantRows />}
      <Card rows>
        <FieldRow field="displayName" value={account.displayName} />
        <ListRow
          title={t.password}
          value={account.hasPassword ? t.isSet : t.notSet}
          onPress={() => navigate('SetPassword')}
        />
      </Card>
      <Card title={t.language}>
        <Segmented
          label={t.language}
          options={[
            { value: 'zh', label: languageNames.zh },
            { value: 'en', label: languageNames.en },
          ]}
          value={language}
          onChange={chooseLanguage}
        />
      </Card>
      <PrivacyRows />
      <Card rows>
        <ListRow danger icon={LogOut} title={t.signOut} onPress={signOut} />
      </Card>
    </Screen>
  );
}

function ResellerRows(): ReactNode {
  const t = useStrings(accountStrings);
  const { addressBook } = useStrings(addressStrings);
  const { earnings } = useStrings(reportsStrings);
  const { senderName, senderPhone, defaultMarkupBp } = useAccount();
  const { navigate } = useNavigation();
  return (
    <>
      <Card rows>
        <ListRow icon={BookUser} title={addressBook} onPress={() => navigate('AddressBook')} />
        <ListRow icon={Wallet} title={earnings} onPress={() => navigate('Earnings')} />
      </Card>
      <Card rows>
        <FieldRow field="senderName" value={senderName} />
        <FieldRow field="senderPhone" value={senderPhone ? formatPhone(senderPhone) : t.notSet} />
        <FieldRow field="defaultMarkupBp" value={`${formatPercent(defaultMarkupBp)}%`} />
      </Card>
    </>
  );
}

function MerchantRows(): ReactNode {
  const shopSettings = useStrings(shopStrings).title;
  const { statement } = useStrings(reportsStrings);
  const { navigate } = useNavigation();
  return (
    <Card rows>
      <ListRow icon={Store} title={shopSettings} onPress={() => navigate('ShopSettings')} />
      <ListRow icon={ReceiptText} title={statement} onPress={() => navigate('Statement')} />
    </Card>
  );
}

function FieldRow({ field, value }: AccountRoutes['EditAccount'] & { value: string }): ReactNode {
  const t = useStrings(accountStrings);
  const { navigate } = useNavigation();
  return (
    <ListRow title={t[field]} value={value} onPress={() => navigate('EditAccount', { field })} />
  );
}
