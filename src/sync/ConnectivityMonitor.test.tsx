import {act, screen} from '@testing-library/react-native';

import {NETWORK_ERROR, RawResponse} from '../../test/apiStub';
import {renderElement} from '../../test/renderScreen';
import {OfflineBanner} from '../components/OfflineBanner';
import {Clock} from '../navigation/header/Clock';
import {api} from '../services/api';
import {SessionSync} from './SessionSync';

const BANNER_TEXT = 'Offline – browsing only';

const {saveResource} = api.injectEndpoints({
  endpoints: build => ({
    saveResource: build.mutation({
      query: body => ({url: '/resource', method: 'POST', body}),
    }),
  }),
}).endpoints;

function renderStatus(routes = {}) {
  return renderElement(
    <>
      <SessionSync />
      <OfflineBanner />
      <Clock timezone="UTC" />
    </>,
    {routes, locations: []},
  );
}

it.each([
  ['a network error', NETWORK_ERROR],
  ['an error page of a proxy', new RawResponse(502, '<html></html>')],
  ['a captive portal', new RawResponse(200, '<html></html>')],
])('shows the banner after %s', async (_description, reply) => {
  await renderStatus({
    'GET /me': reply,
    'GET /locations': reply,
  });

  expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
});

it('refetches once the health probe succeeds', async () => {
  const {apiStub} = await renderStatus({
    'GET /me': NETWORK_ERROR,
    'GET /locations': NETWORK_ERROR,
  });
  await screen.findByText(BANNER_TEXT);

  await act(() => jest.advanceTimersByTimeAsync(3500));

  expect(apiStub.getRequests('GET /me')).toHaveLength(2);
});

it('refuses a write while the network is disconnected', async () => {
  const {store, deviceServices} = await renderStatus();
  await act(async () => deviceServices.networkMonitor.setConnected(false));

  const result = await act(() => store.dispatch(saveResource.initiate({})));

  expect(result.error?.code).toBe('offline');
});

it('shows the time of the server when the device clock differs', async () => {
  await renderStatus({
    'GET /locations': new RawResponse(200, '{"data":[]}', {
      date: 'Sat, 12 Jun 2027 16:30:10 GMT',
    }),
  });

  expect(await screen.findByText('4:30 PM')).toBeOnTheScreen();
});

it('advances the clock each minute', async () => {
  await renderStatus();

  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText('2:01 PM')).toBeOnTheScreen();
});
