import type { RawBuilder } from 'kysely';

/** Something that is true of the books after every transaction. */
export interface Check {
  rule: string;
  /** Selects the rows that break the rule, with the figures that disagree. */
  offenders: RawBuilder<unknown>;
}
