import {type ReactElement, useRef} from 'react';
import {Menu, MenuOptions, MenuTrigger} from 'react-native-popup-menu';

import {Icon, type IconName} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useTheme} from '../../context/ThemeContext';
import {themeSelected} from '../../features/preferencesSlice';
import {useAppDispatch} from '../../hooks/storeHooks';
import {useSignOut} from '../../hooks/useSignOut';
import {api, TAG_TYPES} from '../../services/api';
import {createStyleHook} from '../../theme/createStyleHook';
import {FLOATING_SHADOW, radii, spacing} from '../../theme/theme';
import {useAppNavigation} from '../useAppNavigation';

interface MenuItem {
  label: string;
  icon: IconName;
  onSelect(): void;
}

export function OverflowMenu(): ReactElement {
  const styles = useStyles();
  const {isDark} = useTheme();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const signOut = useSignOut();
  const menuRef = useRef<Menu>(null);

  const items: MenuItem[] = [
    {
      label: 'Refresh',
      icon: 'refresh',
      onSelect: () => dispatch(api.util.invalidateTags([...TAG_TYPES])),
    },
    {
      label: isDark ? 'Light theme' : 'Dark theme',
      icon: isDark ? 'sunny-outline' : 'moon-outline',
      onSelect: () => dispatch(themeSelected(isDark ? 'light' : 'dark')),
    },
    {
      label: 'Settings',
      icon: 'settings-outline',
      onSelect: () => navigation.showDrawerScreen('Settings'),
    },
    {label: 'Sign out', icon: 'log-out-outline', onSelect: signOut},
  ];

  async function selectItem(item: MenuItem): Promise<void> {
    await menuRef.current?.close();
    item.onSelect();
  }

  return (
    <Menu ref={menuRef}>
      <IconButton
        icon="ellipsis-vertical"
        label="More options"
        color="onAccent"
        onPress={() => menuRef.current?.open()}
      />
      {/* An empty trigger anchors the menu below the button. */}
      <MenuTrigger disabled />
      <MenuOptions optionsContainerStyle={styles.menu}>
        {items.map(item => (
          <Touchable
            key={item.label}
            role="menuitem"
            aria-label={item.label}
            onPress={() => selectItem(item)}
            style={styles.item}>
            <Icon name={item.icon} size={20} color="accentText" />
            <Text>{item.label}</Text>
          </Touchable>
        ))}
      </MenuOptions>
    </Menu>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  menu: {
    width: 220,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
  },
}));
