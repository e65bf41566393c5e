/** An expected "no", returned and not thrown, so that the compiler checks it against the contract. */
export class Refusal<Code extends string = string, Details = unknown> {
  /** Keeps a plain object of the same shape from passing for one. */
  declare private readonly nominal: never;

  constructor(
    readonly code: Code,
    readonly details: Details,
  ) {}
}

export function refuse<Code extends string>(code: Code): Refusal<Code, undefined>;
export function refuse<Code extends string, Details>(
  code: Code,
  details: Details,
): Refusal<Code, Details>;
export function refuse(code: string, details?: unknown): Refusal {
  return new Refusal(code, details);
}

export function isRefusal(outcome: unknown): outcome is Refusal {
  return outcome instanceof Refusal;
}
