import type { LocalFile } from '../../../apps/mobile/src/ports/files';
import type { PickersPort } from '../../../apps/mobile/src/ports/pickers';
import { toLocalFile } from './files';

/** Opens the browser's file chooser, which Playwright reports as a `filechooser` event. */
function choose(accept: string, limit: number): Promise<LocalFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: limit > 1, hidden: true });
  // A detached input may be collected while its chooser is open, and then never answers.
  document.body.append(input);

  return new Promise((resolve) => {
    const finish = (): void => {
      input.remove();
      resolve([...(input.files ?? [])].slice(0, limit).map((file) => toLocalFile(file, file)));
    };
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    input.click();
  });
}

export const pickers: PickersPort = {
  images: (limit) => choose('image/jpeg,image/png,image/webp', limit),
  video: async () => (await choose('video/mp4,video/quicktime', 1))[0] ?? null,
  spreadsheet: async () => (await choose('.xlsx,.xls,.csv,.tsv,.txt', 1))[0] ?? null,
};
