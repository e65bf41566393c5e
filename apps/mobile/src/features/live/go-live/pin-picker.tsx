import { MAX_TITLE_LENGTH, type MerchantProductRow } from '@huoyuan/contract/endpoints/listing';
import { MAX_PINNED_PRODUCTS } from '@huoyuan/contract/endpoints/live';
import Shirt from 'lucide-react-native/icons/shirt';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagedList } from '../../../data/paged-list';
import { usePagedList } from '../../../data/use-paged-list';
import { useStrings } from '../../../i18n/strings';
import { Button } from '../../../ui/button';
import { CheckMark } from '../../../ui/checkbox';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { SearchField } from '../../../ui/search-field';
import { Sheet } from '../../../ui/sheet';
import { dimmed, space } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useDebounced } from '../../../ui/use-debounced';
import { listingStrings } from '../../listing/strings';
import { type Pin, PinSummary } from './pin';
import { goLiveStrings } from './strings';

interface PinPickerProps {
  pins: Pin[];
  onPick: (pins: Pin[]) => void;
  onClose: () => void;
}

export function PinPicker({ pins, onPick, onClose }: PinPickerProps): ReactNode {
  const t = useStrings(goLiveStrings);
  const listing = useStrings(listingStrings);
  const [picked, setPicked] = useState(pins);
  const [search, setSearch] = useState('');
  const list = usePagedList('listMerchantProducts', {
    status: 'published',
    search: useDebounced(search),
  });

  function renderChoice(pin: Pin): ReactElement {
    const others = picked.filter(({ id }) => id !== pin.id);
    const checked = others.length < picked.length;
    const disabled = others.length >= MAX_PINNED_PRODUCTS;
    return (
      <Touchable
        role="checkbox"
        aria-checked={checked}
        disabled={disabled}
        onPress={() => setPicked(checked ? others : [...picked, pin])}
        style={disabled && dimmed}
      >
        <Row>
          <PinSummary pin={pin} />
          <CheckMark checked={checked} />
        </Row>
      </Touchable>
    );
  }

  function finish(): void {
    onPick(picked);
    onClose();
  }

  return (
    <Sheet
      title={t.pin}
      scroll={false}
      onClose={onClose}
      footer={<Button label={t.done(picked.length, MAX_PINNED_PRODUCTS)} onPress={finish} />}
    >
      <View style={styles.search}>
        <SearchField
          label={listing.search}
          value={search}
          maxLength={MAX_TITLE_LENGTH}
          onChangeText={setSearch}
        />
      </View>
      <PagedList
        list={list}
        empty={<EmptyState icon={Shirt} title={t.noProducts} hint={t.noProductsHint} />}
        keyExtractor={(product) => product.id}
        renderItem={({ item }) => renderChoice(toPin(item))}
      />
    </Sheet>
  );
}

function toPin({ id, title, thumbnail, lowestPrice, highestPrice }: MerchantProductRow): Pin {
  const pricesDiffer = highestPrice > lowestPrice;
  return { id, title, thumbnailPath: thumbnail ?? '', price: lowestPrice, pricesDiffer };
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.md } });
