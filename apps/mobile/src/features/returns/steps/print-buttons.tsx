import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { BatchTool, type BatchToolProps } from '../../shipping/batch-tool';
import { shippingStrings } from '../../shipping/strings';
import { returnsStrings } from '../strings';
import { useExchangePrintout } from './use-return-actions';

/** The carrier's export and the label of one exchange or, without an id, of all that wait. */
function usePrintTools(returnId?: string): BatchToolProps[] {
  const t = useStrings(returnsStrings);
  const shipping = useStrings(shippingStrings);
  const sheet = useExchangePrintout('exportExchanges');
  const labels = useExchangePrintout('printExchangeLabels');
  return [
    { icon: FileDown, label: shipping.export, action: sheet },
    { icon: Printer, label: returnId ? t.label : shipping.labels, action: labels },
  ].map(({ action: { busy, run }, ...look }) => ({
    ...look,
    busy,
    onPress: () => run({ returnId }),
  }));
}

export function PrintButtons({ returnId }: { returnId: string }): ReactNode {
  return (
    <Row>
      {usePrintTools(returnId).map((tool) => (
        <Button key={tool.label} grow small variant="soft" {...tool} />
      ))}
    </Row>
  );
}

export function PrintAllTools(): ReactNode {
  return usePrintTools().map((tool) => <BatchTool key={tool.label} {...tool} />);
}
