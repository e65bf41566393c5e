import type { Locator, Page, Route } from '@playwright/test';

/** Chromium draws a tab that is behind another once a second, and a click waits for two frames. */
async function clickInFront(target: Locator) {
  await target.page().bringToFront();
  await target.click();
}

/** Taps the button of exactly this name, or whose name matches the pattern. */
export function tap(within: Page | Locator, name: string | RegExp) {
  return clickInFront(within.getByRole('button', { name, exact: true }));
}

export function field(within: Page | Locator, label: string) {
  return within.getByRole('textbox', { name: label, exact: true });
}

/** Opens a bottom or top tab, whatever its badge says. */
export function openTab(page: Page, label: string) {
  return clickInFront(page.getByRole('tab', { name: new RegExp(`^${label}(, \\d+)?$`) }));
}

/** The dev panel's Offline switch. Unlike the browser's own, it lets the app restart meanwhile. */
export function setAirplaneMode(page: Page, on: boolean) {
  return setSwitch(page, 'offline', on);
}

export function setSwitch(page: Page, name: 'offline' | 'photosFull', on: boolean) {
  return page.evaluate(`
    sessionStorage.setItem('switch:${name}', '${on}');
    dispatchEvent(new Event('storage'));
  `);
}

/** For `page.route`: the server does what was asked, and the phone never hears so. */
export async function loseReply(route: Route) {
  await route.fetch();
  await route.abort('connectionreset');
}
