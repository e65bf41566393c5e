import type { Feature } from '../kernel/feature';
import { acceptOrders } from './accept-orders';
import { addTracking } from './add-tracking';
import { addTrackingEvents } from './add-tracking-events';
import { cancelMerchantOrder } from './cancel-merchant-order';
import { correctTracking } from './correct-tracking';
import { autoDeliverOrders, flagLateOrders } from './deadline-jobs';
import { getMerchantOrder } from './get-merchant-order';
import { getPickList } from './get-pick-list';
import { getShippingSummary } from './get-shipping-summary';
import { listMerchantOrders, searchMerchantOrders } from './list-merchant-orders';
import { listUncollectedOrders } from './list-uncollected-orders';
import { previewShipments } from './preview-shipments';
import { exportOrders, printLabels } from './print-orders';
import { shipOrders } from './ship-orders';

export const shipping = {
  handlers: {
    getShippingSummary,
    listMerchantOrders,
    searchMerchantOrders,
    getMerchantOrder,
    getPickList,
    acceptOrders,
    cancelMerchantOrder,
    addTracking,
    addTrackingEvents,
    listUncollectedOrders,
    correctTracking,
    exportOrders,
    printLabels,
    previewShipments,
    shipOrders,
  },
  jobs: { flagLateOrders, autoDeliverOrders },
} satisfies Feature;
