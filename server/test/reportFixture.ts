import Papa from 'papaparse';

import {ApiClient} from '../../dev/apiClient';
import {createStore, PASSWORD} from '../../test/api/storeFixture';

/**
 * Creates a store at noon UTC on 31 January of the server's next year, so that
 * its first two days are in different months. Dates are given as `MM-DD`.
 */
export async function createReportStore(server, locationFields) {
  const year = server.context.getCurrentTime().getUTCFullYear() + 1;
  const setClock = time =>
    server.advanceClock(
      Date.parse(`${year}-${time}:00Z`) - server.context.getCurrentTime(),
    );
  setClock('01-31T12:00');
  const store = await createStore(server.apiUrl, locationFields);
  let {api} = store;

  /** Returns a new client for the Admin, because the access token of the store's own client has expired. */
  async function advanceClockTo(time) {
    setClock(time);
    const login = await server.anonymousApi.post('/auth/login', {
      email: store.login.user.email,
      password: PASSWORD,
    });
    api = new ApiClient(server.apiUrl, login.accessToken);
    return api;
  }

  const getReport = (path, {from = '01-31', to = from, ...query} = {}) =>
    api.get(path, {from: `${year}-${from}`, to: `${year}-${to}`, ...query});
  const getRows = async (path, query) => (await getReport(path, query)).data;

  async function getCsvRecords(path, query) {
    const content = await getReport(path, query);
    return Papa.parse(content.toString(), {header: true, skipEmptyLines: true})
      .data;
  }

  return {
    ...store,
    year,
    advanceClockTo,
    getReport,
    getRows,
    getCsvRecords,
    getSales: (groupBy, query) => getRows('/reports', {groupBy, ...query}),
    createAffiliate: () =>
      api.post('/affiliates', {
        name: 'Bay Hotel',
        code: 'HOTEL',
        commissionPct: 5,
      }),
  };
}
