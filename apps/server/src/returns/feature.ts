import type { Feature } from '../kernel/feature';
import { addExchangeTracking } from './add-exchange-tracking';
import { countOpenReturns } from './count-open-returns';
import { autoApproveReturns, autoReceiveReturns, lapseReturns } from './deadline-jobs';
import { disputeReturn } from './dispute-return';
import { getOrderReturns } from './get-order-returns';
import { getReturn } from './get-return';
import { listReturns } from './list-returns';
import { exportExchanges, printExchangeLabels } from './print-exchanges';
import { requestReturn } from './request-return';
import { requestReturnUpload } from './request-return-upload';
import { sendExchange, sendReturn } from './send-parcels';
import {
  approveReturn,
  receiveReturn,
  refundReturn,
  rejectReturn,
  withdrawReturn,
} from './take-step';

export const returns = {
  handlers: {
    getOrderReturns,
    getReturn,
    listReturns,
    countOpenReturns,
    requestReturnUpload,
    requestReturn,
    withdrawReturn,
    sendReturn,
    approveReturn,
    rejectReturn,
    disputeReturn,
    receiveReturn,
    refundReturn,
    sendExchange,
    addExchangeTracking,
    exportExchanges,
    printExchangeLabels,
  },
  jobs: { autoApproveReturns, lapseReturns, autoReceiveReturns },
} satisfies Feature;
