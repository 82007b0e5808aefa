import sharp from 'sharp';
import {beforeEach, describe, expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';

const server = setUpTestServer();
let store;
let item;

beforeEach(async () => {
  store = await createStore(server.apiUrl);
  item = await store.createItem();
});

const createImage = (width = 40, height = 20) =>
  sharp({create: {width, height, channels: 3, background: 'teal'}});

function sendPhoto(content, api = store.api) {
  const form = new FormData();
  form.append('file', new Blob([content]), 'photo.jpg');
  return api.send('PUT', `/items/${item.id}/photo`, form);
}

async function uploadPhoto(image = createImage()) {
  const response = await sendPhoto(await image.jpeg().toBuffer());
  return response.body.photoUrl;
}

const fetchPhoto = photoUrl => server.anonymousApi.send('GET', photoUrl);
const fetchMetadata = async photoUrl =>
  sharp((await fetchPhoto(photoUrl)).body).metadata();

describe('an uploaded photo', () => {
  it('is downscaled to 1024 pixels', async () => {
    const photoUrl = await uploadPhoto(createImage(2048, 1024));

    expect(await fetchMetadata(photoUrl)).toMatchObject({
      format: 'jpeg',
      width: 1024,
      height: 512,
    });
  });

  it('is rotated by its EXIF orientation', async () => {
    const photoUrl = await uploadPhoto(
      createImage(40, 20).withMetadata({orientation: 6}),
    );

    expect(await fetchMetadata(photoUrl)).toMatchObject({
      width: 20,
      height: 40,
    });
  });

  it('loses its metadata', async () => {
    const photoUrl = await uploadPhoto(
      createImage().withExif({IFD3: {GPSLatitude: '51/1 30/1 3230/100'}}),
    );

    expect((await fetchMetadata(photoUrl)).exif).toBeUndefined();
  });

  it('has a version 4 UUID in its path', async () => {
    expect(await uploadPhoto()).toMatch(
      /^\/photos\/\w{8}-\w{4}-4\w{3}-\w{4}-\w{12}$/,
    );
  });

  it('is served as an immutable file that other origins may embed', async () => {
    const {headers} = await fetchPhoto(await uploadPhoto());

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'public, max-age=31536000, immutable',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('is deleted when another replaces it', async () => {
    const photoUrl = await uploadPhoto();

    await uploadPhoto();

    expect((await fetchPhoto(photoUrl)).status).toBe(404);
  });

  it('is deleted when it is removed from the item', async () => {
    const photoUrl = await uploadPhoto();

    const updatedItem = await store.api.delete(`/items/${item.id}/photo`);

    expect(updatedItem.photoUrl).toBeNull();
    expect((await fetchPhoto(photoUrl)).status).toBe(404);
  });

  it.each([
    ['path', ''],
    ['absolute URL', 'https://api.example.com'],
  ])('survives an update that sends back its %s', async (_name, origin) => {
    const photoUrl = await uploadPhoto();

    await store.api.patch(`/items/${item.id}`, {
      name: 'Tandem',
      photoUrl: origin + photoUrl,
    });

    expect((await fetchPhoto(photoUrl)).status).toBe(200);
  });

  it('cannot be assigned to another item', async () => {
    const photoUrl = await uploadPhoto();
    const otherItem = await store.createItem();

    const response = await store.api.send('PATCH', `/items/${otherItem.id}`, {
      photoUrl,
    });

    expect(response.body.error).toMatchObject({
      code: 'invalid_input',
      details: {field: 'photoUrl'},
    });
  });
});

describe('an upload', () => {
  it.each([
    ['text', 'name,sku'],
    ['an empty file', ''],
    [
      'an SVG image',
      '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    ],
  ])('of %s is refused with the accepted formats', async (_name, content) => {
    expect((await sendPhoto(content)).body.error).toEqual({
      code: 'invalid_input',
      message:
        'This file cannot be read as a photo. Choose a JPEG, PNG or WebP image.',
      details: {field: 'file'},
    });
  });

  it('of a truncated image keeps the previous photo', async () => {
    const photoUrl = await uploadPhoto();
    const content = await createImage(2000, 2000).jpeg().toBuffer();

    const response = await sendPhoto(content.subarray(0, 2000));

    expect(response.status).toBe(422);
    expect((await fetchPhoto(photoUrl)).status).toBe(200);
  });

  it('above the pixel limit is refused', async () => {
    const content = await createImage(9000, 9000)
      .png({compressionLevel: 1})
      .toBuffer();

    expect((await sendPhoto(content)).body.error.message).toBe(
      'This photo is larger than 80 megapixels. Choose a smaller one.',
    );
  });

  it("for another business's item is not found", async () => {
    const otherStore = await createStore(server.apiUrl);

    const response = await sendPhoto(
      await createImage().png().toBuffer(),
      otherStore.api,
    );

    expect(response.status).toBe(404);
  });
});
