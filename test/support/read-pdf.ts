import type { EncodedFile } from '@huoyuan/contract/fields';
import { extractText, getDocumentProxy } from 'unpdf';

const MM_PER_POINT = 25.4 / 72;

/** Each page's text as a viewer would find it, and the first page's size in millimetres. */
export async function readPdf({ base64 }: EncodedFile) {
  const pdf = await getDocumentProxy(new Uint8Array(Buffer.from(base64, 'base64')));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: MM_PER_POINT });
  return { pages: (await extractText(pdf)).text, size: [width, height].map(Math.round) };
}
