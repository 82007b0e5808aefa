const CUSTOMER = {id: '$customer.id'};
const CUSTOMER_BODY = {
  name: 'Maya Chen',
  email: 'maya@example.com',
  phone: '555 0199',
};
const LOCATION = {locationId: '$location.id'};

export const COUNTER_CASES = {
  'GET /customers': {access: 'staff'},
  'GET /customers/matches': {
    access: 'staff',
    query: {phone: '$customer.phone'},
  },
  'GET /customers/:id': {access: 'staff', params: CUSTOMER},
  'POST /customers': {access: 'staff', body: CUSTOMER_BODY},
  'PATCH /customers/:id': {
    access: 'staff',
    params: CUSTOMER,
    body: CUSTOMER_BODY,
  },
  'GET /customers/:id/summary': {access: 'staff', params: CUSTOMER},
  'GET /customers/:id/orders': {access: 'staff', params: CUSTOMER},
  'POST /customers/:id/erase': {access: 'admin', params: CUSTOMER},
  'GET /cash-drawer': {access: 'staff', query: LOCATION},
  'POST /cash-movements': {
    access: 'staff',
    body: {...LOCATION, type: 'paid_in', amount: 500, reason: 'Change'},
  },
  'GET /cash-counts': {access: 'staff', query: LOCATION},
  'GET /cash-counts/:id': {access: 'staff', params: {id: '$cashCount.id'}},
  'POST /cash-counts': {
    access: 'staff',
    body: {
      ...LOCATION,
      previousCountId: '$cashCount.id',
      countedAmount: 500,
      floatAmount: 0,
    },
    idsWithout404: ['body.previousCountId'],
  },
};
