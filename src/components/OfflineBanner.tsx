import type {ReactElement} from 'react';

import {useIsOffline} from '../hooks/useIsOffline';
import {createStyleHook} from '../theme/createStyleHook';
import {spacing} from '../theme/theme';
import {FadeInView} from './FadeInView';
import {Icon} from './Icon';
import {Text} from './Text';

export function OfflineBanner(): ReactElement | null {
  const styles = useStyles();
  const isOffline = useIsOffline();
  if (!isOffline) {
    return null;
  }
  return (
    <FadeInView offsetY={-spacing.lg} aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline" size={18} color="warning" />
      <Text variant="captionStrong" color="warning">
        Offline – browsing only
      </Text>
    </FadeInView>
  );
}

const useStyles = createStyleHook(({tints}) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: tints.warning,
  },
}));
