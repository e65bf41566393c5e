import { withDitto } from './fields/ditto';
import { type Person, readPerson } from './fields/read-person';
import type { ProductIndex } from './goods/product-index';
import { groupByPerson } from './group';
import { askAboutLooseEnds } from './loose-ends';
import { normalise, type Spellings } from './text/normalise';
import { joinThreads } from './threads';
import { isField } from './tokens/token';
import { tokenise } from './tokens/tokenise';

/** In characters: about 4,000 recipients. */
export const MAX_PASTE_LENGTH = 200_000;

interface ReadPaste {
  text: Spellings;
  people: Person[];
  /** The unread text that comes before the first person. */
  title: string;
  unread: string;
  tooLong: boolean;
}

/** The stages in order: normalise, cut into tokens, group them by person, join threads, and fill the fields. */
export function readPaste(paste: string, products: ProductIndex | null): ReadPaste {
  const tooLong = paste.length > MAX_PASTE_LENGTH;
  const text = normalise(tooLong ? '' : paste);
  const tokens = tokenise(text, products);
  const groups = groupByPerson(tokens, text.folded);
  // A bracket that opens a group's first token goes with that group.
  const starts = groups.map(([first], index) => {
    const start = first && index > 0 ? first.start : 0;
    return /[[(#"]/.test(text.plain.charAt(start - 1)) ? start - 1 : start;
  });
  const passages = groups.map((group, index) => ({
    tokens: group,
    source: text.source.slice(starts[index], starts[index + 1]).trim(),
  }));

  const threads = joinThreads(passages, text.folded);
  const hasCompany = threads.filter((thread) => thread.tokens.some(isField)).length > 1;
  const read = threads.map((thread) => ({
    ...thread,
    person: readPerson(thread.tokens, text, thread.source, hasCompany),
  }));
  askAboutLooseEnds(read, text);

  const people: Person[] = [];
  const unread: string[] = [];
  let title = '';
  for (const { person, source } of read) {
    if (person) people.push(withDitto(person, people.at(-1)));
    else unread.push(source);
    if (people.length === 0) title += `${source}\n`;
  }
  return { text, people, title, unread: unread.join('\n'), tooLong };
}
