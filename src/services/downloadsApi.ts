import {fromByteArray} from 'base64-js';

import {api} from './api';
import {runQuery} from './baseQuery';
import {sendRequest} from './sendRequest';
import type {StoreServices} from './storeServices';

/** A year's ledger of a large chain is tens of megabytes. */
const SHARED_FILE_TIMEOUT_MS = 120_000;

export interface Download {
  url: string;
  params?: object;
  fileName: string;
  mimeType: string;
}

type DownloadRequest = Pick<Download, 'url' | 'params'>;

async function downloadBase64(
  services: StoreServices,
  {url, params}: DownloadRequest,
  timeoutMs?: number,
): Promise<string> {
  const response = await sendRequest(services, {
    url,
    params,
    responseType: 'arraybuffer',
    timeoutMs,
  });
  return fromByteArray(new Uint8Array(response.data));
}

export const downloadsApi = api.injectEndpoints({
  endpoints: build => ({
    downloadBase64: build.mutation<string, DownloadRequest>({
      queryFn: (request, queryApi) =>
        runQuery(queryApi, services => downloadBase64(services, request)),
    }),
    shareDownload: build.mutation<null, Download>({
      queryFn: ({fileName, mimeType, ...request}, queryApi) =>
        runQuery(queryApi, async services => {
          const base64Content = await downloadBase64(
            services,
            request,
            SHARED_FILE_TIMEOUT_MS,
          );
          await services.deviceServices.sharing.shareFile({
            fileName,
            mimeType,
            base64Content,
          });
          return null;
        }),
    }),
  }),
});

export const {useDownloadBase64Mutation, useShareDownloadMutation} =
  downloadsApi;
