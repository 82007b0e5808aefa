import {beforeEach, describe, expect, it} from 'vitest';

import {createImportStore} from '../../../test/importFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;

beforeEach(async () => {
  store = await createImportStore(server);
});

it.each([
  'First name,Last name,Company,Email\nIda,Berg,Berg AB,IDA@example.com',
  'Name,Surname,E-Mail Address\nIda,Berg,ida@example.com',
  'Customer,Mail\nIda Berg,ida@example.com',
])('creates a customer from %j', async file => {
  await store.importCustomers(file);

  expect(await store.listCustomers()).toMatchObject([
    {name: 'Ida Berg', email: 'ida@example.com'},
  ]);
});

it.each([
  ['Bo,bo@,', 'Email “bo@”: Enter a valid e-mail address.'],
  ['Bo,,4.67E+10', 'turned this into a rounded number'],
  ['Bo,ida@example.com,', '“ida@example.com” is the same customer as row 2.'],
  [',bo@example.com,', 'A new customer needs a name.'],
])('rejects the row %s', async (row, expectedText) => {
  const {rowErrors} = await store.importCustomers(
    `Name,Email,Phone\nIda,ida@example.com,\n${row}`,
  );

  expect(rowErrors).toEqual([
    {rowNumber: 3, message: expect.stringContaining(expectedText)},
  ]);
});

it('changes nothing the second time', async () => {
  const file =
    'Name,Email,Phone\nEva,,\nIda,ida@example.com,\nBo,,555 0100\nAl,,555 0100';
  await store.importCustomers(file);

  expect(await store.importCustomers(file)).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: 4,
  });
});

describe('a stored customer', () => {
  beforeEach(() =>
    store.createCustomer({
      name: 'Ida Berg',
      email: 'ida@example.com',
      phone: '+1 202 555 0188',
      notes: 'Size M',
    }),
  );

  it.each([
    ['e-mail address', 'Ida Lund,ida@example.com,,VIP'],
    ['phone number with name', 'Ida Berg,,(202) 555-0188,VIP'],
    ['name alone', 'Ida Berg,,,VIP'],
  ])('is matched by %s', async (_title, row) => {
    await store.importCustomers(`Name,Email,Phone,Notes\n${row}`);

    expect(await store.listCustomers()).toMatchObject([
      {email: 'ida@example.com', notes: 'VIP'},
    ]);
  });

  it.each([
    ['name', 'Ida Berg,other@example.com,'],
    ['phone number', 'Bo Berg,,+1 202 555 0188'],
  ])('is not merged with someone who has the same %s', async (_title, row) => {
    const result = await store.importCustomers(`Name,Email,Phone\n${row}`);

    expect(result).toMatchObject({createdCount: 1, updatedCount: 0});
  });

  it('keeps the values of empty cells', async () => {
    await store.importCustomers(
      'Name,Email,Phone,Notes\nIda Lund,ida@example.com,,',
    );

    expect(await store.listCustomers()).toMatchObject([
      {phone: '+1 202 555 0188', notes: 'Size M'},
    ]);
  });

  it('is found by an imported new name', async () => {
    await store.importCustomers('Name,Email\nIda Lund,ida@example.com');

    expect(
      (await store.api.get('/customers', {search: 'lund'})).data,
    ).toHaveLength(1);
  });

  it('is not chosen from several with the name', async () => {
    await store.createCustomer({name: 'Ida Berg', phone: '555 0111'});

    const {rowErrors} = await store.importCustomers('Name,Notes\nIda Berg,VIP');

    expect(rowErrors[0].message).toContain('Several of your customers match');
  });
});
