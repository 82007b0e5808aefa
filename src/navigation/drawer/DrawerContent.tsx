import {
  type DrawerContentComponentProps,
  getDrawerStatusFromState,
} from '@react-navigation/drawer';
import type {ReactElement} from 'react';
import {Keyboard, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../components/Button';
import {useOptionalActiveLocation} from '../../hooks/sessionHooks';
import {useResponsive} from '../../hooks/useResponsive';
import {useSignOut} from '../../hooks/useSignOut';
import {CashOnHand} from '../../screens/cashDrawer/CashOnHand';
import {createStyleHook} from '../../theme/createStyleHook';
import {spacing} from '../../theme/theme';
import type {DrawerRouteName} from '../routes';
import {DrawerHead} from './DrawerHead';
import {DrawerRow} from './DrawerRow';

export function DrawerContent({
  state,
  navigation,
}: DrawerContentComponentProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isWide: isRail} = useResponsive();
  const location = useOptionalActiveLocation();
  const signOut = useSignOut();

  function showScreen(routeName: string): void {
    Keyboard.dismiss();
    navigation.navigate(routeName);
    navigation.closeDrawer();
  }

  return (
    <View
      role="navigation"
      aria-hidden={!isRail && getDrawerStatusFromState(state) === 'closed'}
      style={styles.fill}>
      <DrawerHead isRail={isRail} />
      <View
        style={[
          styles.fill,
          isRail && styles.rail,
          {paddingLeft: insets.left, paddingBottom: insets.bottom},
        ]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          contentContainerStyle={[styles.rows, isRail && styles.railRows]}>
          {state.routes.map((route, index) => (
            <DrawerRow
              key={route.name}
              routeName={route.name as DrawerRouteName}
              isActive={index === state.index}
              isRail={isRail}
              onPress={() => showScreen(route.name)}
            />
          ))}
        </ScrollView>
        {isRail && location && <CashOnHand isRail />}
        {!isRail && (
          <Button
            label="Sign out"
            icon="log-out-outline"
            variant="dangerOutline"
            size="small"
            onPress={signOut}
            style={styles.signOut}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  fill: {flex: 1},
  rail: {borderRightWidth: 1, borderRightColor: colors.border},
  rows: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.md,
  },
  railRows: {paddingHorizontal: spacing.xs},
  signOut: {margin: spacing.md},
}));
