import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useContext,
} from 'react';
import {useColorScheme} from 'react-native';

import {selectThemePreference} from '../features/preferencesSlice';
import {useAppSelector} from '../hooks/storeHooks';
import {darkTheme, lightTheme, type Theme} from '../theme/theme';

const ThemeContext = createContext(darkTheme);

export function ThemeProvider({children}: PropsWithChildren): ReactElement {
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme();
  const scheme = preference === 'system' ? systemScheme : preference;
  return (
    <ThemeContext value={scheme === 'light' ? lightTheme : darkTheme}>
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
