import type { Problem } from '@huoyuan/contract/calls';
import type { MerchantProduct } from '@huoyuan/contract/endpoints/listing';
import { type AnyProblem, useProblemText } from '../../data/problem-text';
import { type Action, useAction } from '../../data/use-action';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { useToast } from '../../ui/overlays';
import { listingStrings } from './strings';

type Publishing = Record<
  'publish' | 'unpublish',
  Action<{ productId: string }, MerchantProduct, AnyProblem>
>;

export function needsShopSettings(problem: AnyProblem | undefined): boolean {
  return problem?.code === 'returnAddressMissing' || problem?.code === 'remoteFeeMissing';
}

/** Puts a product on sale as it is saved, or takes it off. */
export function usePublishing(): Publishing {
  const t = useStrings(listingStrings);
  const toast = useToast();
  const textOf = useProblemText<Problem<'publishProduct'>>(t.refusals);
  const { navigate } = useNavigation();
  const setUp = { label: t.setUp, onPress: () => navigate('ShopSettings') };

  const publish = useAction('publishProduct', {
    inline: true,
    refusals: t.refusals,
    onDone: () => toast(t.published),
    onProblem: (problem) =>
      toast(
        textOf(problem) ?? problem.message,
        needsShopSettings(problem) ? { action: setUp } : {},
      ),
  });
  const unpublish = useAction('unpublishProduct', {
    onDone: (_product, input) => toast(t.unpublished, { undo: () => publish.run(input) }),
  });
  return { publish, unpublish };
}
