import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {type PropsWithChildren, type ReactElement, useContext} from 'react';
import {RefreshControl, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useTheme} from '../context/ThemeContext';
import {useAsyncAction} from '../hooks/useAsyncAction';
import {spacing} from '../theme/theme';

interface ScreenProps extends PropsWithChildren {
  /** Leave unset when the screen holds a `List`. */
  isScrollable?: boolean;
  /** Adds pull to refresh to a scrollable screen. */
  onRefresh?(): unknown;
  /** Centres content of at most this width. */
  maxWidth?: number;
}

/** The root of a screen: gutters, safe areas and a gap between children. */
export function Screen({
  isScrollable,
  onRefresh,
  maxWidth,
  children,
}: ScreenProps): ReactElement {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refresh = useAsyncAction(async () => onRefresh?.());
  const bounds = {
    maxWidth,
    paddingLeft: spacing.lg + insets.left,
    paddingRight: spacing.lg + insets.right,
    paddingBottom: Math.max(
      spacing.lg,
      hasTabBar ? 0 : insets.bottom + spacing.xs,
    ),
  };
  if (!isScrollable) {
    return (
      <View style={[styles.content, styles.fixed, bounds]}>{children}</View>
    );
  }
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, bounds]}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refresh.isRunning}
            onRefresh={refresh.run}
            tintColor={colors.accentText}
            colors={[colors.accent]}
          />
        )
      }>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    width: '100%',
    alignSelf: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
  },
  fixed: {flex: 1},
});
