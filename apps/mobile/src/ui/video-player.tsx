import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Video, { type ReactVideoProps } from 'react-native-video';
import { useStrings } from '../i18n/strings';
import { kitStrings } from './strings';
import { colors } from './theme';

interface VideoPlayerProps extends Pick<ReactVideoProps, 'controls' | 'muted' | 'onProgress'> {
  uri: string;
  onError: () => void;
}

/** Fills its parent and plays at once, with a spinner until there is a picture. */
export function VideoPlayer({ uri, ...props }: VideoPlayerProps): ReactNode {
  const t = useStrings(kitStrings);
  const [hasPicture, setHasPicture] = useState(false);
  return (
    <View style={styles.frame}>
      <Video
        {...props}
        source={{ uri }}
        resizeMode="contain"
        ignoreSilentSwitch="ignore"
        onReadyForDisplay={() => setHasPicture(true)}
        style={StyleSheet.absoluteFill}
      />
      {!hasPicture && (
        <ActivityIndicator aria-label={t.loading} color={colors.white} style={styles.spinner} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', inset: 0, backgroundColor: colors.text },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
