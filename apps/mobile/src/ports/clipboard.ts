export interface ClipboardPort {
  /** Phones tell the user of every read, so call it only on her tap. Empty when it holds no text. */
  read(): Promise<string>;
  write(text: string): Promise<void>;
}
