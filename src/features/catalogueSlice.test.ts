import {BIKE} from '../../test/registerFixtures';
import {catalogueLoaded, catalogueSlice} from './catalogueSlice';

function loadCatalogue(state, locationId, itemCount) {
  const items = Array(itemCount).fill(BIKE);
  return catalogueSlice.reducer(
    state,
    catalogueLoaded({locationId, items, categories: []}),
  );
}

it('keeps the catalogues of several small locations', () => {
  const state = loadCatalogue(
    loadCatalogue(undefined, 'harbor', 40),
    'lakeside',
    40,
  );

  expect(state.catalogues).toMatchObject([
    {locationId: 'lakeside'},
    {locationId: 'harbor'},
  ]);
});

it('drops the older catalogue when both do not fit', () => {
  const state = loadCatalogue(
    loadCatalogue(undefined, 'harbor', 2000),
    'lakeside',
    2000,
  );

  expect(state.catalogues).toMatchObject([{locationId: 'lakeside'}]);
});

it('truncates a catalogue above the limit', () => {
  expect(
    loadCatalogue(undefined, 'harbor', 4000).catalogues[0].items,
  ).toHaveLength(2500);
});
