import { createRequire } from 'node:module';
import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { EncodedFile } from '@huoyuan/contract/fields';
import PDFDocument from 'pdfkit';
import type { Waybill } from '../waybill';
import { drawLabel, LABEL_MM } from './draw-label';
import { createLabelCanvas, POINTS_PER_MM } from './label-canvas';

/** Medium, because thermal printers lose the hairlines of Regular. */
const FONT = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf',
);

const PAGE_SIZE = [LABEL_MM.width * POINTS_PER_MM, LABEL_MM.height * POINTS_PER_MM];

/** One PDF with a page for each waybill. Its libraries are heavy, so import this file lazily. */
export async function writeLabels(name: string, waybills: Waybill[]): Promise<EncodedFile> {
  const document = new PDFDocument({ autoFirstPage: false, font: FONT });
  const bytes = buffer(document);
  const canvas = createLabelCanvas(document);

  for (const waybill of waybills) {
    document.addPage({ size: PAGE_SIZE, margin: 0 }).scale(POINTS_PER_MM);
    drawLabel(canvas, waybill);
    // Thousands of labels take seconds, and other requests must not wait for them.
    await setImmediate();
  }
  document.end();

  return {
    name: `${name}.pdf`,
    mediaType: 'application/pdf',
    base64: (await bytes).toString('base64'),
  };
}
