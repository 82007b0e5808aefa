import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import {type PropsWithChildren, type ReactElement, useMemo} from 'react';
import {KeyboardAvoidingView, Platform, StatusBar, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {MenuProvider} from 'react-native-popup-menu';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {ConfirmProvider} from './context/ConfirmContext';
import {DeviceServicesContext} from './context/DeviceServicesContext';
import {OverlayHost, OverlayProvider} from './context/OverlayContext';
import {ThemeProvider, useTheme} from './context/ThemeContext';
import {ToastProvider} from './context/ToastContext';
import type {DeviceServices} from './device/DeviceServices';
import type {AppStore} from './store';
import {createStyleHook} from './theme/createStyleHook';
import type {Theme} from './theme/theme';

interface AppProvidersProps extends PropsWithChildren {
  deviceServices: DeviceServices;
  store: AppStore;
}

function createNavigationTheme({isDark, colors}: Theme): NavigationTheme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accentText,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

function ThemedProviders({children}: PropsWithChildren): ReactElement {
  const theme = useTheme();
  const styles = useStyles();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    // Neither iOS nor edge-to-edge Android resizes the window for the keyboard, so the whole app does.
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ToastProvider>
        <OverlayProvider>
          <ConfirmProvider>
            <NavigationContainer theme={navigationTheme}>
              <OverlayHost>
                <MenuProvider
                  backHandler={Platform.OS === 'android'}
                  SafeAreaComponent={View}>
                  {children}
                </MenuProvider>
              </OverlayHost>
            </NavigationContainer>
          </ConfirmProvider>
        </OverlayProvider>
      </ToastProvider>
    </KeyboardAvoidingView>
  );
}

export function AppProviders({
  deviceServices,
  store,
  children,
}: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <DeviceServicesContext value={deviceServices}>
          <StoreProvider store={store}>
            <ThemeProvider>
              <ThemedProviders>{children}</ThemedProviders>
            </ThemeProvider>
          </StoreProvider>
        </DeviceServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  root: {flex: 1, backgroundColor: colors.background},
}));
