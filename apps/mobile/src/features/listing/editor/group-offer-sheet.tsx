import { zodResolver } from '@hookform/resolvers/zod';
import { type GroupOffer, groupOfferSchema } from '@huoyuan/contract/endpoints/listing';
import { priceFault } from '@huoyuan/domain/price-rules';
import { variantOf } from '@huoyuan/domain/variants';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { FormNumberField } from '../../../ui/form-field';
import { Column, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Switch } from '../../../ui/switch';
import { listingStrings } from '../strings';
import type { ProductForm } from './product-form';
import { editorStrings } from './strings';

const USUAL_OFFER = { size: 3, hours: 24 };

interface GroupOfferSheetProps {
  form: ProductForm;
  row: number;
  isBrand: boolean;
  onClose: () => void;
}

/** Sets the price, size and duration of the groups that resellers may start on a SKU. */
export function GroupOfferSheet({ form, row, isBrand, onClose }: GroupOfferSheetProps): ReactNode {
  const t = useStrings(editorStrings);
  const common = useStrings(commonStrings);
  const { refusals } = useStrings(listingStrings);
  const { skus, originalPrice } = form.getValues();
  const { attrs = {}, groupOffer } = skus[row] ?? {};
  const [forAll, setForAll] = useState(false);
  const { control, formState, handleSubmit, setError } = useForm<GroupOffer>({
    resolver: zodResolver(groupOfferSchema),
    defaultValues: groupOffer ?? USUAL_OFFER,
  });
  const chosen = forAll ? skus : skus.slice(row, row + 1);

  function apply(offer: GroupOffer | null): void {
    const offered = skus.map((sku) => (chosen.includes(sku) ? { ...sku, groupOffer: offer } : sku));
    form.setValue('skus', offered);
    onClose();
  }

  function applyIfAllowed(offer: GroupOffer): void {
    const price = Math.min(...chosen.map((sku) => sku.price || Infinity));
    const terms = { originalPrice: originalPrice || 0, isBrand, isDeal: false };
    const fault = priceFault({ price, groupPrice: offer.price }, terms);
    if (fault) setError('price', { message: refusals[fault] });
    else apply(offer);
  }

  return (
    <Sheet
      title={[t.groupBuy, variantOf(attrs)].filter(Boolean).join(' · ')}
      unsaved={Object.keys(formState.dirtyFields).length > 0}
      onClose={onClose}
      footer={
        <Row>
          {groupOffer && (
            <Button grow variant="soft" label={t.removeOffer} onPress={() => apply(null)} />
          )}
          <Button grow label={t.setOffer} onPress={handleSubmit(applyIfAllowed)} />
        </Row>
      }
    >
      <FormNumberField
        control={control}
        name="price"
        unit="yuan"
        label={t.groupPrice}
        invalid={common.priceInvalid}
      />
      <Row align="flex-start">
        <Column grow>
          <FormNumberField
            control={control}
            name="size"
            unit="count"
            label={t.groupSize}
            invalid={t.groupSizeInvalid}
          />
        </Column>
        <Column grow>
          <FormNumberField
            control={control}
            name="hours"
            unit="count"
            label={t.groupHours}
            invalid={t.groupHoursInvalid}
          />
        </Column>
      </Row>
      {skus.length > 1 && <Switch label={t.forAllVariants} value={forAll} onChange={setForAll} />}
    </Sheet>
  );
}
