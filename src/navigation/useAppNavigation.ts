import {
  CommonActions,
  StackActions,
  useNavigation,
} from '@react-navigation/native';
import {useMemo} from 'react';

import type {DrawerParamList, RootStackParamList} from './routes';

type Destination<ParamList> = {
  [Name in keyof ParamList]: undefined extends ParamList[Name]
    ? [name: Name, params?: ParamList[Name]]
    : [name: Name, params: ParamList[Name]];
}[keyof ParamList];

export interface AppNavigation {
  navigate(...destination: Destination<RootStackParamList>): void;
  replace(...destination: Destination<RootStackParamList>): void;
  /** Closes every full-screen route and shows a screen of the drawer. */
  showDrawerScreen(...destination: Destination<DrawerParamList>): void;
  goBack(): void;
}

/** Returns typed navigation that behaves the same in a stack, drawer or tab screen, and in a sheet. */
export function useAppNavigation(): AppNavigation {
  const navigation = useNavigation();
  return useMemo(
    () => ({
      navigate: (...[name, params]) =>
        navigation.dispatch(CommonActions.navigate(name, params)),
      replace: (...[name, params]) =>
        navigation.dispatch(StackActions.replace(name, params)),
      showDrawerScreen: (...[screen, params]) =>
        navigation.dispatch(
          CommonActions.navigate('Main', {screen, params}, {pop: true}),
        ),
      goBack: () => navigation.goBack(),
    }),
    [navigation],
  );
}
