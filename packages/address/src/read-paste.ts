import { DITTO } from './fields/detail';
import { type Person, readPerson } from './fields/read-person';
import type { ProductIndex } from './goods/product-index';
import { groupByPerson } from './group';
import { normalise, type Spellings } from './text/normalise';
import { joinThreads } from './threads';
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

/** 地址同上 means the address of the person before. */
function withDitto(person: Person, before: Person | undefined): Person {
  const { recipient } = person;
  if (!before || recipient.province || recipient.detail || !DITTO.test(recipient.source))
    return person;
  const { province, city, district, detail, missing, candidates } = before.recipient;
  const isOwn = (field: string): boolean => field === 'name' || field === 'phone';
  return {
    ...person,
    recipient: {
      ...recipient,
      province,
      city,
      district,
      detail,
      missing: [...recipient.missing.filter(isOwn), ...missing.filter((field) => !isOwn(field))],
      candidates: { ...recipient.candidates, region: candidates.region },
    },
  };
}

/** The stages in order: normalise, cut into tokens, group them by person, join threads, and fill the fields. */
export function readPaste(paste: string, products: ProductIndex | null): ReadPaste {
  const tooLong = paste.length > MAX_PASTE_LENGTH;
  const text = normalise(tooLong ? '' : paste);
  const tokens = tokenise(text.folded, products);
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

  const people: Person[] = [];
  const unread: string[] = [];
  let title = '';
  for (const thread of joinThreads(passages, text.folded)) {
    const person = readPerson(thread.tokens, text, thread.source);
    if (person) people.push(withDitto(person, people.at(-1)));
    else unread.push(thread.source);
    if (people.length === 0) title += `${thread.source}\n`;
  }
  return { text, people, title, unread: unread.join('\n'), tooLong };
}
