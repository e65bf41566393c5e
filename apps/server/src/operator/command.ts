import type { z } from 'zod';
import type { Work } from '../kernel/work';

/** A mistake of the operator's. Its message is for her, and nothing has been changed. */
export class OperatorError extends Error {}

export interface Command {
  /** Its arguments, such as "PRODUCT [DAY...]". */
  usage: string;
  summary: string;
  /** Runs in one transaction, and returns what to print. */
  run: (work: Work, args: string[]) => Promise<string>;
}

interface CommandSpec<Args> extends Omit<Command, 'run'> {
  args: z.ZodType<Args>;
  run: (work: Work, args: Args) => Promise<string>;
}

export function defineCommand<Args>({ args, run, ...help }: CommandSpec<Args>): Command {
  return {
    ...help,
    run(work, typed) {
      const parsed = args.safeParse(typed);
      if (parsed.success) return run(work, parsed.data);
      const wrong = typed[Number(parsed.error.issues[0]?.path[0])];
      const cause = wrong === undefined ? 'Wrong number of arguments' : `Cannot use "${wrong}"`;
      throw new OperatorError(`${cause}. Expected: ${help.usage}`);
    },
  };
}

/** One line of tab-separated cells. Users' text cannot start a line or steer the terminal. */
export function line(...cells: string[]): string {
  return cells.map((cell) => cell.replace(/[\p{Cc}\p{Bidi_Control}]/gu, ' ')).join('\t');
}

export const MAX_LINES = 200;

/** A listing, fetched with one line more than `MAX_LINES` so that it can say when it is cut. */
export function print(lines: string[], onTop = 'newest'): string {
  if (lines.length === 0) return 'None';
  const more = lines.length > MAX_LINES ? [`Only the ${onTop} ${MAX_LINES} are shown`] : [];
  return [...lines.slice(0, MAX_LINES), ...more].join('\n');
}
