import type { SheetProblem } from '@huoyuan/contract/sheets';

/** Carries a refusal from any depth of the reader up to `readSheet`, which returns it. */
export class SheetError extends Error {
  constructor(readonly problem: SheetProblem) {
    super(problem.code);
  }
}
