import { zodResolver } from '@hookform/resolvers/zod';
import { buyerNote, type CartSku } from '@huoyuan/contract/endpoints/cart';
import type { CartLine } from '@huoyuan/domain/cart';
import { idsOf } from '@huoyuan/domain/collections';
import { formatAddress } from '@huoyuan/domain/postal-address';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { Loaded } from '../../data/loaded';
import { useStore } from '../../data/store';
import { useTask } from '../../data/use-action';
import { useResource } from '../../data/use-resource';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { useIsFocused } from '../../navigation/focus';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Column, Row } from '../../ui/layout';
import { useConfirm } from '../../ui/overlays';
import { Sheet } from '../../ui/sheet';
import { Skeleton } from '../../ui/skeleton';
import { kitStrings } from '../../ui/strings';
import { Text } from '../../ui/text';
import type { Press } from '../../ui/touchable';
import { contactOf } from '../addresses/contact-of';
import { useRecipientPicker } from '../addresses/use-recipient-picker';
import { CartStore } from './cart-store';
import type { LineEntry } from './cart-view';
import { ChosenSku } from './chosen-sku';
import { cartStrings } from './strings';
import { useCartActions } from './use-cart-actions';
import { VariantPicker } from './variant-picker';

const noteForm = z.object({ note: buyerNote });

/** Changes one recipient's line: who gets it, its variant and its note. */
export function LineSheet({ line, onClose }: { line: LineEntry; onClose: () => void }): ReactNode {
  const t = useStrings(cartStrings);
  const { discard } = useStrings(kitStrings);
  const confirm = useConfirm();
  const { navigate } = useNavigation();
  const pickRecipients = useRecipientPicker();
  const { address } = line;
  const [skuId, setSkuId] = useState<string | undefined>(line.skuId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(noteForm),
    defaultValues: { note: line.note },
  });
  const change = useTask(useStore(CartStore).changeLine, {
    refusals: t.refusals,
    inline: true,
    onDone: onClose,
  });

  const save = handleSubmit(({ note }) => change.run({ lineId: line.id, skuId, note }));
  const readdress = handleSubmit(({ note }) =>
    pickRecipients({
      multiple: true,
      onPick: (picked) => change.run({ lineId: line.id, skuId, note, addressIds: idsOf(picked) }),
    }),
  );

  async function askToClose(): Promise<void> {
    if (await confirm(discard)) onClose();
  }

  return (
    <EditSheet
      title={address ? contactOf(address) : line.sku.title}
      lines={[line]}
      change={change}
      onSave={skuId === undefined ? undefined : save}
      onDismiss={formState.isDirty ? askToClose : onClose}
      onClose={onClose}
    >
      {address && (
        <Column gap="none">
          <Text variant="caption" color="muted">
            {formatAddress(address)}
          </Text>
          <Row wrap>
            <Button small variant="soft" label={t.changeRecipient} onPress={readdress} />
            <Button
              small
              variant="soft"
              label={t.editAddress}
              onPress={() => navigate('EditAddress', { addressId: address.id })}
            />
          </Row>
        </Column>
      )}
      <Variants of={line.sku} skuId={skuId} onChange={setSkuId} />
      <FormField control={control} name="note" label={t.note} multiline />
    </EditSheet>
  );
}

/** Changes the variant for every recipient of a SKU at once, as when it has sold out. */
export function GoodsSheet({ sku, onClose }: { sku: CartSku; onClose: () => void }): ReactNode {
  const t = useStrings(cartStrings);
  const cart = useStore(CartStore);
  const [lines] = useState(() => cart.lines.filter((line) => line.skuId === sku.id));
  const [skuId, setSkuId] = useState<string | undefined>(sku.id);
  const change = useTask(cart.changeVariant, {
    refusals: t.refusals,
    inline: true,
    onDone: onClose,
  });

  return (
    <EditSheet
      title={t.variant}
      lines={lines}
      change={change}
      onSave={skuId === undefined ? undefined : () => change.run({ lineIds: idsOf(lines), skuId })}
      onClose={onClose}
    >
      <Variants of={sku} skuId={skuId} onChange={setSkuId} />
      {lines.length > 1 && <Banner tone="neutral" message={t.appliesTo(lines.length)} />}
    </EditSheet>
  );
}

interface EditSheetProps {
  title: string;
  lines: CartLine[];
  change: { busy: boolean; error: string | undefined };
  /** Left out while there is nothing that could be saved. */
  onSave: Press | undefined;
  /** Runs in place of `onClose` when she leaves without saving. */
  onDismiss?: Press;
  onClose: () => void;
  children: ReactNode;
}

function EditSheet({
  title,
  lines,
  change,
  onSave,
  onClose,
  onDismiss = onClose,
  children,
}: EditSheetProps): ReactNode {
  const common = useStrings(commonStrings);
  const focused = useIsFocused();
  const actions = useCartActions();

  function remove(): void {
    onClose();
    void actions.remove(lines);
  }

  return (
    <Sheet
      title={title}
      visible={focused}
      onClose={onDismiss}
      footer={
        <>
          {change.error && <Banner tone="red" message={change.error} />}
          <Row>
            <Button grow variant="soft" label={common.remove} onPress={remove} />
            <Button
              grow
              label={common.save}
              disabled={!onSave}
              busy={change.busy}
              onPress={() => onSave?.()}
            />
          </Row>
        </>
      }
    >
      {children}
    </Sheet>
  );
}

interface VariantsProps {
  of: CartSku;
  skuId: string | undefined;
  onChange: (skuId: string | undefined) => void;
}

function Variants({ of: { productId }, skuId, onChange }: VariantsProps): ReactNode {
  const t = useStrings(cartStrings);
  const resource = useResource('getProduct', { productId }, { offline: true });
  if (resource.problem?.code === 'notFound') return <Banner message={t.faults.withdrawn()} />;
  return (
    <Loaded resource={resource} skeleton={<Skeleton rows={2} />}>
      {(product) => (
        <>
          <ChosenSku product={product} skuId={skuId} />
          <VariantPicker skus={product.skus} skuId={skuId} onChange={onChange} />
        </>
      )}
    </Loaded>
  );
}
