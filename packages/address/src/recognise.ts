import { readPaste } from './read-paste';
import type { Recipient } from './recipient';

interface Recognition {
  recipients: Recipient[];
  /** The parts that are about no one, such as a list's title, a line each. */
  unread: string;
  /** The paste is longer than `MAX_PASTE_LENGTH`, and nothing of it was read. */
  tooLong: boolean;
}

/** The recipients in a pasted text, in order. */
export function recognise(paste: string): Recognition {
  const { people, unread, tooLong } = readPaste(paste, null);
  return { recipients: people.map(({ recipient }) => recipient), unread, tooLong };
}
