import { type ForwardItem, FORWARD_MODES } from '@huoyuan/contract/endpoints/forwarding';
import type { WrittenCaption } from '@huoyuan/domain/caption';
import { resalePrice } from '@huoyuan/domain/markup';
import { canForward } from '@huoyuan/domain/selection';
import Ban from 'lucide-react-native/icons/ban';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { useStore } from '../../../data/store';
import { commonStrings } from '../../../i18n/common-strings';
import { formatDateTime } from '../../../i18n/format';
import { useLanguage } from '../../../i18n/language';
import { useStrings } from '../../../i18n/strings';
import { Banner } from '../../../ui/banner';
import { EmptyState } from '../../../ui/empty-state';
import { Screen } from '../../../ui/screen';
import { Segmented } from '../../../ui/segmented';
import { Text } from '../../../ui/text';
import { ForwardStore } from '../forward-store';
import { forwardingStrings } from '../strings';
import { useForwardBlock } from '../use-forward-block';
import { CaptionCard } from './caption-card';
import { MarkupCard } from './markup-card';
import { Preview } from './preview';
import { SendButtons } from './send-buttons';
import type { Goods } from './unloaded';
import { useCaption } from './use-caption';
import { useImages } from './use-images';
import type { Onward } from './use-sending';

interface ComposerProps {
  item: ForwardItem;
  /** Where the item came from. Nothing is sent while that may be out of date. */
  goods: Goods;
  onward: Onward;
  /** The caption of an earlier post, which goes out by itself unless something needs her look. */
  again?: WrittenCaption;
  /** In a queue: the product after this one, whether this one is sent, and the header's buttons. */
  next?: ForwardItem;
  isSent?: boolean;
  action?: ReactNode;
}

/** One product's post: its images, its caption, and the ways to send it. */
export const Composer = observer(function Composer({
  item,
  goods,
  onward,
  again,
  next,
  isSent = false,
  action,
}: ComposerProps): ReactNode {
  const t = useStrings(forwardingStrings);
  const common = useStrings(commonStrings);
  const { mode, setMode } = useStore(ForwardStore);
  const { product, markup } = item;
  const block = useForwardBlock(product, item.onSale);
  const images = useImages(mode, item.images, next?.images);
  const caption = useCaption(item, again);

  if (block && !canForward(item)) {
    const leave = { label: onward.label, onPress: onward.go };
    return (
      <Screen title={t.forward} action={action}>
        <EmptyState
          icon={Ban}
          title={block}
          hint={item.customTitle ?? product.title}
          action={leave}
        />
      </Screen>
    );
  }

  function finish(): void {
    caption.reset();
    onward.go();
  }

  const footer = (
    <>
      {block && (
        <Text variant="caption" color="muted" center>
          {block}
        </Text>
      )}
      {goods.problem && !block && (
        <Banner
          message={t.priceUnchecked}
          action={{ label: common.retry, onPress: goods.refresh }}
        />
      )}
      {/* Here, since nine images push the caption out of sight. */}
      {caption.warning && <Banner message={caption.warning} />}
      <SendButtons
        forward={{
          productId: product.id,
          mode,
          caption: caption.text,
          supplierPrice: product.price,
          resalePrice: resalePrice(product.price, markup),
        }}
        files={images.value ?? []}
        disabled={block !== null || goods.fetching || goods.problem !== undefined}
        atOnce={caption.isAsSent && !product.soldOut && !caption.warning}
        onward={{ ...onward, go: finish }}
      />
    </>
  );

  return (
    <Screen title={t.forward} action={action} footer={footer}>
      {product.soldOut && <Banner message={t.soldOut} />}
      <SentBefore item={item} isSent={isSent} />
      <Segmented
        label={t.mode}
        options={FORWARD_MODES.map((value) => ({ value, label: t.modes[value] }))}
        value={mode}
        onChange={setMode}
      />
      <Preview mode={mode} images={images} count={item.images.length} />
      <CaptionCard caption={caption} />
      <MarkupCard item={item} />
    </Screen>
  );
});

function SentBefore({ item, isSent }: { item: ForwardItem; isSent: boolean }): ReactNode {
  const t = useStrings(forwardingStrings);
  const language = useLanguage();
  // The footer tells of a send that is under way. This is for coming back to a product.
  const [wasSent] = useState(isSent);
  const earlier = item.lastForward && t.sentAt(formatDateTime(item.lastForward.time, language));
  const message = wasSent ? t.sentInQueue : earlier;
  return message && <Banner tone="green" message={message} />;
}
