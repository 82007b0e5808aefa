import {renderAsync} from '@testing-library/react-native';

import {App} from '../src/App';
import {type RenderOptions, setWindowSize} from './renderScreen';
import {createTestEnvironment} from './testStore';
import {enterText, pressButton} from './userActions';

/** Starts the whole app, which is signed out unless `deviceServices` holds an earlier session. */
export async function renderApp({windowSize, ...options}: RenderOptions = {}) {
  setWindowSize(windowSize);
  const {apiStub, deviceServices} = createTestEnvironment(options);
  await renderAsync(<App deviceServices={deviceServices} />);
  return {apiStub, deviceServices};
}

export async function submitSignIn(email = 'admin@example.com') {
  await enterText('E-mail', email);
  await enterText('Password', 'test-password');
  await pressButton('Sign in');
}
