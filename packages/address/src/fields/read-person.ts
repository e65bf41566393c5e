import type { Recipient, RecipientField } from '../recipient';
import type { Spellings } from '../text/normalise';
import { isLabel, isPhoneLike, ofKind, type Token } from '../tokens/token';
import { isChatter } from '../words/likeness';
import { findWithdrawn } from './corrections';
import { chooseDetail, isDetail, joinTokens } from './detail';
import { chooseName } from './name';
import { choosePlace } from './place';
import { readRegion } from './region';

export interface Person {
  recipient: Recipient;
  /** The tokens of `recipient.leftover`. */
  leftover: Token[];
}

const FIELDS: readonly RecipientField[] = [
  'name',
  'phone',
  'province',
  'city',
  'district',
  'detail',
];
const TEXT_KINDS: readonly Token['kind'][] = ['word', 'place', 'goods', 'remark'];

/** Whether there is anyone to ship to: "杭州市包邮吗" names a place, but is only talk. */
function isAboutSomeone(tokens: readonly Token[], hasName: boolean, folded: string): boolean {
  if (tokens.some(({ kind }) => kind === 'phone')) return true;
  if (hasName && tokens.some((token) => isPhoneLike(token) || isLabel(token, 'name'))) return true;
  const words = ofKind(tokens, 'word');
  const talk = words.filter(({ start, end }) => isChatter(folded.slice(start, end)));
  const details = words.filter((word) => isDetail(word) && !talk.includes(word));
  if (tokens.some(({ kind }) => kind === 'place')) return talk.length === 0 || words.some(isDetail);
  if (hasName) return details.length > 0;
  return talk.length === 0 && details.some(({ hasDigit }) => hasDigit);
}

/** Fills one person's fields from a group of tokens; null if the group is about no one. */
export function readPerson(
  group: readonly Token[],
  text: Spellings,
  source: string,
): Person | null {
  const withdrawn = findWithdrawn(group, text.folded);
  const { tokens, places, readings, hints } = choosePlace(
    group.filter((each) => !withdrawn.includes(each)),
    text.folded,
  );
  const written = [...tokens, ...withdrawn].sort((a, b) => a.start - b.start);
  const named = chooseName(tokens, text);
  if (!isAboutSomeone(written, named.name !== '', text.folded)) return null;

  const detailTokens = chooseDetail(tokens, places, named.tokens, text.folded);
  const detail = joinTokens(detailTokens, text);
  const region = readRegion(readings, hints, detail);

  // Whoever gives two numbers gives the main one first.
  const phones = ofKind(tokens, 'phone');
  const phone = phones[0]?.phone ?? '';
  const dialled = [
    ...phones.filter((each) => each.phone === phone),
    ...ofKind(tokens, 'extension'),
  ];
  const extension = dialled.find((each) => each.extension)?.extension ?? '';

  // A name with several readings (Taizhou) fills no level, and so is left over.
  const isPlaced = Object.values(region.names).some(Boolean);
  const used = new Set([...(isPlaced ? places : []), ...detailTokens, ...named.tokens]);
  for (const token of dialled)
    if (!token.extension || token.extension === extension) used.add(token);
  const unused = written.filter(
    (token) => !used.has(token) && token.kind !== 'label' && token.kind !== 'bullet',
  );
  const leftover = unused.filter(({ kind }) => TEXT_KINDS.includes(kind));
  const fields = { name: named.name, phone, ...region.names, detail };
  const recipient: Recipient = {
    ...fields,
    extension,
    missing: FIELDS.filter(
      (field) => !fields[field] && (field !== 'district' || region.needsDistrict),
    ),
    candidates: {
      name: named.candidates,
      phone: phone ? [] : phoneCandidates(unused, text.folded),
      region: region.candidates,
    },
    source,
    leftover: joinTokens(leftover, text),
    ignored: unused
      .filter((token) => !leftover.includes(token))
      .map(({ start, end }) => text.plain.slice(start, end).trim()),
  };
  return { recipient, leftover };
}

/** Mobile numbers that are in doubt, or were given as something else, such as a WeChat id. */
function phoneCandidates(tokens: readonly Token[], folded: string): string[] {
  const phones = tokens.flatMap((token) =>
    token.kind === 'phone'
      ? token.phone
      : (folded.slice(token.start, token.end).match(/(?<!\d)1[3-9]\d{9}(?!\d)/g) ?? []),
  );
  // A correction comes after what it corrects.
  return [...new Set(phones.reverse())];
}
