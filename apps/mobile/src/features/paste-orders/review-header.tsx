import type { Orderable } from '@huoyuan/contract/order-draft';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { FoundCount } from '../addresses/found-count';
import { NotUsed } from '../addresses/not-used';
import { ProductLine } from './product-choice';
import { ProductSheet } from './product-sheet';
import { lacksProduct, withProduct } from './read-goods';
import type { Review } from './review';
import type { Shelf } from './shelf';
import { pasteStrings } from './strings';
import type { Corrections } from './use-review';

interface ReviewHeaderProps {
  reviews: Review[];
  unread: string;
  shelf: Shelf;
  chosen: Orderable | undefined;
  corrections: Corrections;
}

/** What was found, and what can be settled for many rows at once. */
export function ReviewHeader(props: ReviewHeaderProps): ReactNode {
  const { reviews, unread, shelf, chosen, corrections } = props;
  const t = useStrings(pasteStrings);
  const [choosing, setChoosing] = useState(false);
  const rows = reviews.map(({ row }) => row);
  const repeats = reviews.filter(({ repeat }) => repeat).map(({ row }) => row);
  const stopped = rows.filter(({ sheet }) => sheet?.status);
  const withoutProduct = rows.filter(({ items }) => items.some(lacksProduct));
  const doubtful = reviews.filter(({ order }) => !order).length;

  return (
    <>
      <Card>
        <Row gap="none">
          <ProductLine product={chosen}>
            <FoundCount found={t.found(rows.length)} doubtful={doubtful} />
          </ProductLine>
          <IconButton
            icon={Trash}
            variant="muted"
            label={t.clearList}
            onPress={() => corrections.remove(rows)}
            style={styles.clear}
          />
        </Row>
        <NotUsed parts={[unread]} />
      </Card>
      {stopped.length > 1 && (
        <Banner
          message={t.stopped(stopped.length)}
          action={{ label: t.removeStopped, onPress: () => corrections.remove(stopped) }}
        />
      )}
      {repeats.length > 1 && (
        <Banner
          message={t.repeats(repeats.length)}
          action={{ label: t.removeRepeats, onPress: () => corrections.remove(repeats) }}
        />
      )}
      {withoutProduct.length > 1 && (
        <Banner
          message={t.withoutProduct(withoutProduct.length)}
          action={{ label: t.chooseForAll, onPress: () => setChoosing(true) }}
        />
      )}
      {choosing && (
        <ProductSheet
          shelf={shelf}
          onPick={(product) =>
            corrections.change(withoutProduct, (some) => withProduct(some, product, lacksProduct))
          }
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ clear: { marginRight: -12 } });
