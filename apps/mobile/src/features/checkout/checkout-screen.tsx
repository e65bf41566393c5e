import { MAX_ORDERS_PER_CHECKOUT } from '@huoyuan/domain/checkout';
import { type Cents, formatYuan } from '@huoyuan/domain/money';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Loaded } from '../../data/loaded';
import { useStore } from '../../data/store';
import { useAction } from '../../data/use-action';
import { useOnline } from '../../data/use-online';
import { useResource } from '../../data/use-resource';
import { useUserScope } from '../../data/user-scope';
import { useStrings } from '../../i18n/strings';
import { useNavigation } from '../../navigation/use-navigation';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { useToast } from '../../ui/overlays';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';
import { space } from '../../ui/theme';
import { useOnce } from '../../ui/use-once';
import { CartStore } from '../cart/cart-store';
import { TotalsBar } from '../cart/totals-bar';
import { QuoteList } from './quote-list';
import { SenderPhoneSheet } from './sender-phone-sheet';
import { checkoutStrings } from './strings';
import { UnpaidSheet } from './unpaid-checkouts';

export const CheckoutScreen = observer(function CheckoutScreen(): ReactNode {
  const t = useStrings(checkoutStrings);
  const { queries } = useUserScope();
  const { replace, finish, isOpen } = useNavigation();
  const toast = useToast();
  const online = useOnline();
  const cart = useStore(CartStore);

  // The lines and their quote stay as she saw them, although a confirm whose reply is lost empties
  // the cart. Her next tap then sends the same command, and gets its answer.
  const [{ nextLineIds: lineIds = [], orderCount = 0 } = {}] = useState(() => cart.view);
  const resource = useResource(
    'quoteCheckout',
    { lineIds },
    { steady: true, enabled: !cart.isSaving },
  );
  useEffect(
    () => () => queries.removeQueries({ queryKey: ['quoteCheckout', 'resource', { lineIds }] }),
    [queries, lineIds],
  );
  const quote = resource.data;
  const ordersLeft = Math.max(0, orderCount - MAX_ORDERS_PER_CHECKOUT);
  const [totalBefore, setTotalBefore] = useState<Cents>(0);

  const confirm = useAction('confirmCheckout', {
    inline: true,
    refusals: {
      ...t.cartFaults,
      totalTooHigh: t.totalTooHigh,
      quoteChanged: (changed) =>
        t.changed(formatYuan(totalBefore), formatYuan(changed.quote.total)),
      senderPhoneMissing: null,
      tooManyUnpaid: null,
    },
    onDone: ({ checkoutId }) =>
      replace('Pay', { checkoutId, atOnce: isOpen(), hasNext: ordersLeft > 0 }),
    onProblem: (problem) => problem.code === 'quoteChanged' && resource.set(problem.details.quote),
  });

  function submit(): void {
    if (!quote) return;
    setTotalBefore(quote.total);
    void confirm.run({ lineIds, fingerprint: quote.fingerprint });
  }

  const refusal = (confirm.problem ?? resource.problem)?.code;
  const cartFault = Object.entries(t.cartFaults).find(([code]) => code === refusal)?.[1];
  // The Cart loads again as it comes into view, and highlights the lines at fault.
  useOnce(cartFault !== undefined, () => {
    finish();
    if (cartFault) toast(cartFault);
  });

  const footer = quote && (
    <>
      {confirm.error && (
        <Banner tone={refusal === 'quoteChanged' ? 'amber' : 'red'} message={confirm.error} />
      )}
      <TotalsBar totals={quote} orderCount={quote.orders.length}>
        <Button label={t.confirm} busy={confirm.busy} disabled={!online} onPress={submit} />
      </TotalsBar>
    </>
  );

  return (
    <Screen title={t.title} scroll={false} footer={footer}>
      <Loaded
        resource={resource}
        refusals={t.cartFaults}
        skeleton={<Skeleton style={styles.skeleton} />}
      >
        {(loaded) => <QuoteList quote={loaded} ordersLeft={ordersLeft} />}
      </Loaded>
      {refusal === 'senderPhoneMissing' && (
        <SenderPhoneSheet onSaved={submit} onClose={confirm.reset} />
      )}
      {refusal === 'tooManyUnpaid' && <UnpaidSheet onClose={confirm.reset} />}
    </Screen>
  );
});

const styles = StyleSheet.create({ skeleton: { padding: space.md } });
