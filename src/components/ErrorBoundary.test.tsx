import {screen} from '@testing-library/react-native';
import {useState} from 'react';

import {renderElement} from '../../test/renderScreen';
import {pressButton} from '../../test/userActions';
import {Button} from './Button';
import {ErrorBoundary} from './ErrorBoundary';

function CrashingButton() {
  const [isPressed, setIsPressed] = useState(false);
  if (isPressed) {
    throw new TypeError('Cannot render maya@example.com');
  }
  return <Button label="Crash" onPress={() => setIsPressed(true)} />;
}

async function renderCrash() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = {recordError: jest.fn()};
  await renderElement(
    <ErrorBoundary crashReporter={crashReporter}>
      <CrashingButton />
    </ErrorBoundary>,
  );
  await pressButton('Crash');
  return crashReporter;
}

it('reports the error without its message', async () => {
  const crashReporter = await renderCrash();

  const [error] = crashReporter.recordError.mock.lastCall;
  expect(error.message).toBe('TypeError');
  expect(error.stack).not.toContain('maya@example.com');
});

it('renders its children again after Continue', async () => {
  await renderCrash();

  await pressButton('Continue');

  expect(screen.getByText('Crash')).toBeOnTheScreen();
});
