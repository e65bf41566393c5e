import type { Chain } from '../places/chains';
import type { Span } from '../text/normalise';

/** What stands between a token and the one before it, from nothing to an empty line. */
export const GAPS = { none: 0, space: 1, comma: 2, stop: 3, line: 4, blankLine: 5 } as const;

export type LabelField =
  'name' | 'halfName' | 'addressee' | 'phone' | 'address' | 'note' | 'goods' | 'sender' | 'buyer';

export type Meaning =
  | { kind: 'label'; field: LabelField }
  | { kind: 'phone'; phone: string; extension: string }
  /** A landline, or a mobile that is masked or mistyped. */
  | { kind: 'unusablePhone' }
  | { kind: 'extension'; extension: string }
  /** A list's number, or a rule between entries. */
  | { kind: 'bullet' }
  /** Who wrote a chat message. Without a time beside it, it may be the recipient. */
  | { kind: 'speaker'; speaker: Span; isTimed: boolean }
  /** Comes back to someone named above: 张三的 in 张三的电话改成…. */
  | { kind: 'reference'; name: string }
  | { kind: 'aside' }
  | { kind: 'goods' }
  | { kind: 'remark' }
  | { kind: 'place'; chain: Chain }
  | {
      kind: 'word';
      /** From 0 to 3. */
      asName: number;
      /** From 0 to 2. */
      asDetail: number;
      hasDigit: boolean;
      /** A bare region name that opens the word, for when no surer place is written. */
      opening: Chain | null;
    };

export type Token = Span & Meaning & { gap: number };

export type TokenOf<Kind extends Token['kind']> = Extract<Token, { kind: Kind }>;

export const tokenAt = (start: number, end: number, meaning: Meaning): Token => ({
  start,
  end,
  gap: GAPS.none,
  ...meaning,
});

export const ofKind = <Kind extends Token['kind']>(
  tokens: readonly Token[],
  kind: Kind,
): TokenOf<Kind>[] => tokens.filter((token): token is TokenOf<Kind> => token.kind === kind);

export const isLabel = (token: Token | undefined, field: LabelField): boolean =>
  token?.kind === 'label' && token.field === field;

export const isPhoneLike = (token: Token | undefined): boolean =>
  token?.kind === 'phone' || token?.kind === 'unusablePhone';

export const isField = (token: Token | undefined): boolean =>
  isPhoneLike(token) || token?.kind === 'place';

export const has = (tokens: readonly Token[], kind: Token['kind']): boolean =>
  tokens.some((token) => token.kind === kind);

/** The lines, or with `GAPS.stop` the sentences. */
export function linesOf(tokens: readonly Token[], gap: number = GAPS.line): Token[][] {
  const lines: Token[][] = [];
  for (const token of tokens) {
    if (token.gap >= gap || lines.length === 0) lines.push([token]);
    else lines.at(-1)?.push(token);
  }
  return lines;
}

/** The tokens' own text, with a space wherever they do not touch. */
export const wordsOf = (tokens: readonly Span[], text: string): string =>
  tokens
    .map(
      ({ start, end }, at) =>
        (start > (tokens[at - 1]?.end ?? start) ? ' ' : '') + text.slice(start, end),
    )
    .join('');
