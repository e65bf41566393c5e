import Play from 'lucide-react-native/icons/play';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../../data/use-online';
import { useStrings } from '../../../i18n/strings';
import { useIsFocused } from '../../../navigation/focus';
import { Button } from '../../../ui/button';
import { IconButton } from '../../../ui/icon-button';
import { useToast } from '../../../ui/overlays';
import { space } from '../../../ui/theme';
import { VideoPlayer } from '../../../ui/video-player';
import { catalogueStrings } from '../strings';

/** Lies over the pictures. It fetches nothing until she asks, and stops when she leaves. */
export function ProductVideo({ uri, size }: { uri: string; size: number }): ReactNode {
  const t = useStrings(catalogueStrings);
  const toast = useToast();
  const online = useOnline();
  const focused = useIsFocused();
  const [playing, setPlaying] = useState(false);
  if (playing && !focused) setPlaying(false);

  return (
    <View style={[styles.layer, { width: size, height: size }]}>
      {playing ? (
        <>
          <VideoPlayer
            uri={uri}
            controls
            onError={() => {
              setPlaying(false);
              toast(t.videoFailed);
            }}
          />
          <IconButton
            icon={X}
            variant="overlay"
            label={t.closeVideo}
            onPress={() => setPlaying(false)}
            style={styles.close}
          />
        </>
      ) : (
        <Button
          small
          variant="overlay"
          icon={Play}
          label={t.playVideo}
          disabled={!online}
          onPress={() => setPlaying(true)}
          style={styles.play}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', top: 0, pointerEvents: 'box-none' },
  close: { position: 'absolute', top: space.xs, right: space.xs },
  play: { position: 'absolute', bottom: 6, right: space.md },
});
