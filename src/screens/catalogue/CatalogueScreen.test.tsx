import {ApiError} from '@dueback/domain/api/errors';
import {screen} from '@testing-library/react-native';

import {createPage} from '../../../test/fixtures';
import {
  ADMIN_CATALOGUE_ROUTES,
  ADMIN_ITEM,
  CATEGORY,
} from '../../../test/manageFixtures';
import {renderScreen} from '../../../test/renderScreen';
import {enterText, pressButton, pressControl} from '../../../test/userActions';
import {CatalogueScreen} from './CatalogueScreen';

const PHOTO = {
  name: 'bike.jpg',
  uri: 'file:///bike.jpg',
  sizeBytes: 100,
  formDataPart: 'bytes',
};
const SERVER_ERROR = new ApiError('conflict', 'Try again later.');

function renderCatalogue(routes = {}, options = {}) {
  return renderScreen(CatalogueScreen, {
    routes: {...ADMIN_CATALOGUE_ROUTES, ...routes},
    ...options,
  });
}

async function fillNewItem() {
  await screen.findByRole('tab', {name: 'Bikes'});
  await pressButton('Add item');
  await enterText('Name', 'Tandem');
  await enterText('SKU', 'TANDEM');
}

it('invites the first item when the catalogue is empty', async () => {
  await renderCatalogue({'GET /items': createPage([])});

  expect(
    await screen.findByText('No items yet – add your first rental item'),
  ).toBeOnTheScreen();
});

it('opens Transfers from the menu on a phone', async () => {
  const {getCurrentRoute} = await renderCatalogue({}, {windowSize: 'phone'});

  await pressButton('Catalogue actions');
  await pressButton(/Transfers/);

  expect(getCurrentRoute()?.name).toBe('Transfers');
});

it('sends the order after a category moves up', async () => {
  const waterCategory = {...CATEGORY, id: 'category-2', name: 'Water', sort: 1};
  const {apiStub} = await renderCatalogue({
    'GET /categories': createPage([CATEGORY, waterCategory]),
    'PUT /categories/order': {},
  });

  await pressButton('Categories');
  await pressButton('Move Water up');

  expect(apiStub.getRequests('PUT /categories/order')[0]?.body).toEqual({
    categoryIds: ['category-2', 'category-1'],
  });
});

describe('a new item', () => {
  it('is made rentable by one request', async () => {
    const {apiStub} = await renderCatalogue();
    await fillNewItem();
    await enterText('Harbor Street', '3');
    await enterText('Daily', '20');

    await pressButton('Save');

    expect(apiStub.getRequests('POST /items')[0]?.body).toMatchObject({
      categoryId: 'category-1',
      stock: [
        {locationId: 'location-1', units: 3},
        {locationId: 'location-2', units: 0},
      ],
      priceTiers: [{locationId: null, unit: 'day', amount: 2000}],
    });
  });

  it('is not created again when its photo is retried', async () => {
    const {apiStub, deviceServices} = await renderCatalogue();
    jest.mocked(deviceServices.photoPicker.pickPhoto).mockResolvedValue(PHOTO);
    apiStub.stubRoute('PUT /items/item-1/photo', SERVER_ERROR, ADMIN_ITEM);
    await fillNewItem();
    await pressButton('Choose photo');
    await pressButton('Save');
    await screen.findByText(
      'The item is saved, but not its photo. Try again later.',
    );

    await pressButton('Save');

    expect(apiStub.getRequests('POST /items')).toHaveLength(1);
    expect(apiStub.getRequests('PUT /items/item-1/photo')).toHaveLength(2);
  });

  it('keeps its values when the SKU is taken', async () => {
    await renderCatalogue({
      'POST /items': new ApiError(
        'duplicate_value',
        'Another item already has this SKU.',
        {field: 'sku'},
      ),
    });
    await fillNewItem();

    await pressButton('Save');

    expect(await screen.findByRole('alert')).toHaveTextContent(
      'Another item already has this SKU.',
    );
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Tandem');
  });
});

describe('an edited item', () => {
  it('sends only the stock entry that changed', async () => {
    const {apiStub} = await renderCatalogue();
    await pressButton(/^City bike/);
    await enterText('Lakeside', '6');

    await pressButton('Save');

    expect(apiStub.getRequests('PUT /items/item-1/stock')[0]?.body).toEqual({
      stock: [{locationId: 'location-2', units: 6}],
    });
    expect(apiStub.getRequests('PATCH /items/item-1')).toEqual([]);
  });

  it.each([
    ['Save anyway', [undefined, true]],
    ['Go back', [undefined]],
  ])('answers a shortage warning with %s', async (label, expectedFlags) => {
    const {apiStub} = await renderCatalogue();
    apiStub.stubRoute(
      'PUT /items/item-1/stock',
      new ApiError('shortage_unconfirmed', 'This leaves 1 order short: #1001.'),
      ADMIN_ITEM,
    );
    await pressButton(/^City bike/);
    await enterText('Lakeside', '6');
    await pressButton('Save');

    await pressButton(label);

    expect(
      apiStub
        .getRequests('PUT /items/item-1/stock')
        .map(({body}) => body.confirmShortage),
    ).toEqual(expectedFlags);
  });

  it('sends a name that is changed back after a partial failure', async () => {
    const {apiStub} = await renderCatalogue({
      'PUT /items/item-1/stock': SERVER_ERROR,
    });
    await pressButton(/^City bike/);
    await enterText('Name', 'Town bike');
    await enterText('Lakeside', '6');
    await pressButton('Save');

    await enterText('Name', 'City bike');
    await pressButton('Save');

    expect(apiStub.getRequests('PATCH /items/item-1')[1]?.body).toEqual({
      name: 'City bike',
    });
  });

  it('loses its photo on request', async () => {
    const {apiStub} = await renderCatalogue();
    await pressButton(/^City bike/);
    await pressButton('Remove photo');

    await pressButton('Save');

    expect(apiStub.getRequests('PATCH /items/item-1')[0]?.body).toEqual({
      photoUrl: null,
    });
  });

  it('is restored by the Active switch', async () => {
    const {apiStub} = await renderCatalogue({
      'GET /items/item-1': {...ADMIN_ITEM, active: false},
    });
    await pressButton(/^City bike/);
    await pressControl('switch', 'Active');

    await pressButton('Save');

    expect(apiStub.getRequests('PATCH /items/item-1')[0]?.body).toEqual({
      active: true,
    });
  });

  it('is not deleted before the user confirms', async () => {
    const {apiStub} = await renderCatalogue();
    await pressButton(/^City bike/);

    await pressButton('Delete item');

    expect(screen.getByText('Delete City bike?')).toBeOnTheScreen();
    expect(apiStub.getRequests('DELETE /items/item-1')).toEqual([]);
  });
});
