import type { Problem } from '@huoyuan/contract/calls';
import type { MerchantProduct } from '@huoyuan/contract/endpoints/listing';
import { type Action, useTask } from '../../../data/use-action';
import { useUserScope } from '../../../data/user-scope';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/strings';
import { useNavigation } from '../../../navigation/use-navigation';
import { useToast } from '../../../ui/overlays';
import { listingStrings } from '../strings';
import { productRules } from './product-form';
import { editorStrings } from './strings';
import type { Editor } from './use-editor';
import { useMarkRefused } from './use-mark-refused';

const uploadsFailed = { code: 'uploadsFailed', message: '', details: undefined } as const;
const fieldsInvalid = { ...uploadsFailed, code: 'fieldsInvalid' } as const;

type Failure = Problem<'saveProduct'> | typeof uploadsFailed | typeof fieldsInvalid;

interface Request {
  publish: boolean;
}

/** Saves the editor's product, publishes it if asked, and marks whatever the server refuses. */
export function useSave(
  productId: string,
  editor: Editor,
): Action<Request, MerchantProduct, Failure> {
  const t = useStrings(editorStrings);
  const { refusals, published } = useStrings(listingStrings);
  const common = useStrings(commonStrings);
  const { api } = useUserScope();
  const { finish } = useNavigation();
  const toast = useToast();
  const markRefused = useMarkRefused(editor);

  return useTask<Request, MerchantProduct, Failure>(
    async ({ publish }) => {
      const videoKeys = await editor.video.finished();
      const imageKeys = await editor.images.finished();
      if (!imageKeys || !videoKeys) return { ok: false, problem: uploadsFailed };

      // Read only now, because she may have typed on while a long upload finished.
      const fields = productRules.safeParse(editor.form.getValues()).data;
      if (!fields) {
        await editor.form.trigger();
        return { ok: false, problem: fieldsInvalid };
      }

      const input = { ...fields, productId, imageKeys, videoKey: videoKeys[0] ?? null };
      const result = await api('saveProduct', input, { subject: productId });
      if (!result.ok) return result;
      editor.resetTo(result.value);
      return publish ? api('publishProduct', { productId }) : result;
    },
    {
      inline: true,
      refusals: {
        ...refusals,
        fieldsInvalid: null,
        uploadsFailed: t.uploadsFailed,
        uploadsMissing: t.uploadsMissing,
        stockChanged: t.stockChanged,
      },
      onProblem(problem) {
        if (problem.code !== 'uploadsFailed' && problem.code !== 'fieldsInvalid')
          markRefused(problem);
      },
      onDone(_product, { publish }) {
        toast(publish ? published : common.saved);
        finish();
      },
    },
  );
}
