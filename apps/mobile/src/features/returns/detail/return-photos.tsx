import { type ReactNode, useState } from 'react';
import { usePorts } from '../../../data/ports';
import { useStrings } from '../../../i18n/strings';
import { Row } from '../../../ui/layout';
import { Picture } from '../../../ui/picture';
import { Sheet } from '../../../ui/sheet';
import { Touchable } from '../../../ui/touchable';
import { returnDetailStrings } from './strings';

/** Small pictures, each of which opens large. */
export function ReturnPhotos({ paths }: { paths: string[] }): ReactNode {
  const t = useStrings(returnDetailStrings);
  const { backend } = usePorts();
  const [opened, setOpened] = useState<{ uri: string; name: string }>();
  const photos = paths.map((path, index) => ({ uri: backend.url(path), name: t.photo(index + 1) }));
  return (
    <Row wrap>
      {photos.map((photo) => (
        <Touchable key={photo.name} aria-label={photo.name} onPress={() => setOpened(photo)}>
          <Picture uri={photo.uri} size={80} />
        </Touchable>
      ))}
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(undefined)}>
          <Picture uri={opened.uri} label={opened.name} fit="contain" />
        </Sheet>
      )}
    </Row>
  );
}
