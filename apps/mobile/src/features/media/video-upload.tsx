import Video from 'lucide-react-native/icons/video';
import X from 'lucide-react-native/icons/x';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/strings';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { useToast } from '../../ui/overlays';
import { ProgressBar } from '../../ui/progress-bar';
import { mediaStrings } from './strings';
import type { UploadList } from './upload-list';
import { usePicker } from './use-picker';
import { useUploadProblemText } from './use-upload-problem-text';

/** A row for a list that holds at most one video. */
export const VideoUpload = observer(function VideoUpload({
  uploads,
}: {
  uploads: UploadList;
}): ReactNode {
  const t = useStrings(mediaStrings);
  const common = useStrings(commonStrings);
  const toast = useToast();
  const textOf = useUploadProblemText();
  const { pick, refusals } = usePicker(uploads, 'video');
  const [video] = uploads.items;

  if (!video) {
    return (
      <Column gap="xs">
        <ListRow icon={Video} title={t.video.add} subtitle={t.video.hint} onPress={pick} />
        {refusals[0] ? <Banner tone="red" message={refusals[0]} /> : null}
      </Column>
    );
  }

  const { id, key, file, problem, progress } = video;
  return (
    <Column gap="xs">
      <ListRow
        icon={Video}
        title={t.video.name}
        subtitle={file?.name}
        value={key ? <Badge tone="green" label={t.uploaded} /> : null}
        control={
          <IconButton
            icon={X}
            variant="muted"
            label={t.remove(t.video.name)}
            onPress={() => toast(t.video.removed, { undo: uploads.remove(video) })}
          />
        }
      />
      {!key && !problem && <ProgressBar label={t.uploading(t.video.name)} value={progress} />}
      {problem && (
        <Banner
          tone="red"
          message={t.failed(t.video.name, textOf(problem))}
          action={{ label: common.retry, onPress: () => uploads.retry(id) }}
        />
      )}
    </Column>
  );
});
