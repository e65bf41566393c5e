import { type RawBuilder, sql } from 'kysely';
import type { Tables } from '../database/tables';
import { isSeenByMerchant } from '../order-state/order-rows';
import type { Owner } from './erase-user';

type Sql = RawBuilder<unknown>;
type Column<Table extends keyof Tables> = keyof Tables[Table] & string;

/** One list of the export. */
export interface Section {
  table: keyof Tables;
  isHers: Sql;
  fields: Sql;
  /** An id that is unique among her rows, by which they are paged. */
  key: string;
}

function section<Table extends keyof Tables>(
  table: Table,
  isHers: Sql,
  [key, ...others]: [key: Column<Table>, ...others: (Column<Table> | Sql)[]],
): Section {
  const fields = [key, ...others].map((field) =>
    typeof field === 'string' ? sql.ref(field) : field,
  );
  return { table, isHers, key, fields: sql.join(fields) };
}

/** A field that lists the rows whose `link` holds the id of the section's row. */
function nested<Table extends keyof Tables>(
  table: Table,
  link: Column<Table>,
  columns: Column<Table>[],
): Sql {
  const pairs = columns.flatMap((column) => [sql.lit(column), sql.ref(column)]);
  return sql`array(
    select json_build_object(${sql.join(pairs)}) from ${sql.table(table)}
    where ${sql.ref(link)} = owned.id order by id
  ) as ${sql.ref(table)}`;
}

const goods = ['title', 'variant', 'qty', 'unitPrice', 'note'] as const;

const orderFields = [
  ...(['number', 'state', 'total', 'shippingFee', 'refundTotal', 'carrier', 'trackingNo'] as const),
  ...(['paidAt', 'shippedAt', 'deliveredAt'] as const),
  nested('trackingEvents', 'parcelId', ['time', 'location', 'text']),
  nested('returnRequests', 'orderId', ['number', 'kind', 'qty', 'amount', 'reason', 'state']),
];

function ofBuyer(hers: Sql): Section[] {
  return [
    section('addresses', hers, [
      'id',
      'name',
      'phone',
      'phoneExtension',
      'province',
      'city',
      'district',
      'detail',
      'isOwn',
      'inBook',
    ]),
    section('cartLines', hers, ['id', 'skuId', 'addressId', 'qty', 'note']),
    section('selectionItems', hers, ['productId', 'markupType', 'markupValue', 'customTitle']),
    section('forwardRecords', hers, [
      'id',
      'productId',
      'mode',
      'caption',
      'resalePrice',
      'createdAt',
    ]),
    section('storefronts', hers, ['userId', 'key']),
    section('checkouts', hers, [
      'id',
      'total',
      'groupId',
      'createdAt',
      'paidAt',
      'cancelledAt',
      nested('paymentAttempts', 'checkoutId', ['state', 'captured', 'providerRef']),
      nested('refunds', 'checkoutId', ['orderId', 'cause', 'amount', 'confirmedAt']),
    ]),
    section('orders', hers, [
      'id',
      'checkoutId',
      'addressSnapshot',
      'senderName',
      'senderPhone',
      ...orderFields,
      nested('orderLines', 'orderId', [...goods, 'resalePrice']),
    ]),
  ];
}

/** A merchant gets no unpaid order, checkout or resale price here either, and no customer list. */
function ofShop(merchantId: string): Section[] {
  const its = sql`merchant_id = ${merchantId}`;
  return [
    section('merchants', sql`id = ${merchantId}`, ['id', 'shopName', 'remoteFee', 'returnAddress']),
    section('products', its, [
      'id',
      'title',
      'description',
      'itemCode',
      'category',
      'status',
      'originalPrice',
      'suggestedPrice',
      'imageKeys',
      'videoKey',
      nested('skus', 'productId', ['variant', 'price', 'stock', 'groupPrice', 'archivedAt']),
    ]),
    section('liveSessions', its, ['id', 'title', 'likes', 'startedAt', 'endedAt']),
    section('orders', isSeenByMerchant(merchantId), [
      'id',
      ...orderFields,
      nested('orderLines', 'orderId', [...goods]),
    ]),
  ];
}

/** Only the fields named here leave the server. */
export function sectionsOf({ userId, merchantId }: Owner): Section[] {
  const hers = sql`user_id = ${userId}`;
  return [
    section('users', sql`id = ${userId}`, [
      'id',
      'authId',
      'role',
      'displayName',
      'senderName',
      'senderPhone',
      'defaultMarkupBp',
      'createdAt',
    ]),
    ...(merchantId ? ofShop(merchantId) : ofBuyer(hers)),
    section('notices', hers, ['id', 'kind', 'subjectIds', 'createdAt', 'readAt']),
    section('chatMessages', sql`author_id = ${userId}`, ['id', 'sessionId', 'text', 'sentAt']),
    section('chatBlocks', hers, ['blockedId']),
    section('liveReports', sql`reporter_id = ${userId}`, [
      'id',
      'sessionId',
      'reason',
      'createdAt',
    ]),
  ];
}
