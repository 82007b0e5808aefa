const ITEM_FILE = new File(
  ['Name,SKU,Category,Quantity\nKayak,KAYAK,Boats,3\n'],
  'items.csv',
);
const CUSTOMER_FILE = new File(
  ['Name,Email\nMaya Chen,maya@example.com\n'],
  'customers.csv',
);
const LOCATION = {locationId: '$location.id'};

export const SPREADSHEET_CASES = {
  'POST /imports/items': {
    access: 'admin',
    form: {...LOCATION, file: ITEM_FILE, columnMapping: '$columnMapping'},
  },
  'POST /imports/customers': {
    access: 'admin',
    form: {...LOCATION, file: CUSTOMER_FILE, dryRun: true},
    idsWithout404: ['form.locationId'],
  },
  'GET /exports/items.csv': {access: 'admin'},
  'GET /exports/customers.csv': {access: 'admin'},
  'GET /exports/orders.csv': {access: 'admin', query: LOCATION},
};
