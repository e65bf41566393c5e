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

interface ShareButtonsProps {
  /** Follows a copy, a save, or a share that she did not cancel. */
  onHandedOver?: () => void;
}

/** WeChat on iOS takes no text from the share sheet, so Copy stands beside Share. */
export function TextButtons({
  text,
  onHandedOver,
}: ShareButtonsProps & { text: string }): ReactNode {
  const t = useStrings(sharingStrings);
  const { share } = usePorts();
  const copy = useCopy();
  const handOver = useHandOver();

  async function copyText(): Promise<void> {
    await copy(text);
    onHandedOver?.();
  }

  async function shareText(): Promise<void> {
    if ((await share.text(text)) !== 'cancelled') onHandedOver?.();
  }

  return (
    <Row>
      <Button grow variant="soft" label={t.copy} onPress={() => handOver(copyText)} />
      <Button grow label={t.share} onPress={() => handOver(shareText)} />
    </Row>
  );
}

export function ImageButtons({
  file,
  onHandedOver,
}: ShareButtonsProps & { file: LocalFile | undefined }): ReactNode {
  const t = useStrings(sharingStrings);
  const { share } = usePorts();
  const saveToPhotos = useSaveToPhotos();
  const offerWeChat = useOfferWeChat();
  const handOver = useHandOver();
  const images = file ? [file] : [];

  async function save(): Promise<void> {
    if ((await saveToPhotos(images)) !== 'saved') return;
    offerWeChat(t.saved);
    onHandedOver?.();
  }

  async function shareImages(): Promise<void> {
    if ((await share.images(images)) !== 'cancelled') onHandedOver?.();
  }

  return (
    <Row>
      <Button grow variant="soft" label={t.save} disabled={!file} onPress={() => handOver(save)} />
      <Button grow label={t.share} disabled={!file} onPress={() => handOver(shareImages)} />
    </Row>
  );
}
