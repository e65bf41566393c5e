import type { Product } from '@huoyuan/contract/endpoints/catalogue';
import { type ComponentRef, type ReactNode, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { usePorts } from '../../../data/ports';
import { useStrings } from '../../../i18n/strings';
import { Picture } from '../../../ui/picture';
import { colors, radius, space, TOUCH } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { catalogueStrings } from '../strings';
import { ProductVideo } from './product-video';

/** The pictures from edge to edge, with a strip of thumbnails beneath and the video over them. */
export function Gallery({ product }: { product: Product }): ReactNode {
  const t = useStrings(catalogueStrings);
  const { backend } = usePorts();
  const { width } = useWindowDimensions();
  const pager = useRef<ComponentRef<typeof ScrollView>>(null);
  const [shown, setShown] = useState(0);
  const { images, videoPath } = product;

  return (
    <View style={styles.gallery}>
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {images.map((image, page) => (
          <Picture
            key={image.path}
            // Full pictures are large, so only those within a swipe's reach are fetched.
            uri={backend.url(Math.abs(page - shown) <= 1 ? image.path : image.thumbnailPath)}
            label={t.picture(page + 1)}
            size={width}
            radius={0}
            fit="contain"
          />
        ))}
      </ScrollView>
      {videoPath && <ProductVideo key={shown} uri={backend.url(videoPath)} size={width} />}
      {images.length > 1 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.strip}
        >
          {images.map(({ thumbnailPath }, page) => (
            <Touchable
              key={page}
              aria-label={t.picture(page + 1)}
              onPress={() => pager.current?.scrollTo({ x: page * width, animated: false })}
              style={[styles.thumbnail, page === shown && styles.shown]}
            >
              <Picture uri={backend.url(thumbnailPath)} size={TOUCH} radius={radius.sm} />
            </Touchable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  gallery: { marginTop: -space.md, marginHorizontal: -space.md, backgroundColor: colors.card },
  strip: { gap: space.xs, paddingHorizontal: 10, paddingVertical: 6 },
  thumbnail: { borderWidth: 2, borderColor: 'transparent', borderRadius: radius.md },
  shown: { borderColor: colors.red },
});
