import type { sheetRefusals } from '@huoyuan/contract/sheets';
import type { RefusalOf } from '../kernel/handler';

export type SheetRefusal = Extract<
  RefusalOf<'previewShipments'>,
  { code: keyof typeof sheetRefusals }
>;

/** Carries a refusal from any depth of the reader up to `readSheet`, which returns it. */
export class SheetError extends Error {
  constructor(readonly refusal: SheetRefusal) {
    super(refusal.code);
  }
}
