import type { Feature } from '../kernel/feature';
import { autoApproveReturns, autoReceiveReturns, lapseReturns } from './deadline-jobs';
import { disputeReturn } from './dispute-return';
import { getOrderReturns, getReturn } from './get-returns';
import { countOpenReturns, listReturns } from './list-returns';
import { exportExchanges, printExchangeLabels } from './print-exchanges';
import { requestReturn, requestReturnUpload } from './request-return';
import { addExchangeTracking, sendExchange, sendReturn } from './send-parcels';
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
