import type { ParcelWords } from '@huoyuan/domain/customer-parcel';
import type { SkCanvas } from '@shopify/react-native-skia';
import { encode } from 'uqr';
import type { SkiaKit } from '../../ports/skia';
import { type Color, colors } from '../../ui/theme';
import { renderImage } from '../sharing/render-image';

// In pixels, three to a point.
const WIDTH = 1080;
const MARGIN = 72;
const BAND = 18;
const LABEL_WIDTH = 186;
const QR_MODULE = 7;

interface TextLook {
  size: number;
  color?: Color;
  bold?: boolean;
  indent?: number;
}

/** Lays things out from the top down. They are painted later, once the card's height is known. */
class Layout {
  top = 0;
  readonly strokes: ((canvas: SkCanvas) => void)[] = [];
  private readonly kit: SkiaKit;

  constructor(kit: SkiaKit) {
    this.kit = kit;
  }

  /** Wraps within the margins, and moves down past the text. */
  write(text: string, { size, color = 'text', bold = false, indent = 0 }: TextLook): void {
    const { Skia, FontWeight, fontFamilies } = this.kit;
    const paragraph = this.kit
      .paragraphBuilder({})
      .pushStyle({
        color: Skia.Color(colors[color]),
        fontFamilies,
        fontSize: size,
        fontStyle: { weight: bold ? FontWeight.Bold : FontWeight.Normal },
        heightMultiplier: 1.4,
      })
      .addText(text)
      .build();
    paragraph.layout(WIDTH - 2 * MARGIN - indent);

    const { top } = this;
    this.top += Math.ceil(paragraph.getHeight());
    this.strokes.push((canvas) => {
      paragraph.paint(canvas, MARGIN + indent, top);
      paragraph.dispose();
    });
  }

  /** Boxes are placed from the present line, and do not move it. */
  fill(color: Color, boxes: [left: number, down: number, width: number, height: number][]): void {
    const { top } = this;
    const { Skia } = this.kit;
    this.strokes.push((canvas) => {
      const paint = Skia.Paint();
      paint.setColor(Skia.Color(colors[color]));
      for (const [left, down, width, height] of boxes) {
        canvas.drawRect({ x: left, y: top + down, width, height }, paint);
      }
      paint.dispose();
    });
  }

  rule(): void {
    this.fill('line', [[MARGIN, 40, WIDTH - 2 * MARGIN, 3]]);
    this.top += 80;
  }
}

/** The picture goes out of date, so it carries the way to the page that does not. */
function addQrCode(layout: Layout, link: string, hint: string): void {
  const { data, size } = encode(link, { ecc: 'M', border: 0 });
  const dark = data.flatMap((row, y) => row.flatMap((isDark, x) => (isDark ? { x, y } : [])));
  layout.fill(
    'text',
    dark.map(({ x, y }) => [MARGIN + x * QR_MODULE, y * QR_MODULE, QR_MODULE, QR_MODULE]),
  );

  const side = size * QR_MODULE;
  const bottom = layout.top + side;
  layout.top += Math.round(side / 2) - 28;
  layout.write(hint, { size: 39, color: 'muted', indent: side + 48 });
  layout.top = bottom;
}

/** The image card, as a PNG that is as tall as its words need. */
export function drawCard(
  kit: SkiaKit,
  words: ParcelWords,
  link: string,
): { png: Uint8Array; aspectRatio: number } {
  const [latest] = words.steps;
  const accent = latest.isProblem ? 'amber' : 'green';
  const layout = new Layout(kit);

  layout.fill(accent, [[0, 0, WIDTH, BAND]]);
  layout.top += MARGIN;
  layout.write(words.title, { size: 42, color: 'muted' });
  layout.write(latest.phrase, { size: 66, color: accent, bold: true });
  layout.write(latest.time, { size: 39, color: 'muted' });
  layout.rule();

  layout.write(words.carrier, { size: 45 });
  layout.write(words.trackingNo, { size: 66, bold: true });
  layout.top += 12;
  for (const { label, lines } of words.facts) {
    const rowTop = layout.top + 18;
    layout.top = rowTop;
    layout.write(label, { size: 42, color: 'muted' });
    layout.top = rowTop;
    layout.write(lines.join('\n'), { size: 42, indent: LABEL_WIDTH });
  }
  layout.rule();
  addQrCode(layout, link, words.scan);

  const height = layout.top + MARGIN;
  const png = renderImage(kit, { width: WIDTH, height, encoding: 'PNG' }, (canvas) => {
    canvas.clear(kit.Skia.Color(colors.card));
    for (const stroke of layout.strokes) stroke(canvas);
  });
  return { png, aspectRatio: WIDTH / height };
}
