import {MINUTE_MS} from '@dueback/domain/time/constants';
import {act, screen} from '@testing-library/react-native';
import {Profiler} from 'react';

import {renderElement} from '../../../test/renderScreen';
import {Header} from './Header';

const advanceTime = durationMs =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Returns the Profiler's callback, without the calls from mounting. */
async function renderHeader() {
  jest.setSystemTime(new Date('2027-06-01T12:00:00Z'));
  const recordRender = jest.fn();
  await renderElement(
    <Profiler id="header" onRender={recordRender}>
      <Header title="Register" />
    </Profiler>,
  );
  await advanceTime(1000);
  recordRender.mockClear();
  return recordRender;
}

it('renders once a minute', async () => {
  const recordRender = await renderHeader();

  await advanceTime(MINUTE_MS);

  expect(recordRender).toHaveBeenCalledTimes(1);
});

it('does not render within a minute', async () => {
  const recordRender = await renderHeader();

  await advanceTime(MINUTE_MS / 2);

  expect(recordRender).not.toHaveBeenCalled();
});

it('does not re-render the title when the clock advances', async () => {
  await renderHeader();
  const previousProps = screen.getByRole('heading').props;

  await advanceTime(MINUTE_MS);

  // Rendering an element again gives it a new props object.
  expect(screen.getByRole('heading').props).toBe(previousProps);
});
