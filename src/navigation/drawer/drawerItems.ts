import type {IconName} from '../../components/Icon';
import type {DrawerRouteName} from '../routes';

interface DrawerItem {
  title: string;
  icon: IconName;
  activeIcon: IconName;
}

export const DRAWER_ITEMS: Record<DrawerRouteName, DrawerItem> = {
  Register: {title: 'Register', icon: 'cart-outline', activeIcon: 'cart'},
  Orders: {title: 'Orders', icon: 'receipt-outline', activeIcon: 'receipt'},
  Returns: {
    title: 'Returns',
    icon: 'return-down-back-outline',
    activeIcon: 'return-down-back',
  },
  Today: {title: 'Today', icon: 'grid-outline', activeIcon: 'grid'},
  Calendar: {
    title: 'Calendar',
    icon: 'calendar-outline',
    activeIcon: 'calendar',
  },
  Customers: {title: 'Customers', icon: 'people-outline', activeIcon: 'people'},
  CashDrawer: {title: 'Cash drawer', icon: 'cash-outline', activeIcon: 'cash'},
  Reports: {
    title: 'Reports',
    icon: 'bar-chart-outline',
    activeIcon: 'bar-chart',
  },
  Manage: {title: 'Manage', icon: 'briefcase-outline', activeIcon: 'briefcase'},
  Settings: {
    title: 'Settings',
    icon: 'settings-outline',
    activeIcon: 'settings',
  },
};
