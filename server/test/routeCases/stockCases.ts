const LOCATION = {locationId: '$location.id'};
const PERIOD = {...LOCATION, from: '$period.startAt', to: '$period.endAt'};

export const AVAILABILITY_QUERY = {...PERIOD, itemId: '$item.id'};

export const STOCK_CASES = {
  'GET /availability': {access: 'staff', query: AVAILABILITY_QUERY},
  'GET /availability/alternatives': {
    access: 'staff',
    query: {...PERIOD, itemIds: '$item.id'},
    idsWithout404: ['query.itemIds'],
  },
  'GET /items/:id/stock': {access: 'staff', params: {id: '$item.id'}},
  'PUT /items/:id/stock': {
    access: 'admin',
    params: {id: '$item.id'},
    body: {stock: [{...LOCATION, units: 50}]},
  },
  'GET /downtimes': {access: 'staff', query: LOCATION},
  'POST /downtimes': {
    access: 'staff',
    body: {...LOCATION, itemId: '$item.id', qty: 1},
  },
  'POST /downtimes/:id/resolve': {
    access: 'staff',
    params: {id: '$downtime.id'},
    body: {resolution: 'back_in_service', qty: 1},
  },
  'GET /transfers': {access: 'admin'},
  'POST /transfers': {
    access: 'admin',
    body: {
      itemId: '$item.id',
      sourceLocationId: '$location.id',
      destinationLocationId: '$store.location.id',
      qty: 1,
    },
  },
  'GET /today': {access: 'staff', query: LOCATION},
  'GET /shortages': {
    access: 'staff',
    query: {...LOCATION, orderId: '$shortOrder.id'},
    idsWithout404: ['query.orderId'],
  },
  'GET /orders/:id/shortage-fixes': {
    access: 'staff',
    params: {id: '$shortOrder.id'},
    query: {itemId: '$unstockedItem.id'},
    idsWithout404: ['query.itemId'],
  },
  'POST /orders/:id/substitutions': {
    access: 'staff',
    params: {id: '$shortOrder.id'},
    body: {
      itemId: '$unstockedItem.id',
      replacementItemId: '$spareItem.id',
      qty: 1,
    },
    idsWithout404: ['body.itemId'],
  },
  'GET /calendar': {
    access: 'staff',
    query: {
      ...LOCATION,
      date: '$period.date',
      view: 'days',
      categoryId: '$category.id',
    },
    idsWithout404: ['query.categoryId'],
  },
  'GET /calendar/cell': {access: 'staff', query: AVAILABILITY_QUERY},
};
