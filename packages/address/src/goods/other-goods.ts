// Customers also ask for what the reseller does not sell, which must not be read as what she does.
import type { Recipient } from '../recipient';
import { detailLikeness } from '../words/detail-likeness';
import { isShapedLikeName } from '../words/personal-names';
import { isChatter, isMerchandise, isSentence } from '../words/talk';
import { besideTerms, isUnread, mentionedTerms, type ReadToken } from './clauses';
import type { IndexedProduct } from './product-index';
import { GOODS_NOUN, GOODS_WORD, UNIT } from './vocabulary';

/** A kind of goods with the character that narrows it: 仔裤 of 牛仔裤, but only 裙 of 那条裙子. */
const KIND = new RegExp(
  `${GOODS_WORD}|${GOODS_NOUN}(?=子)|(?:(?!${UNIT})[^ -~的款那这要买色码])?${GOODS_NOUN}(?![子长])`,
  'g',
);
/** 再来点草莓, 只要被套. */
const ASKS_FOR_MORE = /(?:[再还只]|另外|顺便)[要来买加带][^\s]{2}/;
const IN_STOCK = /^(?:[这那][个款件条双])? ?还?有货?[吗么]$/;
const ITEM_CODE = /(?<![a-z\d])(?!x\d)[a-z]{1,2}-?\d{2,5}(?![a-z\d])/;
const ITEM_CODE_AFTER_HOUSE = /(?:\d{3}|[室号]) [a-z]{1,2}\d{2,5}$/i;

/** A word that is no talk, name or place is most likely a thing: 护手霜, 黄桃罐头. */
export const isThing = (word: string): boolean =>
  !isChatter(word) && !isSentence(word) && detailLikeness(word) === 0 && !isShapedLikeName(word);

/** The words that stand where the goods would. After the goods, such a word is only a note: 加绒. */
function thingsIn(read: readonly ReadToken[], { detail, candidates }: Recipient): string[] {
  const lastGoods = read.map(({ terms }) => terms.length > 0).lastIndexOf(true);
  const words = read
    .filter(
      (each, at) =>
        isUnread(each) &&
        each.terms.length === 0 &&
        (lastGoods < 0 || at < lastGoods || isMerchandise(each.words)),
    )
    .map((each) => each.words.replace(/^[这那][个款种]/, ''))
    .filter((word) => /^\D{2,}$/.test(word) && !candidates.name.includes(word));
  // With nothing else to say what is ordered, so may the word that the address ends in.
  const isDescribed = read.some(({ terms }) =>
    terms.some(({ kind }) => kind === 'choice' || kind === 'product'),
  );
  const ending = isDescribed ? [] : (detail.match(/(?<=\d.? )\S+$/) ?? []);
  return [...words, ...ending].filter(isThing);
}

/** Whether the words that were not understood name goods that are none of these products. */
export function namesOtherGoods(
  read: readonly ReadToken[],
  recipient: Recipient,
  products: readonly IndexedProduct[],
): boolean {
  const words = read.filter(isUnread).map(besideTerms).join(' ');
  const isKnown = (kind: string): boolean =>
    products.some(({ title }) => [...kind].every((character) => title.includes(character)));
  // Asking after the one product that is then ordered names nothing else.
  const isOrdered =
    products.length === 1 &&
    read.some(({ isSpent, terms }) => isSpent && terms.some(({ kind }) => kind === 'choice'));
  const said = isOrdered ? read.filter((each) => !IN_STOCK.test(besideTerms(each))) : read;
  return (
    ITEM_CODE.test(words) ||
    ASKS_FOR_MORE.test(words) ||
    ITEM_CODE_AFTER_HOUSE.test(recipient.detail) ||
    mentionedTerms(said).some(({ kind }) => kind === 'product') ||
    ![...(words.match(KIND) ?? []), ...thingsIn(read, recipient)].every(isKnown)
  );
}
