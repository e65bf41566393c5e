import { zodResolver } from '@hookform/resolvers/zod';
import { liveSetupSchema, MAX_LIVE_TITLE_LENGTH } from '@huoyuan/contract/endpoints/live';
import type { ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useStrings } from '../../../i18n/strings';
import { FormField } from '../../../ui/form-field';
import { goLiveStrings } from './strings';

type TitleForm = UseFormReturn<{ title: string }>;

const resolver = zodResolver(liveSetupSchema.pick({ title: true }));

export function useTitleForm(title: string): TitleForm {
  return useForm({ resolver, values: { title } });
}

export function TitleField({ form }: { form: TitleForm }): ReactNode {
  const t = useStrings(goLiveStrings);
  return (
    <FormField
      control={form.control}
      name="title"
      label={t.title}
      placeholder={t.titleExample}
      maxLength={MAX_LIVE_TITLE_LENGTH}
    />
  );
}
