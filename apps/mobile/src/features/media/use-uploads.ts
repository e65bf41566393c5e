import { imageFile, videoFile } from '@huoyuan/contract/endpoints/media';
import { useEffect, useState } from 'react';
import { usePorts } from '../../data/ports';
import { type AnyProblem, useProblemText } from '../../data/problem-text';
import { useStrings } from '../../i18n/strings';
import type { LocalFile } from '../../ports/files';
import { mediaStrings } from './strings';
import { UploadList, type UploadListOptions } from './upload-list';

/** A list of uploads that runs while its screen is open. The options are read once. */
export function useUploads(options: Omit<UploadListOptions, 'ports'>): UploadList {
  const ports = usePorts();
  const [uploads] = useState(() => new UploadList({ ...options, ports }));
  useEffect(() => uploads.open(), [uploads]);
  return uploads;
}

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

/** Words why an upload failed. */
export function useUploadProblemText(): (problem: AnyProblem) => string {
  const phrases: Partial<Record<PropertyKey, string>> = useStrings(mediaStrings).problems;
  const commonText = useProblemText();
  return (problem) => phrases[problem.code] ?? commonText(problem) ?? problem.message;
}
