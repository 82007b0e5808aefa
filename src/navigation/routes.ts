import type {OrderStatusFilter} from '@dueback/domain/api/orders';
import type {BottomTabScreenProps} from '@react-navigation/bottom-tabs';
import type {DrawerScreenProps} from '@react-navigation/drawer';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

type OrderParams = {orderId: string};

export type ManageTabParamList = {
  Catalogue: undefined;
  Pricing: {itemId?: string} | undefined;
  Promotions: undefined;
  Users: undefined;
  Locations: undefined;
};

export type DrawerParamList = {
  Register: undefined;
  Orders: {orderId?: string; statusFilter?: OrderStatusFilter} | undefined;
  Returns: undefined;
  Today: undefined;
  Calendar: undefined;
  Customers: undefined;
  CashDrawer: undefined;
  Reports: undefined;
  Manage: NavigatorScreenParams<ManageTabParamList> | undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  CreateBusiness: undefined;
  AcceptInvitation: undefined;
  ForgotPassword: {email?: string} | undefined;
  LocationPicker: undefined;
  Main: NavigatorScreenParams<DrawerParamList> | undefined;
  Cart: undefined;
  Checkout: OrderParams;
  Receipt: OrderParams & {
    /** The payment was for an order that was already confirmed. */
    isCollection?: boolean;
    /** Starts the handover without another tap. */
    shouldHandOver?: boolean;
  };
  OrderDetail: OrderParams;
  Checkin: OrderParams;
  EditOrder: OrderParams;
  Agreement: OrderParams;
  CustomerDetail: {customerId: string};
  Downtime: undefined;
  Transfers: undefined;
  Import: {resource: 'items' | 'customers'};
};

export type DrawerRouteName = keyof DrawerParamList;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

export type DrawerRouteProps<Name extends DrawerRouteName> =
  CompositeScreenProps<
    DrawerScreenProps<DrawerParamList, Name>,
    RootScreenProps<'Main'>
  >;

export type ManageTabProps<Name extends keyof ManageTabParamList> =
  CompositeScreenProps<
    BottomTabScreenProps<ManageTabParamList, Name>,
    DrawerRouteProps<'Manage'>
  >;
