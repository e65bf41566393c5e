import bwip from 'bwip-js/node';

/** In millimetres, from the label's top left corner. */
export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface TextStyle {
  /** The largest size, in millimetres. Text that would overflow its box is set smaller. */
  size: number;
  align?: keyof typeof ALIGNMENT;
}

export interface LabelCanvas {
  text: (text: string, box: Box, style: TextStyle) => void;
  barcode: (text: string, box: Box) => void;
  fill: (box: Box) => void;
}

const ALIGNMENT = { left: 0, center: 0.5, right: 1 };
const LINE_HEIGHT = 1.3;
const SHRINK_STEP = 0.92;

/** One dot of a 203 dpi thermal head. Bars of whole dots print evenly, and so scan better. */
const DOT_MM = 0.125;
const MAX_DOTS_PER_MODULE = 4;

/** A line may break anywhere but inside a short run of Latin letters or digits. */
const UNBREAKABLE = /[\w-]{1,16}|./gu;

/** Chat names carry emoji, which the font would print as boxes. */
const GAP = /(\s|\p{Extended_Pictographic}|\p{Emoji_Modifier}|\p{Default_Ignorable_Code_Point})+/gu;

interface Line {
  text: string;
  ems: number;
}

/** Draws in millimetres on the document's current page. */
export function createLabelCanvas(document: PDFKit.PDFDocument): LabelCanvas {
  const characterEms = new Map<string, number>();

  function measure(word: string): number {
    let sum = 0;
    for (const character of word) {
      const ems = characterEms.get(character) ?? document.fontSize(1).widthOfString(character);
      characterEms.set(character, ems);
      sum += ems;
    }
    return sum;
  }

  // pdfkit's own wrapping cannot shrink text to fit.
  function wrap(text: string, maxEms: number): Line[] {
    const lines: Line[] = [];
    for (const word of text.replace(GAP, ' ').match(UNBREAKABLE) ?? []) {
      const ems = measure(word);
      const line = lines.at(-1);
      if (line && line.ems + ems <= maxEms) {
        line.text += word;
        line.ems += ems;
      } else if (word !== ' ') {
        lines.push({ text: word, ems });
      }
    }
    return lines;
  }

  function text(content: string, box: Box, { size, align = 'left' }: TextStyle): void {
    const lines = wrap(content, box.width / size);
    if (lines.length * size * LINE_HEIGHT > box.height) {
      return text(content, box, { size: size * SHRINK_STEP, align });
    }
    document.fontSize(size);
    lines.forEach((line, index) => {
      const x = box.x + (box.width - line.ems * size) * ALIGNMENT[align];
      document.text(line.text, x, box.y + index * size * LINE_HEIGHT, { lineBreak: false });
    });
  }

  function barcode(content: string, box: Box): void {
    const [symbol] = bwip.raw('code128', content);
    const widths = symbol && 'sbs' in symbol ? symbol.sbs : [];
    const modules = widths.reduce((sum, width) => sum + width, 0);
    const dots = Math.min(MAX_DOTS_PER_MODULE, Math.floor(box.width / modules / DOT_MM));

    let dot = Math.round((box.x + box.width / 2) / DOT_MM - (modules * dots) / 2);
    widths.forEach((width, index) => {
      const isBar = index % 2 === 0;
      // Filled as one path, the bars each gain a dot in Poppler, and a long code no longer scans.
      if (isBar) fill({ ...box, x: dot * DOT_MM, width: width * dots * DOT_MM });
      dot += width * dots;
    });
  }

  function fill({ x, y, width, height }: Box): void {
    document.rect(x, y, width, height).fill();
  }

  return { text, barcode, fill };
}
