import type {ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';
import {radii, spacing} from '../theme/theme';

export function Card({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

/** A card that forms a whole pane of a screen. */
export function Panel({style, ...viewProps}: ViewProps): ReactElement {
  const styles = useStyles();
  return <Card {...viewProps} style={[styles.panel, style]} />;
}

const useStyles = createStyleHook(({colors}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  panel: {padding: 20, borderRadius: radii.panel},
}));
