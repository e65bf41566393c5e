import type { ProductCard } from '@huoyuan/contract/endpoints/catalogue';
import type { SelectionItem } from '@huoyuan/contract/endpoints/selection';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { useStore } from '../../data/store';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { useToast } from '../../ui/overlays';
import { Text } from '../../ui/text';
import { TOUCH } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { SelectionStore } from './selection-store';
import { selectionStrings } from './strings';
import { TermsSheet } from './terms-sheet';
import { useAddToSelection } from './use-selection-actions';

interface AddButtonProps {
  product: ProductCard;
  /** With its name under it, for a footer. */
  labelled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Adds a product to My Selection in one tap. Once it is there, a tap opens her price and title. */
export const AddButton = observer(function AddButton({
  product,
  labelled,
  style,
}: AddButtonProps): ReactNode {
  const t = useStrings(selectionStrings);
  const toast = useToast();
  const selection = useStore(SelectionStore);
  const add = useAddToSelection();
  const [edited, setEdited] = useState<SelectionItem>();
  const isAdded = selection.has(product.id);
  const icon = isAdded ? Check : Plus;
  const label = isAdded ? t.addedOf(product.title) : t.addOf(product.title);

  async function press(): Promise<void> {
    if (isAdded) setEdited(selection.itemOf(product.id));
    else if ((await add.run([{ productId: product.id }])).ok) toast(t.addedCount(1));
  }

  return (
    <>
      {labelled ? (
        <Touchable aria-label={label} onPress={press} style={[styles.labelled, style]}>
          <Icon icon={icon} color={isAdded ? 'green' : 'text'} />
          <Text variant="micro">{isAdded ? t.added : t.add}</Text>
        </Touchable>
      ) : (
        <IconButton
          icon={icon}
          variant={isAdded ? 'done' : 'soft'}
          label={label}
          onPress={press}
          style={style}
        />
      )}
      {edited && <TermsSheet item={edited} isSelected onClose={() => setEdited(undefined)} />}
    </>
  );
});

const styles = StyleSheet.create({
  labelled: { minWidth: TOUCH, minHeight: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
