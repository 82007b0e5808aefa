import {describe, expect, it} from 'vitest';

import {runTransaction} from '../../server/src/database/transaction';
import {setUpTestServer} from '../../server/test/testServer';
import {createEmptyBusiness} from '../../test/api/storeFixture';
import {runOuterTransaction} from './outerTransaction';

describe('runOuterTransaction', () => {
  const server = setUpTestServer();

  const renameBusinesses = ({database}, name) =>
    database.updateTable('businesses').set({name}).execute();

  it('rolls back a committed inner transaction when the operation fails', async () => {
    const {api} = await createEmptyBusiness(server.apiUrl, {name: 'Original'});

    const result = runOuterTransaction(
      server.context.database,
      async database => {
        await runTransaction({database}, transaction =>
          renameBusinesses(transaction, 'Committed'),
        );
        throw new Error('Operation failed');
      },
    );

    await expect(result).rejects.toThrow('Operation failed');
    expect((await api.get('/me')).business.name).toBe('Original');
  });

  it('rolls back only the inner transaction that fails', async () => {
    const {api} = await createEmptyBusiness(server.apiUrl, {name: 'Original'});

    await runOuterTransaction(server.context.database, async database => {
      await runTransaction({database}, transaction =>
        renameBusinesses(transaction, 'Committed'),
      );
      const result = runTransaction({database}, async transaction => {
        await renameBusinesses(transaction, 'Rolled back');
        throw new Error('Inner transaction failed');
      });
      await expect(result).rejects.toThrow('Inner transaction failed');
    });

    expect((await api.get('/me')).business.name).toBe('Committed');
  });
});
