import type { Forward } from '@huoyuan/contract/endpoints/forwarding';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/strings';
import type { LocalFile } from '../../../ports/files';
import { Button } from '../../../ui/button';
import { Row } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/progress-bar';
import { Text } from '../../../ui/text';
import { useOnce } from '../../../ui/use-once';
import { sharingStrings } from '../../sharing/strings';
import { forwardingStrings } from '../strings';
import { type Onward, useSending } from './use-sending';

interface SendButtonsProps {
  forward: Forward;
  /** Empty until they are ready. */
  files: LocalFile[];
  disabled: boolean;
  /** Sends by itself when it first can. */
  atOnce: boolean;
  onward: Onward;
}

export function SendButtons({
  forward,
  files,
  disabled,
  atOnce,
  onward,
}: SendButtonsProps): ReactNode {
  const t = useStrings(forwardingStrings);
  const words = useStrings(sharingStrings);
  const { savedCount, share, save, sendAsBefore, openWeChat } = useSending(forward, files, onward);
  const unready = disabled || files.length === 0;
  const saveAll = onward.opensWeChat ? t.saveAndOpen : words.save;
  useOnce(!unready, () => atOnce && sendAsBefore());

  if (savedCount > 0 && savedCount === files.length) {
    return (
      <>
        <Text role="status" variant="caption" color="green" center>
          {t.saved(savedCount)}
        </Text>
        <Row>
          <Button grow variant="soft" label={onward.label} onPress={onward.go} />
          <Button grow label={words.openWeChat} onPress={openWeChat} />
        </Row>
      </>
    );
  }
  return (
    <>
      {savedCount > 0 && <ProgressBar label={t.saving} value={savedCount / files.length} />}
      <Row>
        <Button
          grow
          variant="soft"
          label={savedCount > 0 ? t.saveRest(files.length - savedCount) : saveAll}
          disabled={unready}
          onPress={save}
        />
        <Button grow label={words.share} disabled={unready} onPress={share} />
      </Row>
    </>
  );
}
