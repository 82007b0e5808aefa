import {once} from 'node:events';
import type {AddressInfo} from 'node:net';

import {
  type DevelopmentApi,
  getLocalUrl,
  type ListenAddress,
  runDevelopment,
} from '../runDevelopment';
import {TEST_LOGINS} from '../seed/logins';
import {createMemoryApp} from './app';
import {createMemoryStore} from './store';
import {STOREFRONT_API_KEY} from './storefrontRoutes';

async function startMemoryApi(address: ListenAddress): Promise<DevelopmentApi> {
  const store = createMemoryStore();
  const httpServer = createMemoryApp(store).listen(address);
  await once(httpServer, 'listening');
  return {
    title:
      'Dueback is running on the in-memory API (counter screens, cash only, data lost on exit)',
    apiUrl: getLocalUrl({
      ...address,
      port: (httpServer.address() as AddressInfo).port,
    }),
    details: [['Storefront API key', STOREFRONT_API_KEY]],
    logins: Object.values(TEST_LOGINS).filter(login =>
      store.users.some(user => user.email === login.email),
    ),
  };
}

runDevelopment(startMemoryApi);
