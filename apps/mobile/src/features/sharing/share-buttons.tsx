import type { ReactNode } from 'react';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import type { LocalFile } from '../../ports/files';
import { Button } from '../../ui/button';
import { Row } from '../../ui/layout';
import { sharingStrings } from './strings';
import { useCopy, useOfferWeChat } from './use-copy';
import { useHandOver } from './use-hand-over';
import { useSaveToPhotos } from './use-save-to-photos';

/** WeChat on iOS takes no text from the share sheet, so Copy stands beside Share. */
export function TextButtons({ text }: { text: string }): ReactNode {
  const t = useStrings(sharingStrings);
  const { share } = usePorts();
  const copy = useCopy();
  const handOver = useHandOver();
  return (
    <Row>
      <Button grow variant="soft" label={t.copy} onPress={() => handOver(() => copy(text))} />
      <Button grow label={t.share} onPress={() => handOver(() => share.text(text))} />
    </Row>
  );
}

export function ImageButtons({ file }: { file: LocalFile | undefined }): ReactNode {
  const t = useStrings(sharingStrings);
  const { share } = usePorts();
  const saveToPhotos = useSaveToPhotos();
  const offerWeChat = useOfferWeChat();
  const handOver = useHandOver();
  const images = file ? [file] : [];

  async function save(): Promise<void> {
    if ((await saveToPhotos(images)) === 'saved') offerWeChat(t.saved);
  }

  return (
    <Row>
      <Button grow variant="soft" label={t.save} disabled={!file} onPress={() => handOver(save)} />
      <Button
        grow
        label={t.share}
        disabled={!file}
        onPress={() => handOver(() => share.images(images))}
      />
    </Row>
  );
}
