import type {ReactElement} from 'react';
import {View} from 'react-native';

import {CountBadge} from '../../components/Badge';
import {Icon} from '../../components/Icon';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {selectDrawerBadgeCount} from '../../features/drawerBadgesSlice';
import {useAppSelector} from '../../hooks/storeHooks';
import {createStyleHook} from '../../theme/createStyleHook';
import {radii, spacing} from '../../theme/theme';
import type {DrawerRouteName} from '../routes';
import {DRAWER_ITEMS} from './drawerItems';

interface DrawerRowProps {
  routeName: DrawerRouteName;
  isActive: boolean;
  isRail: boolean;
  onPress(): void;
}

export function DrawerRow({
  routeName,
  isActive,
  isRail,
  onPress,
}: DrawerRowProps): ReactElement {
  const styles = useStyles();
  const badgeCount = useAppSelector(state =>
    selectDrawerBadgeCount(state, routeName),
  );
  const {title, icon, activeIcon} = DRAWER_ITEMS[routeName];
  const color = isActive ? 'accentText' : 'textSecondary';
  return (
    <Touchable
      role="link"
      aria-label={badgeCount > 0 ? `${title}, ${badgeCount} new` : title}
      aria-selected={isActive}
      onPress={onPress}
      style={[
        styles.item,
        isRail ? styles.railItem : styles.row,
        isActive && styles.active,
      ]}>
      <Icon name={isActive ? activeIcon : icon} size={24} color={color} />
      <Text
        variant={isRail ? 'badge' : 'strong'}
        color={color}
        style={isRail ? styles.railTitle : styles.rowTitle}>
        {title}
      </Text>
      <View style={isRail && styles.railBadge}>
        <CountBadge count={badgeCount} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({tints}) => ({
  item: {alignItems: 'center', borderRadius: radii.button},
  active: {backgroundColor: tints.accent},
  row: {
    flexDirection: 'row',
    gap: spacing.lg,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
  rowTitle: {flex: 1},
  railItem: {justifyContent: 'center', gap: spacing.xs, minHeight: 64},
  railTitle: {textAlign: 'center', letterSpacing: -0.1},
  railBadge: {position: 'absolute', top: spacing.xs, left: '55%'},
}));
