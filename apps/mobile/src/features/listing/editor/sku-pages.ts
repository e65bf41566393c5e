import { groupBy, unique } from '@huoyuan/domain/collections';
import { type Attrs, variantOf } from '@huoyuan/domain/variants';

/** Text fields are slow to draw, and a longer table would bury the terms below it. */
export const ROWS_PER_PAGE = 20;

interface GridRow {
  /** Its place among all of the product's SKUs. */
  row: number;
  variant: string;
  /** Its value of the first option, usually the colour. */
  leading: string;
}

export interface SkuPage {
  label: string;
  rows: GridRow[];
}

/** Cuts the grid into pages, between colours wherever a colour fits on one. */
export function pagesOf(skus: { attrs: Attrs }[]): SkuPage[] {
  const grid = skus.map(({ attrs }, row) => ({
    row,
    variant: variantOf(attrs),
    leading: Object.values(attrs)[0] ?? '',
  }));
  const runs = [...groupBy(grid, ({ leading }) => leading).values()];
  const runsFit = runs.every((run) => run.length <= ROWS_PER_PAGE);

  const pages: GridRow[][] = [];
  for (const together of runsFit ? runs : grid.map((row) => [row])) {
    const last = pages.at(-1);
    if (last && last.length + together.length <= ROWS_PER_PAGE) last.push(...together);
    else pages.push(together);
  }

  return pages.map((rows) => {
    const names = rows.map((row) => (runsFit ? row.leading : row.variant));
    return { rows, label: unique([names[0], names.at(-1)]).join(' – ') };
  });
}
