import type { ParcelWords } from '@huoyuan/domain/customer-parcel';
import type { SkiaKit } from '../../ports/skia';
import { type CardImage, Layout, MARGIN, WIDTH } from '../sharing/card-layout';

const BAND = 18;
const LABEL_WIDTH = 186;
const CODE_SIDE = 264;

/** The image card, as a PNG that is as tall as its words need. */
export function drawCard(kit: SkiaKit, words: ParcelWords, link: string): CardImage {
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
  return layout.render();
}

/** The picture goes out of date, so it carries the way to the page that does not. */
function addQrCode(layout: Layout, link: string, hint: string): void {
  layout.code(link, MARGIN, CODE_SIDE);
  const bottom = layout.top + CODE_SIDE;
  layout.top += Math.round(CODE_SIDE / 2) - 28;
  layout.write(hint, { size: 39, color: 'muted', indent: CODE_SIDE + 48 });
  layout.top = bottom;
}
