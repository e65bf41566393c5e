import { zodResolver } from '@hookform/resolvers/zod';
import { percentMarkup } from '@huoyuan/domain/markup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useStore } from '../../data/store';
import { useTask } from '../../data/use-action';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/overlays';
import { Sheet } from '../../ui/sheet';
import { useAccount } from '../account/use-account';
import { MarkupFields, termsForm } from './markup-fields';
import { SelectionStore } from './selection-store';
import { selectionStrings } from './strings';

interface MarkupSheetProps {
  productIds: string[];
  onClose: () => void;
}

/** One markup for many products. */
export function MarkupSheet({ productIds, onClose }: MarkupSheetProps): ReactNode {
  const t = useStrings(selectionStrings);
  const common = useStrings(commonStrings);
  const toast = useToast();
  const form = useForm({
    resolver: zodResolver(termsForm),
    defaultValues: { markup: percentMarkup(useAccount().defaultMarkupBp) },
  });
  const save = useTask(useStore(SelectionStore).update, {
    inline: true,
    onDone() {
      onClose();
      toast(t.markupSet(productIds.length));
    },
  });
  const submit = (): void =>
    void form.handleSubmit(({ markup }) => save.run({ productIds, markup }))();

  return (
    <Sheet
      title={t.markupFor(productIds.length)}
      unsaved={form.formState.isDirty}
      onClose={onClose}
      error={save.error}
      footer={<Button label={common.save} busy={save.busy} onPress={submit} />}
    >
      <MarkupFields form={form} onSubmit={submit} />
    </Sheet>
  );
}
