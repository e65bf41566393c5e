import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { Button } from '../../../ui/button';
import type { ShippingRoutes } from '../routes';
import { bulkStrings } from './strings';

export function BulkShipButton({ parcels }: ShippingRoutes['BulkShip']): ReactNode {
  const t = useStrings(bulkStrings);
  const { navigate } = useNavigation();
  return <Button grow label={t.title} onPress={() => navigate('BulkShip', { parcels })} />;
}
