import { expect, test } from 'vitest';
import { Navigator } from './navigator';

function start(answers: boolean[] = []) {
  const navigator = new Navigator(['Home', 'Cart'], async () => answers.shift()!);
  const shown = () => [navigator.activeTab, ...navigator.stack.map(({ name }) => name)];
  return { navigator, shown };
}

test('back closes the stack, then returns to the first tab, then leaves the app', () => {
  const { navigator, shown } = start();
  navigator.navigate('Cart');
  navigator.navigate('Settings');

  expect([navigator.goBack(), shown()]).toEqual([true, ['Cart']]);
  expect([navigator.goBack(), shown()]).toEqual([true, ['Home']]);
  expect(navigator.goBack()).toBe(false);
});

test('a tab’s route closes the stack, and finds the tab as it was left', () => {
  const { navigator, shown } = start();
  const [home] = navigator.tabs;
  navigator.navigate('Cart');
  navigator.navigate('Settings');
  navigator.navigate('Home');

  expect(shown()).toEqual(['Home']);
  expect(navigator.tabs).toContain(home);
});

test('a double tap opens one screen', () => {
  const { navigator, shown } = start();
  for (const productId of ['a', 'a', 'b']) navigator.navigate('Product', { productId });
  expect(shown()).toEqual(['Home', 'Product', 'Product']);
});

test('unsaved text is given up only by consent, also from under another screen', async () => {
  const answers = [false, true];
  const { navigator, shown } = start(answers);
  navigator.navigate('SetPassword');
  navigator.guard(navigator.stack[0]!.key);
  navigator.goBack();
  navigator.navigate('Settings');
  await Promise.resolve();
  expect(shown()).toEqual(['Home', 'SetPassword', 'Settings']);

  navigator.navigate('Cart');
  await expect.poll(shown).toEqual(['Cart']);
  expect(answers).toEqual([]);
});
