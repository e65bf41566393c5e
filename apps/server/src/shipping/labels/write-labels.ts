import { setImmediate } from 'node:timers/promises';
import { type Chunks, type SpooledFile, spoolFile, writtenSoFar } from '../../files/spool-file';
import type { Waybill } from '../waybill';
import { drawLabel, LABEL_MM } from './draw-label';

const POINTS_PER_MM = 72 / 25.4;
const PAGE_SIZE = [LABEL_MM.width * POINTS_PER_MM, LABEL_MM.height * POINTS_PER_MM];

const PAGES_PER_WRITE = 25;

async function* drawPages(waybills: Waybill[]): Chunks {
  const { default: PDFDocument } = await import('pdfkit');
  const { createLabelCanvas } = await import('./label-canvas');
  const { openLabelFont } = await import('./label-font');
  // Remembering the layout of every address would cost 100 MB over 5,000 labels.
  const document = new PDFDocument({ autoFirstPage: false, fontLayoutCache: false });
  document.font(await openLabelFont());
  const canvas = createLabelCanvas(document);

  for (const [index, waybill] of waybills.entries()) {
    document.addPage({ size: PAGE_SIZE, margin: 0 }).scale(POINTS_PER_MM);
    drawLabel(canvas, waybill);
    // Thousands of labels take seconds, and other requests must not wait for them.
    await setImmediate();
    if (index % PAGES_PER_WRITE === 0) yield writtenSoFar(document);
  }
  document.end();
  yield* document;
}

/** One PDF with a page for each waybill. */
export function writeLabels(name: string, waybills: Waybill[]): Promise<SpooledFile> {
  return spoolFile(`${name}.pdf`, 'application/pdf', drawPages(waybills));
}
