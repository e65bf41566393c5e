import type { CommonProblem } from '@huoyuan/contract/calls';
import { SECOND } from '@huoyuan/domain/time';
import { formatDuration } from '../i18n/format';
import { useLanguage } from '../i18n/language';
import { useStrings } from '../i18n/strings';
import { dataStrings } from './strings';
import { useOnline } from './use-online';

export interface AnyProblem {
  code: PropertyKey;
  message: string;
  details: unknown;
}

type Declared<Failure> = Exclude<Failure, { code: CommonProblem['code'] | 'notFound' }>;

/** A phrase for each declared refusal. `null` says that the screen shows it in its own way. */
export type Wording<Failure extends AnyProblem> = {
  [Refusal in Declared<Failure> as Refusal['code']]:
    string | null | ((details: Refusal['details']) => string);
} & { notFound?: string | null };

/** Demands `refusals` exactly where the endpoint declares some. */
export type Worded<Failure extends AnyProblem> = [Declared<Failure>] extends [never]
  ? { refusals?: Wording<Failure> }
  : { refusals: Wording<Failure> };

type Phrase = string | null | ((details: unknown) => string);

/** Gives a function that words a problem in the user's language. */
export function useProblemText<Failure extends AnyProblem>(
  refusals?: Wording<Failure>,
): (problem: Failure) => string | null {
  const t = useStrings(dataStrings);
  const language = useLanguage();
  const online = useOnline();

  const phrases = {
    ...t.problems,
    ...(!online && { unreachable: t.offline }),
    rateLimited: ({ retryAfterSeconds }: { retryAfterSeconds: number }) =>
      t.rateLimited(formatDuration(retryAfterSeconds * SECOND, language)),
    ...refusals,
  } as Partial<Record<PropertyKey, Phrase>>;

  return ({ code, message, details }) => {
    const phrase = phrases[code];
    // A newer server may refuse in a way that this app has no words for.
    if (phrase === undefined) return message;
    return typeof phrase === 'function' ? phrase(details) : phrase;
  };
}
