import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Icon, type IconName} from '../components/Icon';
import {useTheme} from '../context/ThemeContext';
import {useResponsive} from '../hooks/useResponsive';
import {CatalogueScreen} from '../screens/catalogue/CatalogueScreen';
import {LocationsScreen} from '../screens/locations/LocationsScreen';
import {PricingScreen} from '../screens/pricing/PricingScreen';
import {PromotionsScreen} from '../screens/promotions/PromotionsScreen';
import {UsersScreen} from '../screens/users/UsersScreen';
import {typography} from '../theme/theme';
import type {ManageTabParamList} from './routes';

const TAB_BAR_HEIGHT = 60;

const Tabs = createBottomTabNavigator<ManageTabParamList>();

function createTabOptions(
  icon: IconName,
  activeIcon: IconName,
): BottomTabNavigationOptions {
  return {
    tabBarIcon: ({focused}) => (
      <Icon
        name={focused ? activeIcon : icon}
        color={focused ? 'accentText' : 'textSecondary'}
      />
    ),
  };
}

export function ManageTabs(): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const {isPhone} = useResponsive();
  return (
    <Tabs.Navigator
      screenOptions={({route}) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: isPhone ? 'below-icon' : 'beside-icon',
        tabBarLabelStyle: [
          isPhone ? typography.badge : typography.strong,
          {fontWeight: 'normal'},
        ],
        tabBarStyle: {height: TAB_BAR_HEIGHT + insets.bottom},
      })}>
      <Tabs.Screen
        name="Catalogue"
        component={CatalogueScreen}
        options={createTabOptions('cube-outline', 'cube')}
      />
      <Tabs.Screen
        name="Pricing"
        component={PricingScreen}
        options={createTabOptions('pricetags-outline', 'pricetags')}
      />
      <Tabs.Screen
        name="Promotions"
        component={PromotionsScreen}
        options={createTabOptions('megaphone-outline', 'megaphone')}
      />
      <Tabs.Screen
        name="Users"
        component={UsersScreen}
        options={createTabOptions('person-circle-outline', 'person-circle')}
      />
      <Tabs.Screen
        name="Locations"
        component={LocationsScreen}
        options={createTabOptions('storefront-outline', 'storefront')}
      />
    </Tabs.Navigator>
  );
}
