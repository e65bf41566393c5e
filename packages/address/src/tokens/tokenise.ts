import { findGoodsPhrases } from '../goods/phrases';
import type { ProductIndex } from '../goods/product-index';
import { SURE } from '../places/chains';
import { findPlaces } from '../places/find-places';
import type { Spellings } from '../text/normalise';
import { REMARK } from '../words/remarks';
import { applyLabelScopes } from './label-scopes';
import { claimLabels } from './labels';
import { claimHeaders, claimLineOpenings } from './layout';
import { claimNumbers } from './numbers';
import { findReferences } from './references';
import { Scanner } from './scanner';
import { GAPS, isLabel, type Token, tokenAt } from './token';
import { claimWords } from './words';

/** A place runs on through the labels of a form: 省:浙江 市:杭州 详细地址:西湖区…. */
function withoutAddressLabels({ rest, tokens }: Scanner): string {
  const labels = tokens.filter((token) => isLabel(token, 'address'));
  let text = '';
  for (const { start, end } of labels.sort((a, b) => a.start - b.start)) {
    text += rest.slice(text.length, start) + ' '.repeat(end - start);
  }
  return text + rest.slice(text.length);
}

function gapOf(between: string): number {
  if (between === '') return GAPS.none;
  const firstBreak = between.indexOf('\n');
  if (firstBreak >= 0) return between.includes('\n', firstBreak + 1) ? GAPS.blankLine : GAPS.line;
  if (/[;。!?\t]/.test(between)) return GAPS.stop;
  if (/[,|:]/.test(between)) return GAPS.comma;
  return between.includes(' ') ? GAPS.space : GAPS.none;
}

/** In order, without the labels that a place ran through, and each knowing the gap before it. */
function arrange(tokens: Token[], text: string): Token[] {
  const arranged: Token[] = [];
  let end = 0;
  for (const token of tokens.sort((a, b) => a.start - b.start)) {
    if (token.start < end) continue;
    token.gap = gapOf(text.slice(end, token.start));
    arranged.push(token);
    end = token.end;
  }
  return arranged;
}

function scan(
  { folded: text, source }: Spellings,
  references: readonly Token[],
  products: ProductIndex | null,
): Token[] {
  const scanner = new Scanner(text);
  claimHeaders(scanner, source);
  scanner.add(references);
  claimNumbers(scanner);
  claimLabels(scanner);
  claimLineOpenings(scanner);

  const chains = findPlaces(withoutAddressLabels(scanner));
  const places = chains.filter(({ weight }) => weight >= SURE);
  scanner.add(places.map((chain) => tokenAt(chain.start, chain.end, { kind: 'place', chain })));

  const goods = findGoodsPhrases(scanner.rest, products);
  scanner.add(goods.map(({ start, end }) => tokenAt(start, end, { kind: 'goods' })));
  scanner.claim(REMARK, { kind: 'remark' });
  claimWords(
    scanner,
    chains.filter(({ weight }) => weight < SURE),
  );
  return applyLabelScopes(arrange(scanner.tokens, text), text);
}

/** Cuts a text into tokens that cover all of its letters and digits. */
export function tokenise(text: Spellings, products: ProductIndex | null): Token[] {
  const tokens = scan(text, [], products);
  // Only a first reading tells who is named, and a reference changes how its line is cut.
  const references = /[\n改换]/.test(text.folded) ? findReferences(tokens, text.folded) : [];
  return references.length > 0 ? scan(text, references, products) : tokens;
}
