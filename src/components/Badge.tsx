import type {ReactElement} from 'react';
import {View} from 'react-native';

import {useTheme} from '../context/ThemeContext';
import {createStyleHook} from '../theme/createStyleHook';
import {COLOR_BY_TONE, radii, spacing, type Tone} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  const {tints} = useTheme();
  const styles = useStyles();
  return (
    // The outer view takes the parent's alignment, so that the badge never stretches.
    <View style={styles.container}>
      <View style={[styles.badge, {backgroundColor: tints[tone]}]}>
        {icon && <Icon name={icon} size={12} color={COLOR_BY_TONE[tone]} />}
        <Text
          variant="badge"
          color={COLOR_BY_TONE[tone]}
          numberOfLines={1}
          style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

/** Renders nothing for a count of 0. */
export function CountBadge({count}: {count: number}): ReactElement | null {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.count}>
      <Text variant="badge" color="onAccent" align="center">
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  container: {maxWidth: '100%', alignItems: 'flex-start'},
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
  label: {flexShrink: 1},
  count: {
    minWidth: 20,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.round,
    backgroundColor: colors.danger,
  },
}));
