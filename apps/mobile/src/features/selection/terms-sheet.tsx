import { zodResolver } from '@hookform/resolvers/zod';
import { markupSchema, type SelectionItem } from '@huoyuan/contract/endpoints/selection';
import { margin, resalePrice } from '@huoyuan/domain/markup';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useStore } from '../../data/store';
import { useTask } from '../../data/use-action';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { FormField } from '../../ui/form-field';
import { Row } from '../../ui/layout';
import { Earn, Price } from '../../ui/price';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { MarkupFields, type Terms, termsForm } from './markup-fields';
import { SelectionStore } from './selection-store';
import { selectionStrings } from './strings';
import { useRemoveFromSelection } from './use-selection-actions';

interface TermsSheetProps {
  item: SelectionItem;
  /** If not, saving adds it, so that her cart and her storefront use the price that she posts. */
  isSelected: boolean;
  onClose: () => void;
}

/** Her markup and her title for one product. */
export function TermsSheet({ item, isSelected, onClose }: TermsSheetProps): ReactNode {
  const t = useStrings(selectionStrings);
  const common = useStrings(commonStrings);
  const selection = useStore(SelectionStore);
  const { id: productId, title, price, pricesDiffer } = item.product;
  const form = useForm({
    resolver: zodResolver(termsForm),
    defaultValues: { markup: item.markup, customTitle: item.customTitle },
  });
  const markup = markupSchema.safeParse(useWatch({ control: form.control, name: 'markup' })).data;

  const remove = useRemoveFromSelection(onClose);
  const save = useTask(
    (terms: Terms): ReturnType<SelectionStore['add']> =>
      isSelected
        ? selection.update({ productIds: [productId], ...terms })
        : selection.add([{ productId, ...terms }]),
    { refusals: { selectionFull: t.full }, inline: true, onDone: onClose },
  );
  const submit = (): void => void form.handleSubmit((terms) => save.run(terms))();

  return (
    <Sheet
      title={t.terms}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      error={save.error}
      footer={
        <Row>
          {isSelected && (
            <Button
              grow
              variant="soft"
              label={common.remove}
              busy={remove.busy}
              onPress={() => remove.run([item])}
            />
          )}
          <Button grow label={common.save} busy={save.busy} onPress={submit} />
        </Row>
      }
    >
      <MarkupFields form={form} onSubmit={submit} />
      {markup && (
        <Row wrap>
          <Text color="muted">{t.yourPrice}</Text>
          <Price amount={resalePrice(price, markup)} from={pricesDiffer} />
          <Earn amount={margin(price, markup)} />
        </Row>
      )}
      <FormField
        control={form.control}
        name="customTitle"
        label={t.customTitle}
        placeholder={title}
        hint={t.customTitleHint}
        onSubmitEditing={submit}
      />
      {!isSelected && (
        <Text variant="caption" color="muted">
          {t.addsToSelection}
        </Text>
      )}
    </Sheet>
  );
}
