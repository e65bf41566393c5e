import { endpointNames, endpoints } from '@huoyuan/contract/endpoints';
import { invitationSchema } from '@huoyuan/contract/endpoints/groups';
import {
  storefrontItemSchema,
  storefrontVariantSchema,
} from '@huoyuan/contract/endpoints/storefront';
import { unique } from '@huoyuan/domain/collections';
import { waybillSchema } from '@huoyuan/server/shipping/waybill';
import { describe, expect, test } from 'vitest';
import { unpaidOrder } from '../actors/checkout';
import { newTrackingNo } from '../actors/shipping';
import { worldForFile } from '../support/world-for-file';
import { fieldsOf } from './schema-fields';

const namesIn = (schema) => unique(fieldsOf(schema, 'output').map(({ name }) => name));

describe('a customer', () => {
  const OF_THE_SUPPLIER =
    /shop|merchant|supplier|productId|itemCode|unitPrice|total|returnAddress/i;
  const FREE_TEXT = /^(description|location|note|text)$/;

  test.each([
    ['a parcel', endpoints.getParcel.output],
    ["a checkout's tracking", endpoints.getCheckoutTracking.output],
    ['a waybill', waybillSchema],
    ['a storefront', storefrontItemSchema.extend(storefrontVariantSchema.shape)],
    ['an invitation', invitationSchema],
  ])('is shown %s through a schema with no place for the supplier', (_what, schema) => {
    const names = namesIn(schema);

    expect(names).toContain('title');
    expect(names.filter((name) => OF_THE_SUPPLIER.test(name) || FREE_TEXT.test(name))).toEqual([]);
  });
});

describe('a merchant', () => {
  const OF_THE_RESELLER = /resale|margin|^markup|checkout|customTitle/i;
  const world = worldForFile();
  const his = endpointNames.filter((name) =>
    ['merchant', 'member'].includes(endpoints[name].access),
  );

  test("gets no reply with a place for a reseller's markup or checkout", () => {
    const fields = his.flatMap((name) =>
      namesIn(endpoints[name].output).map((field) => ({ name, field })),
    );

    expect(fields).toContainEqual({ name: 'getMerchantOrder', field: 'unitPrice' });
    expect(fields.filter(({ field }) => OF_THE_RESELLER.test(field))).toEqual([]);
  });

  test('can neither find nor touch an order that is not paid', async () => {
    const { merchant, reseller, orderId } = await unpaidOrder(world);
    const { number } = await reseller.call('getOrder', { orderId });
    const shipment = { orderId, carrier: 'yuantong', trackingNo: newTrackingNo() };
    const input = { ...shipment, orderIds: [orderId], shipments: [shipment], kind: 'collected' };
    const takingOrders = his.filter((name) =>
      fieldsOf(endpoints[name].input, 'input').some((field) => /^orderIds?$/.test(field.name)),
    );

    expect(takingOrders).toContain('printLabels');
    for (const name of takingOrders) {
      expect(await merchant.outcome(name, input), name).toBe('notFound');
    }
    expect((await merchant.call('searchMerchantOrders', { keyword: number })).items).toEqual([]);
    const source = { pasted: `${number} ${shipment.trackingNo}` };
    expect((await merchant.call('previewShipments', { source })).rows).toMatchObject([
      { outcome: 'unknownOrder', recipientName: '' },
    ]);
  });
});
