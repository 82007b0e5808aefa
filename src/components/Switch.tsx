import type {ReactElement} from 'react';
import {View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';

import {createStyleHook} from '../theme/createStyleHook';
import {radii, sizes, spacing, TRANSITION_DURATION_MS} from '../theme/theme';
import {Column} from './Stack';
import {Text} from './Text';
import {Touchable} from './Touchable';

const THUMB_DIAMETER = 26;
const THUMB_TRANSLATE_X = 20;
const TRACK_PADDING = 3;

interface SwitchProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
  /** Leaves `label` to screen readers, for a row that has its own title. */
  isLabelHidden?: boolean;
}

/** The whole row, label included, is the touch target. */
export function Switch({
  label,
  description,
  value,
  onChange,
  isDisabled,
  isLabelHidden,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRANSLATE_X : 0, {
          duration: TRANSITION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={styles.row}>
      {!isLabelHidden && (
        <Column flex={1} gap="none">
          <Text variant="strong">{label}</Text>
          {description ? <Text variant="caption">{description}</Text> : null}
        </Column>
      )}
      <View style={[styles.track, value && styles.checkedTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  track: {
    width: THUMB_DIAMETER + THUMB_TRANSLATE_X + 2 * TRACK_PADDING,
    padding: TRACK_PADDING,
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  checkedTrack: {backgroundColor: colors.accent},
  thumb: {
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    borderRadius: radii.round,
    backgroundColor: colors.onAccent,
  },
}));
