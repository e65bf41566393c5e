// The ways in which a message points at an order: its name, phone, list number, city or district.
import type { Person } from './fields/read-person';
import { COUNT, parseCount } from './goods/vocabulary';
import { addTo } from './text/multimap';
import { matchAt } from './text/patterns';
import { NAME_LENGTH } from './words/name-likeness';

type Bearers = Map<string, Person[]>;

/** Bounds the work for each mention. */
const MOST_BEARERS = 50;
const ORDINAL = new RegExp(`(?:第(${COUNT})[个单位]|^(\\d\\d?)[号的])(?![楼色图款]|链接)`, 'y');
const RANK = /(?<=..)[市区县]$/;
/** Makes an order of a region, which is otherwise where a parcel goes: 锦州那个, 寄锦州的. */
const POINTER = /^[市区县]?(?:的|[那这](?![边里儿]))/;

/** The longest known word that starts here: 张三丰 is not 张三. */
function keyAt(start: number, words: string, known: Bearers): string {
  let key = words.slice(start, start + NAME_LENGTH.max);
  while (key && !known.has(key)) key = key.slice(0, -1);
  return key;
}

const bearersOf = (key: string, known: Bearers): Person[] =>
  key ? (known.get(key)?.slice(-MOST_BEARERS) ?? []) : [];

export class Roster {
  private readonly byIdentity: Bearers = new Map();
  private readonly byRegion: Bearers = new Map();
  private readonly byListNumber = new Map<number, Person>();

  constructor(private readonly people: readonly Person[]) {
    for (const person of people)
      addTo(this.byIdentity, person.recipient.name.toLowerCase(), person);
  }

  /** Only what comes after an order can point at it by phone, region or list number. */
  reach(person: Person, bullet: string): void {
    const { phone, city, district } = person.recipient;
    if (phone)
      for (const key of [phone, `尾号${phone.slice(-4)}`]) addTo(this.byIdentity, key, person);
    for (const region of [city, district]) addTo(this.byRegion, region.replace(RANK, ''), person);
    const number = /\d+/.exec(bullet);
    if (number) this.byListNumber.set(Number(number[0]), person);
  }

  /** Those whose name, phone or list number is anywhere in the words. */
  namedIn(words: string): Person[] {
    return words.split('').flatMap((_, start) => this.namedAt(start, words));
  }

  /** Those whom the words point at by their region. */
  placedIn(words: string): Person[] {
    return words.split('').flatMap((_, start) => this.placedAt(start, words));
  }

  /** Those whom the words open with. Without a numbered list, 第一个 is as likely a product. */
  opening(words: string): Person[] {
    if (this.byListNumber.size === 0 && matchAt(ORDINAL, words, 0)) return [];
    return [...this.namedAt(0, words), ...this.placedAt(0, words)];
  }

  private namedAt(start: number, words: string): Person[] {
    ORDINAL.lastIndex = start;
    const [, ordinal, number = ordinal] = ORDINAL.exec(words) ?? [];
    if (!number) return bearersOf(keyAt(start, words, this.byIdentity), this.byIdentity);
    const position = parseCount(number);
    const person = this.byListNumber.get(position) ?? this.people[position - 1];
    return person ? [person] : [];
  }

  private placedAt(start: number, words: string): Person[] {
    const region = keyAt(start, words, this.byRegion);
    const isPointedAt = region && POINTER.test(words.slice(start + region.length));
    return isPointedAt ? bearersOf(region, this.byRegion) : [];
  }
}
