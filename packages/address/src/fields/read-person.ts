import type { Recipient, RecipientField } from '../recipient';
import type { Spellings } from '../text/normalise';
import { has, isLabel, isPhoneLike, ofKind, type Token } from '../tokens/token';
import { isChatter } from '../words/talk';
import { findWithdrawn, namesAmong } from './corrections';
import { chooseDetail, isDetail, joinTokens } from './detail';
import { chooseName } from './name';
import { choosePhone } from './phone';
import { choosePlace } from './place';
import { readRegion } from './region';
import { judgeOwnership } from './subject';

export interface Person {
  recipient: Recipient;
  /** The tokens of `recipient.leftover`. */
  leftover: Token[];
  /** Words in another part of the paste change or cancel this order. */
  isChangedElsewhere: boolean;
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

/**
 * Fills one person's fields from a group of tokens; null if the group is about no one.
 * @param hasCompany Whether the paste holds other people too.
 */
export function readPerson(
  group: readonly Token[],
  text: Spellings,
  source: string,
  hasCompany: boolean,
): Person | null {
  const isOwn = judgeOwnership(group, text.folded, hasCompany);
  const withdrawn = findWithdrawn(group, text.folded, isOwn);
  const { tokens, places, readings, hints } = choosePlace(
    group.filter((each) => !withdrawn.includes(each)),
    text.folded,
  );
  const written = [...tokens, ...withdrawn].sort((a, b) => a.start - b.start);
  // A phone that is in doubt still ends the address, and still stands beside the name.
  const inOrder = written.filter((token) => token.kind === 'phone' || !withdrawn.includes(token));
  const named = chooseName(inOrder, text);
  if (!isAboutSomeone(written, named.name !== '', text.folded)) return null;

  const detailTokens =
    places.length === 0 && has(withdrawn, 'place')
      ? []
      : chooseDetail(inOrder, places, [...named.tokens, ...named.doubted], text.folded);
  const detail = joinTokens(detailTokens, text);
  const region = readRegion(
    readings,
    [...hints, ...ofKind(withdrawn, 'place').flatMap(({ chain }) => chain.readings)],
    detail,
  );

  const dialled = choosePhone(tokens, withdrawn, text.folded, isOwn);

  // A name with several readings (Taizhou) fills no level, and so is left over.
  const isPlaced = Object.values(region.names).some(Boolean);
  const used = new Set([
    ...(isPlaced ? places : []),
    ...detailTokens,
    ...named.tokens,
    ...dialled.tokens,
  ]);
  const unused = written.filter(
    (token) => !used.has(token) && token.kind !== 'label' && token.kind !== 'bullet',
  );
  const leftover = unused.filter(({ kind }) => TEXT_KINDS.includes(kind));
  const fields = { name: named.name, phone: dialled.phone, ...region.names, detail };
  const recipient: Recipient = {
    ...fields,
    extension: dialled.extension,
    missing: FIELDS.filter(
      (field) => !fields[field] && (field !== 'district' || region.needsDistrict),
    ),
    candidates: {
      name: named.name
        ? []
        : [...new Set([...namesAmong(withdrawn, text.plain), ...named.candidates])],
      phone: dialled.candidates,
      region: region.candidates,
    },
    source,
    leftover: joinTokens(leftover, text),
    ignored: unused
      .filter((token) => !leftover.includes(token))
      .map(({ start, end }) => text.plain.slice(start, end).trim()),
  };
  return { recipient, leftover, isChangedElsewhere: false };
}
