import type { Updateable } from 'kysely';
import type { Tables } from '../database/tables';

/** The rows that name a user, or her shop, in one column, and what her deletion does to them. */
type Holding = {
  [Table in keyof Tables]: {
    table: Table;
    column: keyof Tables[Table] & string;
    /** Rows that others refer to stay, with these values in place of hers. */
    fate: 'deleted' | 'kept' | Updateable<Tables[Table]>;
  };
}[keyof Tables];

const NO_ADDRESS = {
  name: '',
  phone: '',
  phoneExtension: '',
  provinceCode: '',
  province: '',
  city: '',
  district: '',
  detail: '',
  inBook: false,
};

const NOBODY = { displayName: '已注销', senderName: '', senderPhone: null, passwordHash: null };

/** A test compares this list with the schema, so that no new table is overlooked. */
export const holdings: Holding[] = [
  { table: 'cartLines', column: 'userId', fate: 'deleted' },
  { table: 'chatBlocks', column: 'blockedId', fate: 'deleted' },
  { table: 'chatBlocks', column: 'userId', fate: 'deleted' },
  { table: 'chatMessages', column: 'authorId', fate: 'deleted' },
  { table: 'forwardRecords', column: 'userId', fate: 'deleted' },
  { table: 'liveReports', column: 'reporterId', fate: 'deleted' },
  { table: 'notices', column: 'userId', fate: 'deleted' },
  { table: 'selectionItems', column: 'userId', fate: 'deleted' },
  { table: 'sessions', column: 'userId', fate: 'deleted' },
  { table: 'shopsToRate', column: 'merchantId', fate: 'deleted' },
  { table: 'storefronts', column: 'userId', fate: 'deleted' },

  { table: 'addresses', column: 'userId', fate: NO_ADDRESS },
  { table: 'liveSessions', column: 'merchantId', fate: { title: '', mutedIds: [] } },
  // The shop's name stays, as the seller on its orders and statements.
  { table: 'merchants', column: 'userId', fate: { returnAddress: null } },
  { table: 'products', column: 'merchantId', fate: { description: '', videoKey: null } },
  { table: 'requestKeys', column: 'userId', fate: { reply: null } },
  { table: 'returnRequests', column: 'merchantId', fate: { returnAddress: null } },
  { table: 'users', column: 'id', fate: NOBODY },

  // The law has records of transactions kept for three years.
  { table: 'checkouts', column: 'userId', fate: 'kept' },
  { table: 'groupBuys', column: 'merchantId', fate: 'kept' },
  { table: 'groupPlaces', column: 'userId', fate: 'kept' },
  { table: 'orders', column: 'merchantId', fate: 'kept' },
  { table: 'orders', column: 'userId', fate: 'kept' },
  // Each goes together with its file, which `eraseUser` marks for clearing.
  { table: 'uploads', column: 'userId', fate: 'kept' },
];
