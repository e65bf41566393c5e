import { describe, expect, test } from 'vitest';
import { checkOut, fillCart } from '../../../dev/server/shopping';
import { addRecipient, addRecipients, someAddress, URUMQI } from '../../actors/addresses';
import { newSale } from '../../actors/checkout';
import { REMOTE_FEE } from '../../actors/listing';
import { worldForFile } from '../../support/world-for-file';

const world = worldForFile();

async function namesInBook(reseller, search = '') {
  const names = [];
  let cursor;
  do {
    const page = await reseller.call('listAddresses', { search, cursor });
    names.push(...page.items.map(({ name }) => name));
    cursor = page.nextCursor;
  } while (cursor);
  return names;
}

describe('saving', () => {
  test('tidies what was typed and completes the regions', async () => {
    const reseller = await world.newReseller();
    const typed = { name: ' Li \n Ming ', phone: '+86 138-0000-1234', phoneExtension: '８８１２' };
    expect(
      await addRecipient(reseller, { ...typed, province: '北京市', city: '', district: '朝阳区' }),
    ).toMatchObject({
      name: 'Li Ming',
      phone: '13800001234',
      phoneExtension: '8812',
      provinceCode: '110000',
      city: '北京市',
      isRemote: false,
    });
    expect(await addRecipient(reseller, URUMQI)).toMatchObject({ isRemote: true });
    expect(
      await addRecipient(reseller, { province: '广东省', city: '东莞市', district: '' }),
    ).toMatchObject({ city: '东莞市', district: '' });
  });

  test.each([
    ['name', { name: '李' }],
    ['name', { name: '李'.repeat(21) }],
    ['phone', { phone: '1380000123' }],
    ['phone', { phone: '23800001234' }],
    ['district', { district: '朝阳区' }],
    ['district', { district: '' }],
    ['detail', { detail: ' ' }],
  ])('refuses a bad %s, and saves none of the batch: %o', async (field, bad) => {
    const reseller = await world.newReseller();
    const addresses = [someAddress(), someAddress(bad)];
    expect(await reseller.attempt('saveAddresses', { addresses })).toMatchObject({
      problem: { code: 'invalidInput', details: { issues: [{ path: `addresses.1.${field}` }] } },
    });
    expect(await namesInBook(reseller)).toEqual([]);
  });

  test('merges identical addresses, within a batch and between racing saves', async () => {
    const reseller = await world.newReseller();
    const address = someAddress();
    const addresses = [address, { ...address, detail: '文三路 1 号' }];
    const replies = await Promise.all(
      Array.from({ length: 5 }, () => reseller.call('saveAddresses', { addresses })),
    );
    const ids = replies.flatMap((reply) => reply.addresses.map(({ id }) => id));
    expect(ids).toEqual(Array(10).fill(ids[0]));
    expect(await namesInBook(reseller)).toEqual(['李明']);
  });

  test('lists a recipient only by her choice, and using one again unmarks nothing', async () => {
    const reseller = await world.newReseller();
    const address = someAddress();
    const used = await addRecipient(reseller, { ...address, inBook: false });
    expect(await namesInBook(reseller)).toEqual([]);

    await addRecipient(reseller, { ...address, isOwn: true });
    await addRecipient(reseller, { ...address, inBook: false });
    expect((await reseller.call('listAddresses', {})).items).toEqual([
      { ...used, inBook: true, isOwn: true },
    ]);
  });

  test('takes 5,000 at once, and finds one among them', async () => {
    const reseller = await world.newReseller();
    expect((await addRecipients(reseller, 5000)).at(-1).name).toBe('顾客5000');
    expect(await namesInBook(reseller, '顾客1234')).toEqual(['顾客1234']);
  });
});

test("a fee follows the product's excluded regions, and not an address's remote hint", async () => {
  const { reseller, line } = await newSale(world, { freeShipExcludedRegions: ['330000'] });
  const { id: addressId } = await addRecipient(reseller, URUMQI);

  const input = await fillCart(reseller, [line, { ...line, addressId }]);

  expect((await reseller.call('quoteCheckout', input)).orders).toMatchObject([
    { address: { isRemote: false }, shippingFee: REMOTE_FEE },
    { address: { isRemote: true }, shippingFee: 0 },
  ]);
});

describe('the Address Book', () => {
  test('pages through her own address, then the latest saved', async () => {
    const reseller = await world.newReseller();
    await addRecipient(reseller, { name: '我自己', isOwn: true });
    const customers = (await addRecipients(reseller, 45)).map(({ name }) => name);
    expect(await namesInBook(reseller)).toEqual(['我自己', ...customers.reverse()]);
  });

  test('searches names, phones and places for every word, as plain text', async () => {
    const reseller = await world.newReseller();
    await addRecipient(reseller, { name: 'Li Ming', phone: '13800001234' });
    await addRecipient(reseller, { name: '古丽', phone: '13700008810', ...URUMQI });
    expect(await namesInBook(reseller, 'LIMING')).toEqual(['Li Ming']);
    expect(await namesInBook(reseller, '138 0000 1234')).toEqual(['Li Ming']);
    expect(await namesInBook(reseller, '新疆 8810')).toEqual(['古丽']);
    expect(await namesInBook(reseller, '杭州 8810')).toEqual([]);
    expect(await namesInBook(reseller, '%')).toEqual([]);
  });

  test('puts a removed recipient back in its place', async () => {
    const reseller = await world.newReseller();
    const [, { id: addressId }] = await addRecipients(reseller, 3);
    await reseller.call('setAddressInBook', { addressId, inBook: false });
    expect(await namesInBook(reseller)).toEqual(['顾客3', '顾客1']);
    await reseller.call('setAddressInBook', { addressId, inBook: true });
    expect(await namesInBook(reseller)).toEqual(['顾客3', '顾客2', '顾客1']);
  });

  test('corrects a recipient in place', async () => {
    const reseller = await world.newReseller();
    const saved = await addRecipient(reseller, { isOwn: true });
    const address = { ...saved, ...URUMQI };
    await reseller.call('updateAddress', { addressId: saved.id, address, isOwn: false });
    expect(await reseller.call('getAddress', { addressId: saved.id })).toEqual({
      ...address,
      provinceCode: '650000',
      isRemote: true,
      isOwn: false,
    });
  });

  test('merges a corrected recipient into its twin, with their cart lines', async () => {
    const { reseller, recipient, line } = await newSale(world);
    const typo = await addRecipient(reseller, { name: '李名' });
    await reseller.call('addCartLines', { lines: [line, { ...line, addressId: typo.id }] });

    const input = { addressId: typo.id, address: recipient, isOwn: false };
    expect(await reseller.call('updateAddress', input)).toEqual(recipient);
    expect(await namesInBook(reseller)).toEqual(['李明']);
    expect((await reseller.call('getCart', {})).lines).toMatchObject([
      { addressId: recipient.id, qty: 2 * line.qty },
    ]);
  });

  test('a merged recipient does not come back with a cancelled checkout', async () => {
    const { reseller, recipient, line } = await newSale(world);
    const { id: addressId } = await addRecipient(reseller, { name: '李名' });
    const { checkoutId } = await checkOut(reseller, [{ ...line, addressId }]);
    await reseller.call('cancelCheckout', { checkoutId });

    await reseller.call('updateAddress', { addressId, address: recipient, isOwn: false });
    await reseller.call('putBackInCart', { checkoutId });

    expect((await reseller.call('getCart', {})).addresses).toEqual([recipient]);
  });
});
