const PENDING_PAYMENT = {id: '$pendingOrder.payments.0.id'};
const FAILED_REFUND_ORDER = {id: '$failedRefundOrder.id'};
const UNPAID_RETURN = {id: '$unpaidReturn.id'};

export const PAYMENT_CASES = {
  'POST /payments': {
    access: 'staff',
    body: {orderId: '$draft.id', method: 'cash', amount: 1000},
  },
  'POST /payments/:id/complete': {
    access: 'staff',
    params: PENDING_PAYMENT,
    body: {approvalCode: 'A1B2'},
  },
  'POST /payments/:id/cancel': {access: 'staff', params: PENDING_PAYMENT},
  'POST /payments/:id/void': {
    access: 'staff',
    permission: 'canRefund',
    params: {id: '$paidOrder.payments.0.id'},
  },
  'POST /payments/:id/settle': {
    access: 'admin',
    params: PENDING_PAYMENT,
    body: {outcome: 'failed'},
    // The payment is found, but its outcome has not been unknown for 24 hours.
    expectedStatus: 409,
  },
  'POST /orders/:id/refund-owed': {
    access: 'staff',
    permission: 'canRefund',
    params: FAILED_REFUND_ORDER,
  },
  'POST /orders/:id/repayments': {
    access: 'admin',
    params: FAILED_REFUND_ORDER,
    body: {method: 'external', reference: 'Bank transfer'},
  },
  'POST /orders/:id/lower-deposit': {
    access: 'staff',
    permission: 'canDiscount',
    params: {id: '$paidOrder.id'},
    body: {deposit: 0, reason: 'Regular customer'},
  },
  'POST /orders/:id/damage-fees': {
    access: 'staff',
    params: UNPAID_RETURN,
    body: {amount: 500, reason: 'Bent wheel'},
  },
  'POST /orders/:id/write-off': {
    access: 'admin',
    params: UNPAID_RETURN,
    body: {reason: 'Moved away'},
  },
  'GET /merchant-account': {access: 'admin'},
  'PUT /merchant-account': {
    access: 'admin',
    body: {
      type: 'nexo',
      merchantAccountId: 'MID-2',
      endpointUrl: '$loopbackUrl',
      apiKey: 'key-1',
      notificationHmacKey: 'ab12',
    },
  },
  'GET /readers/status': {access: 'staff', query: {locationId: '$location.id'}},
  'POST /readers/test': {access: 'staff', body: {readerId: 'reader-2'}},
  'PUT /locations/:id/reader': {
    access: 'staff',
    params: {id: '$location.id'},
    body: {readerId: 'reader-2'},
  },
  'POST /acquirer-notifications/:id': {
    access: 'public',
    params: {id: '$store.login.business.id'},
    body: {
      notificationItems: [
        {NotificationRequestItem: {eventCode: 'REFUND_FAILED'}},
      ],
    },
    // Its credential is an HMAC signature, which readerRefunds.test.ts covers.
    expectedStatus: 401,
  },
};
