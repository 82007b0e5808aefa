import writeXlsxFile from 'write-excel-file/node';

import {createStore} from '../../test/api/storeFixture';
import {runImport} from '../src/modules/imports/runImport';

export function createWorkbook(rows) {
  return writeXlsxFile(rows).toBuffer();
}

/** `importItems` and `importCustomers` run in this process. `uploadFile` uses the route and its child process. */
export async function createImportStore(server, businessFields = {}) {
  const store = await createStore(server.apiUrl, {}, businessFields);
  const scope = {
    ...server.context,
    businessId: store.login.business.id,
  };

  const importContent = (resource, content, options) =>
    runImport(scope, {
      resource,
      content: Buffer.from(content),
      columnMapping: {},
      dryRun: false,
      ...options,
    });

  function uploadFile(resource, content, fields = {}) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([content]), 'import.csv');
    return store.api.send('POST', `/imports/${resource}`, form);
  }

  const listResources = async (path, query) =>
    (await store.api.get(path, query)).data;

  return {
    ...store,
    uploadFile,
    importItems: (content, options) => importContent('items', content, options),
    importCustomers: (content, options) =>
      importContent('customers', content, options),
    listItems: () => listResources('/items', {includeInactive: true}),
    listCategories: () => listResources('/categories'),
    listCustomers: () => listResources('/customers'),
  };
}
