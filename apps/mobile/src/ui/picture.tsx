import ImageIcon from 'lucide-react-native/icons/image';
import { createContext, type ReactNode, use, useState } from 'react';
import { Image, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon } from './icon';
import { colors, radius as radii } from './theme';

/** How often the phone has come back online. A picture that failed is tried again each time. */
export const ReconnectionsContext = createContext(0);

interface PictureProps {
  uri: string | null | undefined;
  /** The side of the square. Without it, the picture is a square as wide as its parent. */
  size?: number;
  radius?: number;
  /** Only where no text beside the picture says what it shows. */
  label?: string;
  fit?: 'cover' | 'contain';
  style?: StyleProp<ViewStyle>;
}

/** Holds its place while loading, and shows a quiet mark where there is nothing to show. */
export function Picture({
  uri,
  size,
  radius = radii.md,
  label,
  fit = 'cover',
  style,
}: PictureProps): ReactNode {
  // The attempt is kept, not a flag, because a list reuses this view for other pictures.
  const attempt = `${use(ReconnectionsContext)} ${uri}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const shape = size === undefined ? styles.fluid : { width: size, height: size };
  const meaning = label
    ? ({ accessible: true, role: 'img', 'aria-label': label } as const)
    : { 'aria-hidden': true };

  return (
    <View {...meaning} style={[styles.frame, shape, radius > 0 && { borderRadius: radius }, style]}>
      {uri && attempt !== failedAttempt ? (
        <Image
          source={{ uri }}
          resizeMode={fit}
          onError={() => setFailedAttempt(attempt)}
          style={styles.image}
        />
      ) : (
        <Icon icon={ImageIcon} color="outline" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.fill,
  },
  fluid: { width: '100%', aspectRatio: 1 },
  image: { position: 'absolute', width: '100%', height: '100%' },
});
