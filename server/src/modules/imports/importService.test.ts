import {expect, it} from 'vitest';

import {createStore} from '../../../../test/api/storeFixture';
import {setUpTestServer} from '../../../test/testServer';
import {importFile} from './importService';

const server = setUpTestServer();

it('reports an import that exceeds its timeout as safe to repeat', async () => {
  const {login} = await createStore(server.apiUrl);
  const context = {...server.context, businessId: login.business.id};
  const request = {
    resource: 'customers',
    content: Buffer.from('Name\nMaya Chen'),
    columnMapping: {},
    dryRun: false,
  };

  await expect(importFile(context, request, 1)).rejects.toMatchObject({
    code: 'service_unavailable',
    message:
      'The import took too long. It is safe to import the same file again.',
  });
});
