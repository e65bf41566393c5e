import type { SkCanvas } from '@shopify/react-native-skia';
import { encode } from 'uqr';
import type { SkiaKit } from '../../ports/skia';
import { type Color, colors } from '../../ui/theme';
import { renderImage } from './render-image';

// In pixels, three to a point.
export const WIDTH = 1080;
export const MARGIN = 72;

export interface CardImage {
  png: Uint8Array;
  aspectRatio: number;
}

interface TextLook {
  size: number;
  color?: Color;
  bold?: boolean;
  center?: boolean;
  indent?: number;
}

/** Lays things out from the top down. They are painted later, once the card's height is known. */
export class Layout {
  top = 0;
  private readonly strokes: ((canvas: SkCanvas) => void)[] = [];
  private readonly kit: SkiaKit;

  constructor(kit: SkiaKit) {
    this.kit = kit;
  }

  /** Wraps within the margins, and moves down past the text. */
  write(text: string, { size, color = 'text', bold = false, center, indent = 0 }: TextLook): void {
    const { Skia, FontWeight, TextAlign, fontFamilies } = this.kit;
    const paragraph = this.kit
      .paragraphBuilder({ textAlign: center ? TextAlign.Center : TextAlign.Left })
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

  /** A QR code in the middle of a square on the present line, in whole pixels so that it is sharp. */
  code(link: string, left: number, side: number): void {
    const { data, size } = encode(link, { ecc: 'M', border: 0 });
    const unit = Math.floor(side / size);
    const inset = Math.floor((side - unit * size) / 2);
    const dark = data.flatMap((row, y) => row.flatMap((isDark, x) => (isDark ? { x, y } : [])));
    this.fill(
      'text',
      dark.map(({ x, y }) => [left + inset + x * unit, inset + y * unit, unit, unit]),
    );
  }

  rule(): void {
    this.fill('line', [[MARGIN, 40, WIDTH - 2 * MARGIN, 3]]);
    this.top += 80;
  }

  /** Ends the card here, and paints it. */
  render(): CardImage {
    const height = this.top + MARGIN;
    const png = renderImage(this.kit, { width: WIDTH, height, encoding: 'PNG' }, (canvas) => {
      canvas.clear(this.kit.Skia.Color(colors.card));
      for (const stroke of this.strokes) stroke(canvas);
    });
    return { png, aspectRatio: WIDTH / height };
  }
}
