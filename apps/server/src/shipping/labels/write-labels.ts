import { buffer } from 'node:stream/consumers';
import { setImmediate } from 'node:timers/promises';
import type { EncodedFile } from '@huoyuan/contract/fields';
import type { Waybill } from '../waybill';
import { drawLabel, LABEL_MM } from './draw-label';

const POINTS_PER_MM = 72 / 25.4;
const PAGE_SIZE = [LABEL_MM.width * POINTS_PER_MM, LABEL_MM.height * POINTS_PER_MM];

/** One PDF with a page for each waybill. */
export async function writeLabels(name: string, waybills: Waybill[]): Promise<EncodedFile> {
  const { default: PDFDocument } = await import('pdfkit');
  const { createLabelCanvas } = await import('./label-canvas');
  const { openLabelFont } = await import('./label-font');
  // Remembering the layout of every address would cost 100 MB over 5,000 labels.
  const document = new PDFDocument({ autoFirstPage: false, fontLayoutCache: false });
  document.font(await openLabelFont());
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
