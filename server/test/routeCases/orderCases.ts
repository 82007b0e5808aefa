import {RENTAL_TERMS} from './businessResources';

const LOCATION = {locationId: '$location.id'};
const PAID_ORDER = {id: '$paidOrder.id'};
const OUT_ORDER = {id: '$outOrder.id'};
const SIGNED_ORDER = {id: '$signedOrder.id'};
const OUT_LINE = {orderLineId: '$outOrder.lines.0.id', qty: 1};
const CHECKIN_BODY = {lines: [{...OUT_LINE, condition: 'ok'}]};
const EMAIL_BODY = {email: 'maya@example.com'};
const ORDER_BODY = {
  startAt: '$period.startAt',
  endAt: '$period.endAt',
  lines: [{itemId: '$spareItem.id', qty: 1}],
  customerId: '$customer.id',
};

export const ORDER_CASES = {
  'GET /orders': {
    access: 'staff',
    query: {...LOCATION, itemId: '$item.id'},
    idsWithout404: ['query.itemId'],
  },
  'GET /orders/counts': {access: 'staff', query: LOCATION},
  'GET /orders/stream': {access: 'staff', query: LOCATION},
  'GET /orders/events': {
    access: 'staff',
    query: {...LOCATION, afterSequence: 0},
  },
  'GET /orders/:id': {access: 'staff', params: PAID_ORDER},
  'POST /orders': {
    access: 'staff',
    permission: 'canDiscount',
    body: {
      ...LOCATION,
      ...ORDER_BODY,
      couponCode: '$coupon.code',
      affiliateCode: '$affiliate.code',
      manualDiscount: {type: 'fixed', value: 100},
    },
  },
  'PATCH /orders/:id': {
    access: 'staff',
    params: PAID_ORDER,
    body: {version: '$paidOrder.version', ...ORDER_BODY},
  },
  'PUT /orders/:id/notes': {
    access: 'staff',
    params: PAID_ORDER,
    body: {notes: 'Needs a lock'},
  },
  'POST /orders/:id/confirm': {
    access: 'staff',
    params: {id: '$draft.id'},
    body: {deferPayment: true},
  },
  'POST /orders/:id/handover': {access: 'staff', params: PAID_ORDER},
  'POST /orders/:id/undo-handover': {access: 'staff', params: OUT_ORDER},
  'POST /orders/:id/swaps': {
    access: 'staff',
    params: OUT_ORDER,
    body: {...OUT_LINE, itemId: '$spareItem.id'},
  },
  'POST /orders/:id/checkin-preview': {
    access: 'staff',
    params: OUT_ORDER,
    body: CHECKIN_BODY,
  },
  'POST /orders/:id/checkin': {
    access: 'staff',
    params: OUT_ORDER,
    body: CHECKIN_BODY,
  },
  'POST /orders/:id/cancel': {
    access: 'staff',
    permission: 'canRefund',
    params: PAID_ORDER,
    body: {reason: 'No-show', cancellationFee: 500},
  },
  'POST /orders/:id/refunds': {
    access: 'staff',
    permission: 'canRefund',
    params: OUT_ORDER,
    body: {reason: 'Flat tyre', lines: [OUT_LINE]},
  },
  'GET /orders/:id/receipt/pdf': {access: 'staff', params: PAID_ORDER},
  'GET /orders/:id/receipt/escpos': {
    access: 'staff',
    params: PAID_ORDER,
    query: {paperWidthMm: 80},
  },
  'POST /orders/:id/receipt/email': {
    access: 'staff',
    params: PAID_ORDER,
    body: EMAIL_BODY,
  },
  'POST /orders/:id/agreement': {
    access: 'staff',
    params: {id: '$unsignedOrder.id'},
    body: {
      version: '$unsignedOrder.version',
      terms: RENTAL_TERMS,
      signerName: 'Maya Chen',
      signature: [
        [
          [0, 0],
          [400, 200],
        ],
      ],
    },
  },
  'GET /orders/:id/agreement/pdf': {access: 'staff', params: SIGNED_ORDER},
  'POST /orders/:id/agreement/email': {
    access: 'staff',
    params: SIGNED_ORDER,
    body: EMAIL_BODY,
  },
};
