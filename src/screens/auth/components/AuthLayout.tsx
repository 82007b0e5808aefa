import type {PropsWithChildren, ReactElement} from 'react';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {Button} from '../../../components/Button';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useResponsive} from '../../../hooks/useResponsive';
import {createStyleHook} from '../../../theme/createStyleHook';
import {radii, spacing} from '../../../theme/theme';
import {BrandBar, BrandPanel} from './Brand';

interface AuthLayoutProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** Adds a link back to the sign-in screen. */
  onBack?(): void;
}

/** The frame of every screen that precedes the drawer. */
export function AuthLayout({
  title,
  subtitle,
  onBack,
  children,
}: AuthLayoutProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {isWide, isPhone} = useResponsive();
  return (
    <View
      style={[
        styles.screen,
        isWide && styles.wideScreen,
        {paddingTop: insets.top},
      ]}>
      {isWide ? <BrandPanel /> : <BrandBar />}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={[styles.pane, !isWide && styles.stackedPane]}
        contentContainerStyle={[
          styles.content,
          !isPhone && styles.centeredContent,
          {paddingBottom: insets.bottom + spacing.xl},
        ]}>
        <Column gap="lg" style={styles.form}>
          {onBack && (
            <Button
              label="Back to sign in"
              variant="text"
              icon="arrow-back"
              onPress={onBack}
              style={styles.backButton}
            />
          )}
          <Column gap="xs" style={styles.heading}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
          </Column>
          {children}
        </Column>
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.accent},
  wideScreen: {flexDirection: 'row'},
  pane: {flex: 1, backgroundColor: colors.background},
  stackedPane: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xl,
  },
  centeredContent: {justifyContent: 'center'},
  form: {width: '100%', maxWidth: 480},
  heading: {marginBottom: spacing.xs},
  backButton: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginVertical: -spacing.sm,
  },
}));
