import type { Role } from '@huoyuan/contract/endpoints/accounts';
import type { Language, Phrase } from '@huoyuan/domain/language';
import type { Locator, Page } from '@playwright/test';
import { field, openTab } from '../../../test/browser/support/steps';
import type { Market } from '../fill-market';

export type Step = (page: Page, language: Language) => Promise<void>;

/** Words of the app, or a name in the market. */
type Label = string | Phrase;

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

const say = (label: Label, language: Language): string =>
  typeof label === 'string' ? label : label[language];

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

function pressing(role: Control, exact: boolean): (name: Label) => Step {
  return (name) => async (page, language) => {
    const target = await inReach(page, role, { name: say(name, language), exact });
    await target.click();
  };
}

export const button = pressing('button', true);
/** The first button whose name holds these words among others. */
export const row = pressing('button', false);
export const radio = pressing('radio', false);
export const checkbox = pressing('checkbox', false);

export function tab(label: Label): Step {
  return (page, language) => openTab(page, say(label, language));
}

export function type(label: Label, text: string): Step {
  return (page, language) => field(page, say(label, language)).fill(text);
}

/** Taps a row that asks for a file, and gives it a CSV of these lines. */
export function chooseCsv(label: Label, lines: string[]): Step {
  return async (page, language) => {
    const [chooser] = await Promise.all([
      page.waitForEvent('filechooser'),
      row(label)(page, language),
    ]);
    await chooser.setFiles({
      name: 'a.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(lines.join('\n')),
    });
  };
}

/** Ends a case whose last tap must be answered, since only the last step meets a failing server. */
export function shown(label: Label): Step {
  return (page, language) => page.getByText(say(label, language)).first().waitFor();
}
