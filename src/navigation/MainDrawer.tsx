import {
  createDrawerNavigator,
  type DrawerContentComponentProps,
  type DrawerHeaderProps,
} from '@react-navigation/drawer';
import type {PropsWithChildren, ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../context/ThemeContext';
import {selectActiveLocationId} from '../features/sessionSlice';
import {useIsAdmin} from '../hooks/sessionHooks';
import {useAppSelector} from '../hooks/storeHooks';
import {useResponsive} from '../hooks/useResponsive';
import {CalendarScreen} from '../screens/calendar/CalendarScreen';
import {CashDrawerScreen} from '../screens/cashDrawer/CashDrawerScreen';
import {CustomersScreen} from '../screens/customers/CustomersScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {ReportsScreen} from '../screens/reports/ReportsScreen';
import {ReturnsScreen} from '../screens/returns/ReturnsScreen';
import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {HomeScreen} from '../screens/setup/HomeScreen';
import {TodayScreen} from '../screens/today/TodayScreen';
import {sizes} from '../theme/theme';
import {DrawerContent} from './drawer/DrawerContent';
import {DRAWER_ITEMS} from './drawer/drawerItems';
import {PausableScreen} from './drawer/PausableScreen';
import {Header} from './header/Header';
import {ManageTabs} from './ManageTabs';
import type {DrawerParamList, DrawerRouteName} from './routes';

const DRAWER_WIDTH = 300;

const Drawer = createDrawerNavigator<DrawerParamList>();

function renderHeader({
  route,
  options,
  navigation,
}: DrawerHeaderProps): ReactElement {
  return (
    <Header
      title={options.title ?? DRAWER_ITEMS[route.name as DrawerRouteName].title}
      onOpenDrawer={navigation.openDrawer}
    />
  );
}

function renderDrawerContent(props: DrawerContentComponentProps): ReactElement {
  return <DrawerContent {...props} />;
}

function renderPausableScreen({children}: PropsWithChildren): ReactElement {
  return <PausableScreen>{children}</PausableScreen>;
}

export function MainDrawer(): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {isWide} = useResponsive();
  const isAdmin = useIsAdmin();
  const locationId = useAppSelector(selectActiveLocationId);
  return (
    <Drawer.Navigator
      drawerContent={renderDrawerContent}
      screenOptions={{
        header: renderHeader,
        drawerType: isWide ? 'permanent' : 'front',
        overlayColor: colors.backdrop,
        drawerStyle: {
          width: insets.left + (isWide ? sizes.rail : DRAWER_WIDTH),
          borderRightWidth: 0,
          borderEndWidth: 0,
          borderTopRightRadius: 0,
          borderBottomRightRadius: 0,
        },
      }}>
      {/* A new key remounts these screens, so that no selection carries over to another location. */}
      <Drawer.Group navigationKey={locationId ?? 'none'}>
        <Drawer.Screen name="Register" component={HomeScreen} />
        {locationId !== null && (
          <Drawer.Group screenLayout={renderPausableScreen}>
            <Drawer.Screen name="Orders" component={OrdersScreen} />
            <Drawer.Screen name="Returns" component={ReturnsScreen} />
            <Drawer.Screen name="Today" component={TodayScreen} />
            <Drawer.Screen name="Calendar" component={CalendarScreen} />
            <Drawer.Screen name="Customers" component={CustomersScreen} />
            <Drawer.Screen name="CashDrawer" component={CashDrawerScreen} />
            {isAdmin && (
              <Drawer.Screen name="Reports" component={ReportsScreen} />
            )}
          </Drawer.Group>
        )}
      </Drawer.Group>
      {isAdmin && <Drawer.Screen name="Manage" component={ManageTabs} />}
      <Drawer.Screen name="Settings" component={SettingsScreen} />
    </Drawer.Navigator>
  );
}
