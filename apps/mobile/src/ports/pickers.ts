import type { LocalFile } from './files';

/** The system's own pickers, which need no permission. Check sizes before reading a file. */
export interface PickersPort {
  /** Up to `limit` images, never HEIC. Empty when cancelled. */
  images(limit: number): Promise<LocalFile[]>;
  /** Null when cancelled. */
  video(): Promise<LocalFile | null>;
  /** An xlsx or CSV file, or a legacy xls, so that its refusal can say what to do. */
  spreadsheet(): Promise<LocalFile | null>;
}
