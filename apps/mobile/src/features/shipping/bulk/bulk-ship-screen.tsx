import { type ReactNode, useState } from 'react';
import { useLeaveGuard } from '../../../navigation/use-navigation';
import type { ShippingRoutes } from '../routes';
import { PreviewStep } from './preview-step';
import { type Receipt, ReceiptStep } from './receipt-step';
import { SourceStep } from './source-step';
import type { Preview } from './use-preview';

/** From the carrier's spreadsheet to shipped orders: choose it, check it, see what was done. */
export function BulkShipScreen({ parcels }: ShippingRoutes['BulkShip']): ReactNode {
  const [pasted, setPasted] = useState('');
  const [preview, setPreview] = useState<Preview>();
  const [receipt, setReceipt] = useState<Receipt>();
  useLeaveGuard(pasted.trim() !== '' && !receipt);

  if (receipt) return <ReceiptStep {...receipt} />;
  if (preview)
    return <PreviewStep preview={preview} onPreview={setPreview} onShipped={setReceipt} />;
  return (
    <SourceStep parcels={parcels} pasted={pasted} onPaste={setPasted} onPreview={setPreview} />
  );
}
