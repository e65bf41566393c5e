import { zodResolver } from '@hookform/resolvers/zod';
import { imageFile } from '@huoyuan/contract/endpoints/media';
import { MAX_RETURN_PHOTOS, returnInput } from '@huoyuan/contract/endpoints/returns';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { useAction } from '../../../data/use-action';
import { useUserScope } from '../../../data/user-scope';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import type { UploadList } from '../../media/upload-list';
import { useUploads } from '../../media/use-uploads';
import { returnsStrings } from '../strings';
import { requestStrings } from './strings';

export type ReturnForm = UseFormReturn<
  z.input<typeof returnInput>,
  unknown,
  z.output<typeof returnInput>
>;

interface ReturnFormState {
  form: ReturnForm;
  uploads: UploadList;
  /** Why the last submission failed. */
  error: string | undefined;
  submit: () => Promise<unknown>;
}

/** A request in the making. `submit` waits for its photos, sends it and opens it. */
export function useReturnForm(orderId: string, lineId: string): ReturnFormState {
  const t = useStrings(requestStrings);
  const { obstacles } = useStrings(returnsStrings);
  const { api } = useUserScope();
  const { replace } = useNavigation();
  const form = useForm({
    resolver: zodResolver(returnInput),
    defaultValues: { orderId, lineId, kind: 'refund', qty: 1, reason: '' },
  });
  const uploads = useUploads({
    limit: MAX_RETURN_PHOTOS,
    requestGrant: (file) =>
      api('requestReturnUpload', { orderId, file: imageFile.parse(file) }, { changes: [] }),
  });
  const [uploadsFailed, setUploadsFailed] = useState(false);
  const request = useAction('requestReturn', {
    inline: true,
    refusals: {
      notReturnable: ({ reason }) => obstacles[reason],
      tooManyUnits: ({ qtyLeft }) => t.tooManyUnits(qtyLeft),
      variantNotOffered: t.variantNotOffered,
      tooManyRequests: t.tooManyRequests,
      uploadsMissing: t.uploadsMissing,
    },
    onProblem(problem) {
      if (problem.code === 'uploadsMissing') uploads.sendAgain(problem.details.keys);
    },
    onDone: ({ returnId }) => replace('Return', { returnId }),
  });

  const submit = form.handleSubmit(async (values) => {
    const photoKeys = await uploads.finished();
    setUploadsFailed(!photoKeys);
    if (photoKeys) await request.run({ ...values, photoKeys });
  });
  return { form, uploads, error: uploadsFailed ? t.uploadsFailed : request.error, submit };
}
