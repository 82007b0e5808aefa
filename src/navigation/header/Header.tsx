import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton} from '../../components/IconButton';
import {OfflineBanner} from '../../components/OfflineBanner';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useOptionalActiveLocation} from '../../hooks/sessionHooks';
import {useResponsive} from '../../hooks/useResponsive';
import {createStyleHook} from '../../theme/createStyleHook';
import {sizes, spacing} from '../../theme/theme';
import {Clock} from './Clock';
import {ConnectionStatus} from './ConnectionStatus';
import {LocationSwitcher} from './LocationSwitcher';
import {OverflowMenu} from './OverflowMenu';

interface HeaderProps {
  title: string;
  onBack?(): void;
  onOpenDrawer?(): void;
}

export function Header({
  title,
  onBack,
  onOpenDrawer,
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isPhone, isWide} = useResponsive();
  const location = useOptionalActiveLocation();
  const isFocused = useIsFocused();
  const hasDrawerButton = onOpenDrawer !== undefined && !isWide;
  return (
    <View>
      <View
        style={[
          styles.bar,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        <Row
          gap="none"
          style={[styles.content, isPhone && styles.phoneContent]}>
          {onBack && (
            <IconButton
              icon="arrow-back"
              iconSize={24}
              label="Back"
              color="onAccent"
              onPress={onBack}
            />
          )}
          {hasDrawerButton && (
            <IconButton
              icon="menu"
              iconSize={26}
              label="Open menu"
              color="onAccent"
              onPress={onOpenDrawer}
            />
          )}
          <Text
            role="heading"
            variant="heading"
            color="onAccent"
            numberOfLines={1}
            style={[
              styles.title,
              !onBack && !hasDrawerButton && styles.leadingTitle,
            ]}>
            {title}
          </Text>
          <Row flex={1} justify="flex-end" style={styles.controls}>
            {location && <LocationSwitcher location={location} />}
            {!isPhone && <ConnectionStatus />}
            {!isPhone && location && <Clock timezone={location.timezone} />}
          </Row>
          {!isPhone && <OverflowMenu />}
        </Row>
      </View>
      {isFocused && <OfflineBanner />}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  bar: {zIndex: 1, backgroundColor: colors.accent},
  content: {height: sizes.header, paddingHorizontal: spacing.sm},
  phoneContent: {paddingRight: spacing.lg},
  title: {
    flexShrink: 1,
    marginLeft: spacing.xs,
    marginRight: spacing.md,
    letterSpacing: 1.6,
    textTransform: 'uppercase',
  },
  leadingTitle: {marginLeft: spacing.md},
  controls: {minWidth: 120},
}));
