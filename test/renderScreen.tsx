import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {renderAsync} from '@testing-library/react-native';
import type {ComponentType, ReactElement} from 'react';
import {Dimensions} from 'react-native';

import {AppProviders} from '../src/AppProviders';
import type {RootStackParamList} from '../src/navigation/routes';
import {ConnectivityMonitor} from '../src/sync/ConnectivityMonitor';
import {createSignedInStore, type TestOptions} from './testStore';

const WINDOW_SIZES = {
  phone: {width: 390, height: 844},
  tablet: {width: 1280, height: 800},
};

const DESTINATION_NAMES: (keyof RootStackParamList)[] = [
  'Main',
  'Cart',
  'Checkout',
  'Receipt',
  'OrderDetail',
  'Checkin',
  'EditOrder',
  'Agreement',
  'CustomerDetail',
  'Downtime',
  'Transfers',
  'Import',
];

const Stack = createNativeStackNavigator();

export interface RenderOptions extends TestOptions {
  windowSize?: keyof typeof WINDOW_SIZES;
}

export function setWindowSize(
  windowSize: RenderOptions['windowSize'] = 'tablet',
) {
  Dimensions.set({
    window: {...WINDOW_SIZES[windowSize], scale: 2, fontScale: 1},
  });
}

function EmptyScreen() {
  return null;
}

/** Renders one screen for a signed-in user. The routes that it can navigate to are empty. */
export async function renderScreen(
  Screen: ComponentType<any>,
  {params, windowSize, ...options}: RenderOptions & {params?: object} = {},
) {
  setWindowSize(windowSize);
  const {store, apiStub, deviceServices} = createSignedInStore(options);
  let currentRoute: {name: string; params?: object} | undefined;
  await renderAsync(
    <AppProviders deviceServices={deviceServices} store={store}>
      <ConnectivityMonitor />
      <Stack.Navigator
        screenOptions={{headerShown: false}}
        screenListeners={({route}) => ({
          focus() {
            currentRoute = {name: route.name, params: route.params};
          },
        })}>
        <Stack.Screen
          name="ScreenUnderTest"
          component={Screen}
          initialParams={params}
        />
        {DESTINATION_NAMES.map(name => (
          <Stack.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Stack.Navigator>
    </AppProviders>,
  );
  return {store, apiStub, deviceServices, getCurrentRoute: () => currentRoute};
}

export function renderElement(element: ReactElement, options?: RenderOptions) {
  return renderScreen(() => element, options);
}
