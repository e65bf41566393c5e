// `npm run screens` runs this inside the page. The browser host itself does not load it.

/** Rounding, and the overhang of a glyph. */
const SLACK = 1.5;

const AMOUNT = /(?<=¥|^)\d{1,10}(\.\d\d)?\b/g;
const WORD = /(?<!\S)[A-Z]?[a-z]{2,14}\b/g;

/** Text of this many lines reads as a ribbon, if each holds fewer than this many characters. */
const RIBBON = { lines: 4, characters: 6 };

/** Describes whatever does not fit sideways: what sticks out, breaks or is squeezed. */
export function findSpills(): string[] {
  const topmost = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const elements = [...topmost.querySelectorAll('*')].filter(isShown);
  const spills = elements.flatMap((element) => {
    const fault = faultOf(element);
    return fault ? [{ element, fault }] : [];
  });
  return spills
    .filter((spill) => !spills.some((it) => it !== spill && it.element.contains(spill.element)))
    .map(({ element, fault }) => `${fault}: ${nameOf(element)}`);
}

function isShown(element: Element): element is HTMLElement {
  return (
    element instanceof HTMLElement &&
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true }) &&
    !element.closest('[inert], [aria-hidden=true]') &&
    // The pages of top tabs lie side by side on purpose.
    !element.querySelector('[role=tabpanel]') &&
    nameOf(element) !== ''
  );
}

function nameOf(element: HTMLElement): string {
  return (element.textContent.trim() || element.ariaLabel || '').slice(0, 40);
}

function faultOf(element: HTMLElement): string | undefined {
  const box = element.getBoundingClientRect();
  const screen = document.documentElement.getBoundingClientRect();
  if (sticksOut(box, screen) && !isInCarousel(element)) return 'out of the screen';
  if (outgrowsParent(element)) return 'out of its box';
  const amounts = rangesOf(AMOUNT, element);
  if (amounts.some((it) => sticksOut(it.getBoundingClientRect(), box))) return 'amount cut short';
  if (amounts.some(isBroken)) return 'amount broken';
  if (rangesOf(WORD, element).some(isBroken)) return 'word broken';
  return isRibbon(element) ? 'squeezed' : undefined;
}

function sticksOut(inner: DOMRect, outer: DOMRect, slack = SLACK): boolean {
  return inner.width > 0 && (inner.left < outer.left - slack || inner.right > outer.right + slack);
}

function scrollsSideways(element: HTMLElement): boolean {
  return ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
}

function isInCarousel({ parentElement: parent }: HTMLElement): boolean {
  return parent !== null && (scrollsSideways(parent) || isInCarousel(parent));
}

function outgrowsParent(element: HTMLElement): boolean {
  const parent = element.parentElement;
  const { position, marginLeft, marginRight } = getComputedStyle(element);
  if (!parent || scrollsSideways(parent) || ['absolute', 'fixed'].includes(position)) return false;
  const pulledOut = -Math.min(0, parseFloat(marginLeft), parseFloat(marginRight));
  const room = parent.getBoundingClientRect();
  return sticksOut(element.getBoundingClientRect(), room, SLACK + pulledOut);
}

/** Where a pattern matches in the element's own text. */
function rangesOf(pattern: RegExp, element: HTMLElement): Range[] {
  const texts = [...element.childNodes].filter((node) => node instanceof Text);
  return texts.flatMap((text) =>
    [...text.data.matchAll(pattern)].map(({ index, 0: match }) => {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + match.length);
      return range;
    }),
  );
}

function isBroken(range: Range): boolean {
  return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
}

function isRibbon(element: HTMLElement): boolean {
  const { width, height } = element.getBoundingClientRect();
  const { fontSize, lineHeight } = getComputedStyle(element);
  // The box may clamp its text to fewer lines, or be stretched past it by a neighbour.
  const textHeight = rangesOf(/.+/g, element)[0]?.getBoundingClientRect().height ?? 0;
  return (
    width < RIBBON.characters * parseFloat(fontSize) &&
    Math.min(height, textHeight) >= RIBBON.lines * parseFloat(lineHeight)
  );
}
