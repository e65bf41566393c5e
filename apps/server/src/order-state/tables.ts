import type { Carrier } from '@huoyuan/domain/carriers';
import type { Cents } from '@huoyuan/domain/money';
import type { CancelReason, OrderActor, OrderState } from '@huoyuan/domain/order-states';
import type { PostalAddress } from '@huoyuan/domain/postal-address';
import type { Generated } from 'kysely';

/** An order and its lines copy what they were sold under, so that no later edit changes them. */
export interface OrderTables {
  orders: {
    id: string;
    number: string;
    checkoutId: string;
    /** The buyer. */
    userId: string;
    merchantId: string;
    /** Where the snapshot came from. Parcels go to the snapshot. */
    addressId: string;
    addressSnapshot: PostalAddress;
    /** She bought it for herself, so it is no sale of hers. */
    toOwnAddress: boolean;
    senderName: string;
    senderPhone: string;
    /** The lines' notes together. */
    note: string;
    dispatchHours: number;
    shippingFee: Cents;
    /** Goods and shipping fee. */
    total: Cents;
    /** Refunds owed and sent. Only `refunds/` writes it. */
    refundTotal: Generated<Cents>;
    confidentialWaybill: Generated<true>;
    /** Only `order-state/` writes it. */
    state: OrderState;
    cancelReason: CancelReason | null;
    carrier: Carrier | null;
    trackingNo: string | null;
    createdAt: Date;
    /** Null for an order that was never paid, which its merchant never sees. */
    paidAt: Date | null;
    dispatchBy: Date | null;
    /** When both sides were told that it is late. Only `shipping/` writes it. */
    lateFlaggedAt: Date | null;
    shippedAt: Date | null;
    autoDeliverAt: Date | null;
    deliveredAt: Date | null;
  };
  orderLines: {
    id: string;
    orderId: string;
    skuId: string;
    productId: string;
    title: string;
    itemCode: string;
    variant: string;
    imageKey: string;
    qty: number;
    unitPrice: Cents;
    /** Equals `unitPrice` where she bought for herself. Merchants never see it. */
    resalePrice: Cents;
    returnsAllowed: boolean;
    note: string;
  };
  orderHistory: {
    orderId: string;
    position: Generated<number>;
    state: OrderState;
    actor: OrderActor;
    createdAt: Date;
  };
}
