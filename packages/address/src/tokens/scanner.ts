import { CLAIMED } from '../text/patterns';
import { type Meaning, type Token, tokenAt } from './token';

/** A text from which tokens are claimed, the surest kinds first. */
export class Scanner {
  readonly tokens: Token[] = [];

  /** @param rest The folded text, in which whatever gets claimed is covered over. */
  constructor(public rest: string) {}

  /** Claims each match of a global pattern, unless `read` gives null for it. */
  claim(pattern: RegExp, read: Meaning | ((match: RegExpExecArray) => Meaning | null)): void {
    const found: Token[] = [];
    pattern.lastIndex = 0;
    for (let match = pattern.exec(this.rest); match; match = pattern.exec(this.rest)) {
      const meaning = typeof read === 'function' ? read(match) : read;
      if (meaning) found.push(tokenAt(match.index, pattern.lastIndex, meaning));
    }
    this.add(found);
  }

  /** Claims tokens that are in order and do not overlap. */
  add(tokens: readonly Token[]): void {
    if (tokens.length === 0) return;
    let covered = '';
    for (const token of tokens) {
      covered += this.rest.slice(covered.length, token.start);
      covered += CLAIMED.repeat(token.end - token.start);
      this.tokens.push(token);
    }
    this.rest = covered + this.rest.slice(covered.length);
  }
}
