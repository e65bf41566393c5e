import { action, makeObservable, observableRef, when } from 'mobx';
import { z } from 'zod';
import type { AnyProblem } from '../../data/problem-text';
import type { LocalFile } from '../../ports/files';
import { sendFile, type UploadTarget } from './send-file';

/** What is enough to take an upload up again after a restart. */
export const savedUpload = z.object({
  /** Set once the server has the file. */
  key: z.string().optional(),
  /** Names this phone's lasting copy. */
  keptAs: z.string().optional(),
  /** Where the server shows a file that it had before. */
  previewPath: z.string().optional(),
});
export type SavedUpload = z.output<typeof savedUpload>;

export interface Upload extends SavedUpload {
  id: string;
  file?: LocalFile;
  /** From 0 to 1. */
  progress: number;
  problem?: AnyProblem;
}

export interface UploadListOptions extends UploadTarget {
  limit: number;
  /** Given for a list that outlives a restart, which then keeps copies of the files picked. */
  saved?: SavedUpload[];
}

const UPLOADS_AT_ONCE = 3;

const fileGone: AnyProblem = { code: 'fileGone', message: 'The file is gone', details: undefined };

/** Files in the user's order, each on its way to the server. One that fails holds up no other. */
export class UploadList {
  items: readonly Upload[];
  readonly limit: number;
  private readonly options: UploadListOptions;
  private readonly sending = new Map<string, AbortController>();
  /** Also those of removed files, since a removal can be undone. */
  private readonly copies = new Set<string>();
  private isOpen = false;

  constructor(options: UploadListOptions) {
    this.options = options;
    this.limit = options.limit;
    this.items = (options.saved ?? []).map((saved) => this.newUpload(saved));
    makeObservable<this, 'setItems'>(this, { items: observableRef, setItems: action });
  }

  get room(): number {
    return this.limit - this.items.length;
  }

  get saved(): SavedUpload[] {
    return this.items.map(({ key, keptAs, previewPath }) => ({ key, keptAs, previewPath }));
  }

  /** Waits for the uploads under way. Gives all keys in order, or null if a file has failed. */
  async finished(): Promise<string[] | null> {
    await when(() => this.items.every(({ key, problem }) => key ?? problem));
    const keys = this.items.flatMap(({ key }) => key ?? []);
    return keys.length === this.items.length ? keys : null;
  }

  /** Starts sending. Returns the function that stops it. */
  open(): () => void {
    this.isOpen = true;
    for (const upload of this.items.filter(({ key }) => key)) void this.fileOf(upload);
    this.sendNext();
    return () => {
      this.isOpen = false;
      this.sending.forEach((stop) => stop.abort());
      this.sending.clear();
      this.discardUnusedCopies();
    };
  }

  add(files: LocalFile[]): void {
    const added = files.slice(0, this.room).map((file) => ({ ...this.newUpload({}), file }));
    this.setItems([...this.items, ...added]);
    if (this.options.saved) for (const { id, file } of added) void this.keepCopy(id, file);
  }

  retry(id: string): void {
    this.change(id, { problem: undefined, progress: 0 });
  }

  /** For files that the server no longer has. */
  sendAgain(keys: string[]): void {
    const lost = this.items.filter(({ key }) => key && keys.includes(key));
    for (const { id } of lost) this.change(id, { key: undefined, progress: 0 });
  }

  /** Returns the function that puts the file back. */
  remove(upload: Upload): () => void {
    const place = this.items.findIndex(({ id }) => id === upload.id);
    this.sending.get(upload.id)?.abort();
    this.sending.delete(upload.id);
    this.setItems(this.items.filter(({ id }) => id !== upload.id));
    return () => {
      if (this.room > 0) this.place(upload, place);
    };
  }

  place(upload: Upload, index: number): void {
    const others = this.items.filter(({ id }) => id !== upload.id);
    this.setItems([...others.slice(0, index), upload, ...others.slice(index)]);
  }

  /** Starts again from what the server holds. */
  reset(saved: SavedUpload[]): void {
    for (const upload of this.items.filter(({ key }) => !key)) this.remove(upload);
    this.setItems(saved.map((upload) => this.newUpload(upload)));
    this.discardUnusedCopies();
  }

  private newUpload(saved: SavedUpload): Upload {
    if (saved.keptAs) this.copies.add(saved.keptAs);
    return { ...saved, id: this.options.ports.randomId(), progress: 0 };
  }

  private setItems(items: readonly Upload[]): void {
    this.items = items;
    this.sendNext();
  }

  private change(id: string, changes: Partial<Upload>): void {
    this.setItems(this.items.map((item) => (item.id === id ? { ...item, ...changes } : item)));
  }

  private sendNext(): void {
    for (const upload of this.items) {
      const isWaiting = !upload.key && !upload.problem && !this.sending.has(upload.id);
      if (this.isOpen && isWaiting && this.sending.size < UPLOADS_AT_ONCE) void this.send(upload);
    }
  }

  private async send(upload: Upload): Promise<void> {
    const { id } = upload;
    const stop = new AbortController();
    this.sending.set(id, stop);
    const file = await this.fileOf(upload);
    const onProgress = (progress: number): void => this.change(id, { progress });
    const sent = file && (await sendFile(this.options, file, { stop, onProgress }));
    if (this.sending.get(id) !== stop) return;

    this.sending.delete(id);
    this.change(id, sent?.ok ? { key: sent.value } : { problem: sent?.problem ?? fileGone });
  }

  private async fileOf({ id, file, keptAs }: Upload): Promise<LocalFile | undefined> {
    if (file || !keptAs) return file;
    const reopened = (await this.options.ports.files.reopen(keptAs).catch(() => null)) ?? undefined;
    this.change(id, { file: reopened });
    return reopened;
  }

  /** On a full phone the copy fails and the upload goes on: only a restart could then lose it. */
  private async keepCopy(id: string, file: LocalFile): Promise<void> {
    const keptAs = await this.options.ports.files.keep(file).catch(() => undefined);
    if (keptAs) this.copies.add(keptAs);
    this.change(id, { keptAs });
  }

  private discardUnusedCopies(): void {
    for (const copy of this.copies) {
      if (this.items.some(({ keptAs }) => keptAs === copy)) continue;
      this.copies.delete(copy);
      void this.options.ports.files.discard(copy);
    }
  }
}
