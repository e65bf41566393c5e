import type { Role } from '@huoyuan/contract/endpoints/accounts';
import type { Locator, Page } from '@playwright/test';
import { field, openTab } from '../../../test/browser/support/steps';
import type { Market } from '../fill-market';
import type { Words } from '../words';

export type Step = (page: Page, t: Words) => Promise<void>;
type Phrase = string | ((t: Words) => string);

/** A screen, tab or sheet, and the taps that lead to it. */
export interface Case {
  /** Whose app it is, or which link a customer opens. */
  start: Role | 'firstStart' | 'signedOut' | 'noRole' | { link: keyof Market['links'] };
  steps: Step[];
  /** On what it is visited: the full market, a new user's empty one, or both. */
  markets: ('full' | 'empty')[];
  /** Its data is fetched as the app starts, and not at the last tap. */
  loadsAtStart?: boolean;
}

export function startAt(start: Case['start']): Case {
  return { start, steps: [], markets: ['full'] };
}

/** Goes on from where another case ends. */
export function from({ start, steps }: Case, ...more: Step[]): Case {
  return { start, steps: [...steps, ...more], markets: ['full'] };
}

export function alsoEmpty(visited: Case): Case {
  return { ...visited, markets: ['full', 'empty'] };
}

export function onlyEmpty(visited: Case): Case {
  return { ...visited, markets: ['empty'] };
}

const say = (phrase: Phrase, t: Words): string => (typeof phrase === 'string' ? phrase : phrase(t));

type Control = 'button' | 'radio' | 'checkbox';

/** The first that a finger can reach: in the top sheet if any, and not on a top tab's other pages. */
export async function inReach(
  page: Page,
  role: Control,
  named: { name: string; exact: boolean },
): Promise<Locator> {
  const sheet = page.locator('[aria-modal]').last();
  const within = (await sheet.count()) > 0 ? sheet : page;
  return within.getByRole(role, named).and(page.locator(':not([inert] *)')).first();
}

function pressing(role: Control, exact: boolean): (name: Phrase) => Step {
  return (name) => async (page, t) => {
    const target = await inReach(page, role, { name: say(name, t), exact });
    await target.click();
  };
}

export const button = pressing('button', true);
/** The first button whose name holds these words among others. */
export const row = pressing('button', false);
export const radio = pressing('radio', false);
export const checkbox = pressing('checkbox', false);

export function tab(label: Phrase): Step {
  return (page, t) => openTab(page, say(label, t));
}

export function type(label: Phrase, text: string): Step {
  return (page, t) => field(page, say(label, t)).fill(text);
}
