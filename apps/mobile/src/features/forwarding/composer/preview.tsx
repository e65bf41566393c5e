import type { ForwardMode } from '@huoyuan/contract/endpoints/forwarding';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../i18n/strings';
import type { LocalFile } from '../../../ports/files';
import { Card } from '../../../ui/card';
import { ErrorState } from '../../../ui/empty-state';
import { Picture } from '../../../ui/picture';
import { Bone, Skeleton } from '../../../ui/skeleton';
import { radius } from '../../../ui/theme';
import type { Prepared } from '../../sharing/use-prepared';
import { forwardingStrings } from '../strings';

interface PreviewProps {
  mode: ForwardMode;
  images: Prepared<LocalFile[]>;
  /** How many pictures the product has, so that the card has its height before they come. */
  count: number;
}

/** The very files that will be handed over. */
export function Preview({ mode, images, count }: PreviewProps): ReactNode {
  const t = useStrings(forwardingStrings);
  const isMerged = mode === 'merged';
  const cell = [styles.cell, isMerged && styles.whole];

  if (images.failed) {
    return (
      <Card style={styles.square}>
        <ErrorState message={t.imagesFailed} onRetry={images.retry} />
      </Card>
    );
  }
  return (
    <Card>
      {images.value ? (
        <View style={styles.grid}>
          {images.value.map(({ uri }, place) => (
            <View key={uri} style={cell}>
              <Picture
                uri={uri}
                radius={isMerged ? 0 : radius.sm}
                label={isMerged ? t.mergedImage : t.image(place + 1)}
              />
            </View>
          ))}
        </View>
      ) : (
        <Skeleton style={styles.grid}>
          {Array.from({ length: isMerged ? 1 : count }, (_, place) => (
            <View key={place} style={[cell, styles.square]}>
              <Bone height="100%" />
            </View>
          ))}
        </Skeleton>
      )}
    </Card>
  );
}

const HALF_GAP = 3;

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, margin: -HALF_GAP },
  cell: { width: '33.33%', padding: HALF_GAP },
  whole: { width: '100%' },
  square: { aspectRatio: 1 },
});
