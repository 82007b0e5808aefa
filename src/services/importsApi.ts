import type {
  ColumnMapping,
  ImportResource,
  ImportResult,
} from '@dueback/domain/api/imports';

import {api, ORDER_CHANGE_TAGS} from './api';
import type {ApiRequest, Upload} from './sendRequest';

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
