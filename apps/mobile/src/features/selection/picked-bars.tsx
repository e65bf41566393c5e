import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { SelectionItem } from '@huoyuan/contract/endpoints/selection';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { Picks } from '../../data/use-picks';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/checkbox';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { useToast } from '../../ui/overlays';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ForwardPicked } from '../forwarding/forward-picked';
import { MarkupSheet } from './markup-sheet';
import { selectionStrings } from './strings';
import { useAddToSelection, useRemoveFromSelection } from './use-selection-actions';

interface BarProps {
  picks: Picks<ProductCard>;
  /** What the list in view has loaded so far, which one tap can tick. */
  listed?: ProductCard[];
}

/** The footer of a feed or a search while she picks several products. */
export function PickedProductsBar({ picks, listed = [] }: BarProps): ReactNode {
  const t = useStrings(selectionStrings);
  const toast = useToast();
  const add = useAddToSelection();
  const products = picks.items;

  // The ticks stay, because adding is so often followed by forwarding.
  async function addAll(): Promise<void> {
    const result = await add.run(products.map(({ id }) => ({ productId: id })));
    if (result.ok) toast(t.addedCount(products.length));
  }

  return (
    <>
      <Tally
        picks={picks}
        listed={listed}
        count={products.length}
        allLabel={t.selectFirst(listed.length)}
      />
      <ForwardPicked
        items={products.map((product) => ({ product, onSale: true }))}
        onStarted={picks.close}
      >
        <Button
          grow
          variant="soft"
          label={t.addPicked}
          disabled={products.length === 0}
          busy={add.busy}
          onPress={addAll}
        />
      </ForwardPicked>
    </>
  );
}

interface PickedItemsBarProps {
  picks: Picks<ProductCard>;
  picked: SelectionItem[];
  /** What the search and the filter leave, which is what Select all takes. */
  listed: SelectionItem[];
}

/** The footer of My Selection while she picks several products. */
export function PickedItemsBar({ picks, picked, listed }: PickedItemsBarProps): ReactNode {
  const t = useStrings(selectionStrings);
  const common = useStrings(commonStrings);
  const remove = useRemoveFromSelection(picks.close);
  const [pricing, setPricing] = useState(false);
  const products = listed.map(({ product }) => product);
  const none = picked.length === 0;

  return (
    <>
      <Tally picks={picks} listed={products} count={picked.length} allLabel={t.selectAll} />
      <ForwardPicked items={picked} onStarted={picks.close}>
        <IconButton
          icon={Trash}
          label={common.remove}
          disabled={none || remove.busy}
          onPress={() => remove.run(picked)}
        />
        <Button
          grow
          variant="soft"
          label={t.markup}
          disabled={none}
          onPress={() => setPricing(true)}
        />
      </ForwardPicked>
      {pricing && (
        <MarkupSheet
          productIds={picked.map(({ product }) => product.id)}
          onClose={() => setPricing(false)}
        />
      )}
    </>
  );
}

interface TallyProps extends BarProps {
  count: number;
  /** The name of the box that ticks all that is listed. */
  allLabel: string;
}

function Tally({ picks, listed = [], count, allLabel }: TallyProps): ReactNode {
  const t = useStrings(selectionStrings);
  const common = useStrings(commonStrings);
  return (
    <Row gap="lg" style={styles.tally}>
      {listed.length > 0 && (
        <Checkbox
          label={allLabel}
          checked={listed.every(picks.has)}
          onChange={(all) => picks.set(all ? [...picks.items, ...listed] : [])}
        />
      )}
      <Text grow bold>
        {t.selected(count)}
      </Text>
      <Button variant="text" label={common.cancel} onPress={picks.close} />
    </Row>
  );
}

const styles = StyleSheet.create({
  tally: { marginVertical: -space.sm, paddingLeft: space.xs },
});
