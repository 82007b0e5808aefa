export function setUnits(store, item, units, location = store.location) {
  return store.api.put(`/items/${item.id}/stock`, {
    stock: [{locationId: location.id, units}],
    confirmShortage: true,
  });
}

/** Adds the location Lakeside with `units` of `item`. */
export async function createStockedLocation(store, item, units) {
  const location = await store.createLocation({name: 'Lakeside'});
  await setUnits(store, item, units, location);
  return location;
}

export function createDowntime(store, item, fields = {}) {
  return store.api.post('/downtimes', {
    locationId: store.location.id,
    itemId: item.id,
    qty: 1,
    confirmShortage: true,
    ...fields,
  });
}
