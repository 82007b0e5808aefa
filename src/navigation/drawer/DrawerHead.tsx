import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Logo} from '../../components/Logo';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {
  useBusiness,
  useCurrentUser,
  useOptionalActiveLocation,
} from '../../hooks/sessionHooks';
import {CashOnHand} from '../../screens/cashDrawer/CashOnHand';
import {createStyleHook} from '../../theme/createStyleHook';
import {sizes, spacing} from '../../theme/theme';

export function DrawerHead({isRail}: {isRail: boolean}): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useCurrentUser();
  const business = useBusiness();
  const location = useOptionalActiveLocation();
  const safeArea = {paddingTop: insets.top, paddingLeft: insets.left};
  if (isRail) {
    return (
      <View style={[styles.railHead, safeArea]}>
        <Column align="center" justify="center" style={styles.railContent}>
          <Logo size={32} />
        </Column>
      </View>
    );
  }
  return (
    <View style={[styles.head, safeArea]}>
      <Column style={styles.content}>
        <Row>
          <Logo size={48} />
          <Column flex={1} gap="none">
            <Text variant="heading" color="onAccent" numberOfLines={1}>
              {user.displayName}
            </Text>
            <Text variant="caption" color="onAccent" numberOfLines={2}>
              {business.name}
            </Text>
          </Column>
        </Row>
        {location && <CashOnHand isRail={false} />}
      </Column>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  head: {backgroundColor: colors.accent},
  content: {paddingHorizontal: spacing.lg, paddingVertical: spacing.xl},
  railHead: {backgroundColor: colors.accentDark},
  railContent: {height: sizes.header},
}));
