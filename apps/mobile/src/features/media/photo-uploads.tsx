import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { observer } from 'mobx-react-lite';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/strings';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { useToast } from '../../ui/overlays';
import { Text } from '../../ui/text';
import { colors, radius } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { PhotoTile } from './photo-tile';
import { mediaStrings } from './strings';
import type { UploadList } from './upload-list';
import { usePicker } from './use-picker';
import { useUploadProblemText } from './use-upload-problem-text';

interface PhotoUploadsProps {
  uploads: UploadList;
  /** The order matters: the first is the cover, and photos can be moved. */
  ordered?: boolean;
}

/** A grid of photos to pick, each with its own progress, Retry and removal. */
export const PhotoUploads = observer(function PhotoUploads({
  uploads,
  ordered = false,
}: PhotoUploadsProps): ReactNode {
  const t = useStrings(mediaStrings);
  const toast = useToast();
  const textOf = useUploadProblemText();
  const { pick, refusals } = usePicker(uploads, 'image');
  const [chosenId, setChosenId] = useState<string>();

  const { items } = uploads;
  const canMove = ordered && items.length > 1;
  const chosen = canMove ? items.find(({ id }) => id === chosenId) : undefined;
  const failures = items.flatMap(({ problem }, index) =>
    problem ? t.failed(t.image.name(index + 1), textOf(problem)) : [],
  );
  const trouble = [...refusals, ...failures].join('\n');

  return (
    <Column>
      <View style={styles.grid}>
        {items.map((upload, index) => (
          <View key={upload.id} style={styles.cell}>
            <PhotoTile
              upload={upload}
              name={t.image.name(index + 1)}
              isCover={ordered && index === 0}
              isChosen={upload === chosen}
              onChoose={
                canMove ? () => setChosenId(upload === chosen ? undefined : upload.id) : undefined
              }
              onRetry={() => uploads.retry(upload.id)}
              onRemove={() => toast(t.image.removed, { undo: uploads.remove(upload) })}
            />
          </View>
        ))}
        {uploads.room > 0 && (
          <View style={styles.cell}>
            <Touchable aria-label={t.image.add} onPress={pick} style={styles.add}>
              <Icon icon={ImagePlus} size={24} color="muted" />
              <Text variant="caption" color="muted" center>
                {`${t.image.add}\n${items.length} / ${uploads.limit}`}
              </Text>
            </Touchable>
          </View>
        )}
      </View>
      {chosen && (
        <MoveButtons
          place={items.indexOf(chosen)}
          count={items.length}
          onMove={(place) => uploads.place(chosen, place)}
        />
      )}
      {canMove && !chosen && (
        <Text variant="caption" color="muted">
          {t.reorderHint}
        </Text>
      )}
      {trouble !== '' && <Banner tone="red" message={trouble} />}
    </Column>
  );
});

interface MoveButtonsProps {
  place: number;
  count: number;
  onMove: (place: number) => void;
}

function MoveButtons({ place, count, onMove }: MoveButtonsProps): ReactNode {
  const t = useStrings(mediaStrings);
  const isFirst = place === 0;
  return (
    <Row justify="center" gap="lg">
      <IconButton
        icon={ArrowLeft}
        variant="soft"
        label={t.moveEarlier}
        disabled={isFirst}
        onPress={() => onMove(place - 1)}
      />
      <Button
        small
        variant="soft"
        label={t.makeCover}
        disabled={isFirst}
        onPress={() => onMove(0)}
      />
      <IconButton
        icon={ArrowRight}
        variant="soft"
        label={t.moveLater}
        disabled={place === count - 1}
        onPress={() => onMove(place + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { width: '33.33%', padding: 3 },
  add: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radius.md,
    backgroundColor: colors.fill,
  },
});
