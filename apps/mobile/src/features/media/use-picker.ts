import { imageFile, videoFile } from '@huoyuan/contract/endpoints/media';
import { useState } from 'react';
import { usePorts } from '../../data/ports';
import { useStrings } from '../../i18n/strings';
import type { LocalFile } from '../../ports/files';
import { mediaStrings } from './strings';
import { UploadList } from './upload-list';

interface Picker {
  pick: () => Promise<void>;
  /** Why some of the files last picked were left out. */
  refusals: string[];
}

/** Picks files into a list, leaving out those that the server would refuse by type or size. */
export function usePicker(uploads: UploadList, kind: 'image' | 'video'): Picker {
  const t = useStrings(mediaStrings);
  const { pickers } = usePorts();
  const [refusals, setRefusals] = useState<string[]>([]);

  function refusalOf(file: LocalFile): string | undefined {
    const [issue] = (kind === 'image' ? imageFile : videoFile).safeParse(file).error?.issues ?? [];
    if (!issue) return undefined;
    return issue.code === 'too_big' ? t[kind].tooLarge(file.name) : t[kind].wrongType(file.name);
  }

  async function pick(): Promise<void> {
    try {
      const picked = await (kind === 'image' ? pickers.images(uploads.room) : pickers.video());
      const files = [picked ?? []].flat();
      setRefusals(files.flatMap((file) => refusalOf(file) ?? []));
      uploads.add(files.filter((file) => !refusalOf(file)));
    } catch {
      setRefusals([t.pickFailed]);
    }
  }

  return { pick, refusals };
}
