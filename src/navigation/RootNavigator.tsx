import {isAdmin} from '@dueback/domain/access/permissions';
import {
  createNativeStackNavigator,
  type NativeStackHeaderProps,
} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';

import {
  selectActiveLocationId,
  selectIsLocationPickerRequired,
  selectUser,
} from '../features/sessionSlice';
import {useAppSelector} from '../hooks/storeHooks';
import {AcceptInvitationScreen} from '../screens/account/AcceptInvitationScreen';
import {ForgotPasswordScreen} from '../screens/account/ForgotPasswordScreen';
import {AgreementScreen} from '../screens/agreement/AgreementScreen';
import {CreateBusinessScreen} from '../screens/auth/CreateBusinessScreen';
import {LocationPickerScreen} from '../screens/auth/LocationPickerScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {CheckoutScreen} from '../screens/checkout/CheckoutScreen';
import {CustomerDetailScreen} from '../screens/customers/CustomerDetailScreen';
import {DowntimeScreen} from '../screens/downtime/DowntimeScreen';
import {ImportScreen} from '../screens/imports/ImportScreen';
import {EditOrderScreen} from '../screens/orderChanges/EditOrderScreen';
import {OrderDetailScreen} from '../screens/orders/OrderDetailScreen';
import {ReceiptScreen} from '../screens/receipt/ReceiptScreen';
import {CartScreen} from '../screens/register/CartScreen';
import {CheckinScreen} from '../screens/returns/CheckinScreen';
import {TransfersScreen} from '../screens/transfers/TransfersScreen';
import {SessionSync} from '../sync/SessionSync';
import {Header} from './header/Header';
import {MainDrawer} from './MainDrawer';
import type {RootStackParamList} from './routes';

const NO_HEADER = {headerShown: false};

const Stack = createNativeStackNavigator<RootStackParamList>();

function renderHeader({
  route,
  options,
  navigation,
}: NativeStackHeaderProps): ReactElement {
  return (
    <Header title={options.title ?? route.name} onBack={navigation.goBack} />
  );
}

function renderSignedOutScreens(): ReactElement {
  return (
    <Stack.Group screenOptions={NO_HEADER}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="CreateBusiness" component={CreateBusinessScreen} />
      <Stack.Screen
        name="AcceptInvitation"
        component={AcceptInvitationScreen}
      />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
    </Stack.Group>
  );
}

/** A change of `locationId` removes these screens from the stack. */
function renderLocationScreens(
  locationId: string,
  hasAdminRole: boolean,
): ReactElement {
  return (
    <Stack.Group navigationKey={locationId}>
      <Stack.Screen name="Cart" component={CartScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="Receipt" component={ReceiptScreen} />
      <Stack.Screen
        name="OrderDetail"
        component={OrderDetailScreen}
        options={{title: 'Order'}}
      />
      <Stack.Screen
        name="Checkin"
        component={CheckinScreen}
        options={{title: 'Check in'}}
      />
      <Stack.Screen
        name="EditOrder"
        component={EditOrderScreen}
        options={{title: 'Edit order'}}
      />
      <Stack.Screen
        name="Agreement"
        component={AgreementScreen}
        options={{gestureEnabled: false}}
      />
      <Stack.Screen
        name="CustomerDetail"
        component={CustomerDetailScreen}
        options={{title: 'Customer'}}
      />
      <Stack.Screen
        name="Downtime"
        component={DowntimeScreen}
        options={{title: 'Out of service'}}
      />
      {hasAdminRole && (
        <Stack.Screen name="Transfers" component={TransfersScreen} />
      )}
    </Stack.Group>
  );
}

export function RootNavigator(): ReactElement {
  const user = useAppSelector(selectUser);
  const locationId = useAppSelector(selectActiveLocationId);
  const isLocationPickerRequired = useAppSelector(
    selectIsLocationPickerRequired,
  );

  function renderScreens(): ReactElement {
    if (!user) {
      return renderSignedOutScreens();
    }
    if (isLocationPickerRequired) {
      return (
        <Stack.Screen
          name="LocationPicker"
          component={LocationPickerScreen}
          options={NO_HEADER}
        />
      );
    }
    return (
      <>
        <Stack.Screen name="Main" component={MainDrawer} options={NO_HEADER} />
        {locationId !== null &&
          renderLocationScreens(locationId, isAdmin(user))}
        {isAdmin(user) && (
          <Stack.Screen name="Import" component={ImportScreen} />
        )}
      </>
    );
  }

  return (
    <>
      {user && <SessionSync />}
      <Stack.Navigator screenOptions={{header: renderHeader}}>
        {renderScreens()}
      </Stack.Navigator>
    </>
  );
}
