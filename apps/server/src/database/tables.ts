import type { AccountsTables } from '../accounts/tables';
import type { AddressesTables } from '../addresses/tables';
import type { CartTables } from '../cart/tables';
import type { CatalogueTables } from '../catalogue/tables';
import type { CheckoutTables } from '../checkout/tables';
import type { ForwardingTables } from '../forwarding/tables';
import type { GroupsTables } from '../groups/tables';
import type { InboxTables } from '../inbox/tables';
import type { KernelTables } from '../kernel/tables';
import type { ListingTables } from '../listing/tables';
import type { LiveTables } from '../live/tables';
import type { MediaTables } from '../media/tables';
import type { OrderTables } from '../order-state/tables';
import type { PaymentsTables } from '../payments/tables';
import type { RefundsTables } from '../refunds/tables';
import type { ReturnsTables } from '../returns/tables';
import type { SelectionTables } from '../selection/tables';
import type { ShippingTables } from '../shipping/tables';
import type { StockTables } from '../stock/tables';
import type { StorefrontTables } from '../storefront/tables';

export interface Tables
  extends
    AccountsTables,
    AddressesTables,
    CartTables,
    CatalogueTables,
    CheckoutTables,
    ForwardingTables,
    GroupsTables,
    InboxTables,
    KernelTables,
    ListingTables,
    LiveTables,
    MediaTables,
    OrderTables,
    PaymentsTables,
    RefundsTables,
    ReturnsTables,
    SelectionTables,
    ShippingTables,
    StockTables,
    StorefrontTables {}
