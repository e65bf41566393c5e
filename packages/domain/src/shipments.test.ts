import fc from 'fast-check';
import { expect, test } from 'vitest';
import { judgeShipments } from './shipments';

const parcel = (
  id,
  recipientKey,
  trackingNo = null,
  stage = trackingNo ? 'shipped' : 'toShip',
) => ({
  id,
  recipientKey,
  stage,
  trackingNo,
  carrier: null,
});

function outcomes(pairs, holders = [], replacing = false) {
  const rows = pairs.map(([parcel, trackingNo]) => ({ parcel, trackingNo }));
  return judgeShipments(rows, holders, replacing).map(({ outcome }) => outcome);
}

test('orders share a number only when they share a recipient', () => {
  const [first, second, third] = [parcel('1', 'Li'), parcel('2', 'Li'), parcel('3', 'Wang')];
  const under = (...parcels) => parcels.map((each) => [each, 'YT0001']);
  expect(outcomes(under(first, second))).toEqual(['ships', 'ships']);
  expect(outcomes(under(first, third))).toEqual(['sharedNumber', 'sharedNumber']);
  expect(outcomes(under(third), [parcel('0', 'Li', 'YT0001')])).toEqual(['sharedNumber']);
});

test('a repeated row ships once, and rows that disagree ship nothing', () => {
  const order = parcel('1', 'Li');
  const given = (...numbers) => outcomes(numbers.map((number) => [order, number]));
  expect(given('YT0001', 'YT0001')).toEqual(['ships', 'unchanged']);
  expect(given('YT0001', 'YT0002')).toEqual(['conflictingNumbers', 'conflictingNumbers']);
});

test('swapped numbers can be swapped back', () => {
  const held = [parcel('1', 'Li', 'YT0002'), parcel('2', 'Wang', 'YT0001')];
  const rows = held.map((each) => [each, `YT000${each.id}`]);
  expect(outcomes(rows, held, true)).toEqual(['replaces', 'replaces']);
});

test('no series of imports gives two recipients one number, and a repeat changes nothing', () => {
  const row = fc.tuple(
    fc.nat(5),
    fc.nat(5).map((n) => `YT000${n}`),
  );
  const imports = fc.array(fc.tuple(fc.array(row, { maxLength: 5 }), fc.boolean()));

  fc.assert(
    fc.property(imports, (series) => {
      const parcels = [...'AABCDE'].map((recipient, id) => parcel(String(id), recipient));
      function apply(sheet, replacing) {
        const rows = sheet.map(([index, number]) => [parcels[index], number]);
        const judged = outcomes(rows, parcels, replacing);
        const changes = rows.filter(
          (_, at) => judged[at] === 'ships' || (replacing && judged[at] === 'replaces'),
        );
        for (const [each, trackingNo] of changes)
          Object.assign(each, { trackingNo, stage: 'shipped' });
        return changes.length;
      }

      for (const [sheet, replacing] of series) {
        apply(sheet, replacing);
        expect(apply(sheet, replacing)).toBe(0);
        const shipped = parcels.filter(({ trackingNo }) => trackingNo);
        const pairs = new Set(shipped.map((each) => each.trackingNo + each.recipientKey));
        expect(pairs.size).toBe(new Set(shipped.map((each) => each.trackingNo)).size);
      }
    }),
    { numRuns: 300 },
  );
});
