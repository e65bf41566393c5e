import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { sumBy } from '@huoyuan/domain/collections';
import { create, type Font, type Glyph } from 'fontkit';

/** Medium, because thermal printers lose the hairlines of Regular. */
const FILE = createRequire(import.meta.url).resolve(
  '@expo-google-fonts/noto-sans-sc/500Medium/NotoSansSC_500Medium.ttf',
);

/** The file has 10 MB, which a merchant who prints label by label would otherwise load each time. */
let fontBytes: Buffer | undefined;

/** What pdfkit reads of a layout. It scales the positions in place before it asks for the width. */
class GlyphRow {
  readonly glyphs: Glyph[];
  readonly positions: { xAdvance: number }[];

  constructor(glyphs: Glyph[]) {
    this.glyphs = glyphs;
    this.positions = glyphs.map(({ advanceWidth }) => ({ xAdvance: advanceWidth }));
  }

  get advanceWidth(): number {
    return sumBy(this.positions, ({ xAdvance }) => xAdvance);
  }
}

/**
 * The labels' font, which sets one glyph after another. Chinese and digits need no ligatures or
 * kerning, and looking for them would take most of a label's time.
 */
export async function openLabelFont(): Promise<PDFKit.Mixins.PDFFontSource> {
  fontBytes ??= await readFile(FILE);
  const font = create(fontBytes) as Font;
  const known = new Map<string, Glyph>();

  function glyphOf(character: string): Glyph {
    const glyph = known.get(character) ?? font.glyphForCodePoint(character.codePointAt(0) ?? 0);
    known.set(character, glyph);
    return glyph;
  }

  function layout(text: string): GlyphRow {
    return new GlyphRow([...text].map(glyphOf));
  }

  // pdfkit takes an opened font as well as a file, though its types leave that out.
  return Object.assign(font, { layout }) as unknown as PDFKit.Mixins.PDFFontSource;
}
