import type { SkiaKit } from '../../ports/skia';
import { type CardImage, Layout, MARGIN, WIDTH } from '../sharing/card-layout';

const CODE_SIDE = 660;

/** Her name over the QR code of her storefront. */
export function drawCodeCard(
  kit: SkiaKit,
  { name, link, hint }: Record<'name' | 'link' | 'hint', string>,
): CardImage {
  const layout = new Layout(kit);
  layout.top += MARGIN;
  layout.write(name, { size: 72, color: 'red', bold: true, center: true });
  layout.top += MARGIN;
  layout.code(link, (WIDTH - CODE_SIDE) / 2, CODE_SIDE);
  layout.top += CODE_SIDE + MARGIN;
  layout.write(hint, { size: 36, color: 'muted', center: true });
  return layout.render();
}
