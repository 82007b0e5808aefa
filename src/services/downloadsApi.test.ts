import {ApiError} from '@dueback/domain/api/errors';

import {createSignedInStore} from '../../test/testStore';
import {downloadsApi} from './downloadsApi';

const {shareDownload} = downloadsApi.endpoints;
const DOWNLOAD = {url: '/export', fileName: 'sales.csv', mimeType: 'text/csv'};

it('shares the downloaded bytes', async () => {
  const {store, deviceServices} = createSignedInStore({
    routes: {'GET /export': Uint8Array.of(0, 128, 255).buffer},
  });

  await store.dispatch(shareDownload.initiate(DOWNLOAD));

  expect(deviceServices.sharing.shareFile).toHaveBeenCalledWith({
    fileName: 'sales.csv',
    mimeType: 'text/csv',
    base64Content: 'AID/',
  });
});

it('returns the message of a refused download', async () => {
  const {store} = createSignedInStore({
    routes: {'GET /export': new ApiError('not_found', '“Café” not found.')},
  });

  const result = await store.dispatch(shareDownload.initiate(DOWNLOAD));

  expect(result.error?.message).toBe('“Café” not found.');
});
