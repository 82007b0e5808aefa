import type {
  ColumnMapping,
  ImportResource,
  ImportResult,
} from '@dueback/domain/api/imports';
import {MAX_IMPORT_DURATION_MS} from '@dueback/domain/limits';

import {api, ORDER_CHANGE_TAGS} from './api';
import type {ApiRequest, Upload} from './sendRequest';

const MAX_UPLOAD_DURATION_MS = 30_000;

export interface ImportInput extends Pick<Upload, 'file' | 'onProgress'> {
  resource: ImportResource;
  locationId: string | undefined;
  columnMapping: ColumnMapping;
}

function createImportRequest(
  {resource, locationId, columnMapping, ...upload}: ImportInput,
  isDryRun: boolean,
): ApiRequest {
  return {
    url: `/imports/${resource}`,
    method: 'POST',
    timeoutMs: MAX_UPLOAD_DURATION_MS + MAX_IMPORT_DURATION_MS,
    upload: {
      ...upload,
      fields: {
        locationId,
        columnMapping: JSON.stringify(columnMapping),
        dryRun: String(isDryRun),
      },
    },
  };
}

const importsApi = api.injectEndpoints({
  endpoints: build => ({
    previewImport: build.mutation<ImportResult, ImportInput>({
      query: input => createImportRequest(input, true),
    }),
    applyImport: build.mutation<ImportResult, ImportInput>({
      query: input => createImportRequest(input, false),
      invalidatesTags: ['Item', 'Category', 'Customer', ...ORDER_CHANGE_TAGS],
    }),
  }),
});

export const {useApplyImportMutation, usePreviewImportMutation} = importsApi;
