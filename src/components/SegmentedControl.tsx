import type {ReactElement} from 'react';
import {View} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';
import {radii, sizes, spacing} from '../theme/theme';
import {Icon} from './Icon';
import type {Option} from './options';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  size?: 'large' | 'small';
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  size = 'small',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const isSelected = option.value === value;
        const color = isSelected ? 'onAccent' : 'accentText';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              styles[size],
              isSelected && styles.selected,
            ]}>
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            <Text
              variant={size === 'large' ? 'button' : 'captionStrong'}
              color={color}
              numberOfLines={1}
              style={styles.label}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  group: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  large: {flexBasis: 0, minHeight: sizes.control},
  small: {minHeight: sizes.touchTarget},
  selected: {backgroundColor: colors.accent},
  label: {flexShrink: 1},
}));
