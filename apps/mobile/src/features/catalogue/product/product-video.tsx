import CirclePlay from 'lucide-react-native/icons/circle-play';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Video from 'react-native-video';
import { useStrings } from '../../../i18n/strings';
import { useIsFocused } from '../../../navigation/focus';
import { Icon } from '../../../ui/icon';
import { useToast } from '../../../ui/overlays';
import { Picture } from '../../../ui/picture';
import { colors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { catalogueStrings } from '../strings';

interface ProductVideoProps {
  uri: string;
  posterUri: string;
  size: number;
  /** Whether the gallery is on this page. */
  shown: boolean;
}

/** Fetches nothing until she taps it, and stops when it goes out of view. */
export function ProductVideo({ uri, posterUri, size, shown }: ProductVideoProps): ReactNode {
  const t = useStrings(catalogueStrings);
  const toast = useToast();
  const inView = useIsFocused() && shown;
  const [playing, setPlaying] = useState(false);
  if (playing && !inView) setPlaying(false);

  if (playing) {
    return (
      <Video
        source={{ uri }}
        controls
        resizeMode="contain"
        onError={() => {
          setPlaying(false);
          toast(t.videoFailed);
        }}
        style={[styles.player, { width: size, height: size }]}
      />
    );
  }
  return (
    <Touchable aria-label={t.playVideo} onPress={() => setPlaying(true)}>
      <Picture uri={posterUri} size={size} radius={0} />
      <View style={styles.veil}>
        <Icon icon={CirclePlay} size={64} color="white" />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  player: { backgroundColor: colors.text },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
});
