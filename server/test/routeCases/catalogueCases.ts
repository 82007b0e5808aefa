const ITEM = {id: '$item.id'};
const ITEM_BODY = {
  categoryId: '$category.id',
  name: 'Kayak',
  sku: 'KAYAK',
  bufferMinutes: 30,
  depositAmount: 5000,
};
const PRICE_TIERS = [{locationId: '$location.id', unit: 'day', amount: 2000}];

export const ITEM_QUERY = {
  locationId: '$location.id',
  from: '$period.startAt',
  to: '$period.endAt',
  categoryId: '$category.id',
};

export const CATALOGUE_CASES = {
  'GET /categories': {access: 'staff'},
  'POST /categories': {access: 'admin', body: {name: 'Boats', icon: 'boat'}},
  'PUT /categories/order': {
    access: 'admin',
    body: {categoryIds: ['$category.id']},
    idsWithout404: ['body.categoryIds.0'],
  },
  'PATCH /categories/:id': {
    access: 'admin',
    params: {id: '$category.id'},
    body: {name: 'Boats'},
  },
  'DELETE /categories/:id': {
    access: 'admin',
    params: {id: '$emptyCategory.id'},
  },
  'GET /items': {
    access: 'staff',
    query: ITEM_QUERY,
    idsWithout404: ['query.categoryId'],
  },
  'GET /items/:id': {access: 'admin', params: ITEM},
  'POST /items': {
    access: 'admin',
    body: {
      ...ITEM_BODY,
      stock: [{locationId: '$location.id', units: 3}],
      priceTiers: PRICE_TIERS,
    },
  },
  'PATCH /items/:id': {access: 'admin', params: ITEM, body: ITEM_BODY},
  'DELETE /items/:id': {access: 'admin', params: ITEM},
  'PUT /items/:id/price-tiers': {
    access: 'admin',
    params: ITEM,
    body: {priceTiers: PRICE_TIERS},
  },
  'PUT /items/:id/photo': {
    access: 'admin',
    params: ITEM,
    form: {file: '$photoFile'},
  },
  'DELETE /items/:id/photo': {access: 'admin', params: ITEM},
  'GET /photos/:id': {access: 'public', params: {id: '$photoId'}},
};
