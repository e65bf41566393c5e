import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { shippingStrings } from '../../shipping/strings';
import { returnsStrings } from '../strings';
import { useExchangePrintout } from './use-return-actions';

/** The carrier's export and the label of one exchange or, without an id, of all that wait. */
export function PrintButtons({ returnId }: { returnId?: string }): ReactNode {
  const t = useStrings(returnsStrings);
  const shipping = useStrings(shippingStrings);
  const printouts = [
    { icon: FileDown, label: shipping.export, ...useExchangePrintout('exportExchanges') },
    {
      icon: Printer,
      label: returnId ? t.label : shipping.labels,
      ...useExchangePrintout('printExchangeLabels'),
    },
  ];
  return (
    <Row>
      {printouts.map(({ icon, label, busy, run }) => (
        <Button
          key={label}
          grow
          small
          variant="soft"
          icon={icon}
          label={label}
          busy={busy}
          onPress={() => run({ returnId })}
        />
      ))}
    </Row>
  );
}
