import { zodResolver } from '@hookform/resolvers/zod';
import { remoteFee, type Shop } from '@huoyuan/contract/endpoints/listing';
import { type Control, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useAction } from '../../../data/use-action';
import { type AddressFormState, useAddressForm } from '../../addresses/use-address-form';

const feeRequired = z.object({ remoteFee: z.number().nullable().pipe(remoteFee) });
const feeOptional = z.object({ remoteFee: remoteFee.nullable() });

interface ShopFormOptions {
  /** What the fields start with. */
  shop?: Shop;
  needsFee: boolean;
  onSaved: () => void;
}

export interface ShopForm {
  fee: Control<{ remoteFee: number | null }>;
  addressForm: AddressFormState;
  isDirty: boolean;
  busy: boolean;
  /** Why the last save failed. */
  error: string | undefined;
  /** Saves whichever of the two settings is filled in. */
  save: () => Promise<unknown>;
}

export function useShopForm({ shop, needsFee, onSaved }: ShopFormOptions): ShopForm {
  const addressForm = useAddressForm(shop?.returnAddress);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(needsFee ? feeRequired : feeOptional),
    defaultValues: { remoteFee: shop?.remoteFee ?? null },
  });
  const update = useAction('updateShop', { subject: 'shop', inline: true, onDone: onSaved });

  return {
    fee: control,
    addressForm,
    isDirty: formState.isDirty || addressForm.dirty,
    busy: update.busy,
    error: update.error,
    save: handleSubmit((fee) =>
      update.run({
        remoteFee: fee.remoteFee ?? undefined,
        returnAddress: addressForm.address ?? undefined,
      }),
    ),
  };
}
