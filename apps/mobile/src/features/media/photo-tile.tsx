import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePorts } from '../../data/ports';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Picture } from '../../ui/picture';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { colors, radius, space } from '../../ui/theme';
import { type Press, Touchable } from '../../ui/touchable';
import { mediaStrings } from './strings';
import type { Upload } from './upload-list';

interface PhotoTileProps {
  upload: Upload;
  name: string;
  isCover: boolean;
  isChosen: boolean;
  onChoose?: Press;
  onRetry: Press;
  onRemove: Press;
}

export function PhotoTile({ upload, name, isCover, isChosen, ...on }: PhotoTileProps): ReactNode {
  const t = useStrings(mediaStrings);
  const common = useStrings(commonStrings);
  const { backend } = usePorts();
  const { file, previewPath, key, problem, progress } = upload;
  return (
    <View>
      <Picture uri={file?.uri ?? (previewPath && backend.url(previewPath))} />
      <View style={styles.foot}>
        {!key && !problem && <ProgressBar label={t.uploading(name)} value={progress} />}
        {key && isCover ? <Badge small tone="dark" label={t.cover} /> : null}
      </View>
      {problem && (
        <Touchable
          aria-label={t.retryNamed(name)}
          onPress={on.onRetry}
          style={[styles.whole, styles.failed]}
        >
          <Icon icon={RotateCw} color="white" />
          <Text variant="caption" color="white" bold>
            {common.retry}
          </Text>
        </Touchable>
      )}
      {!problem && on.onChoose && (
        <Touchable
          aria-label={name}
          aria-expanded={isChosen}
          onPress={on.onChoose}
          style={[styles.whole, isChosen && styles.chosen]}
        />
      )}
      <IconButton
        icon={X}
        variant="overlay"
        label={t.remove(name)}
        onPress={on.onRemove}
        style={styles.remove}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.md },
  chosen: { borderWidth: 2, borderColor: colors.red },
  failed: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: space.sm,
    backgroundColor: colors.scrim,
  },
  foot: { position: 'absolute', left: 6, right: 6, bottom: 6 },
  remove: { position: 'absolute', top: -3, right: -3 },
});
