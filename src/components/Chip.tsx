import type {ReactElement} from 'react';
import {ScrollView} from 'react-native';

import {createStyleHook} from '../theme/createStyleHook';
import {radii, sizes, spacing} from '../theme/theme';
import {Icon, type IconName} from './Icon';
import type {Option} from './options';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  isSelected?: boolean;
  isDisabled?: boolean;
  icon?: IconName;
  role?: 'button' | 'tab' | 'checkbox' | 'radio';
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  isDisabled,
  icon,
  role = 'button',
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textPrimary';
  const isCheckable = role === 'checkbox' || role === 'radio';
  return (
    <Touchable
      role={role}
      aria-label={label}
      {...(isCheckable
        ? {'aria-checked': isSelected}
        : {'aria-selected': isSelected})}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <Text
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipRowProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** A scrolling row of filters, of which one is selected. */
export function ChipRow<Value>({
  options,
  value,
  onChange,
}: ChipRowProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.rowContent}>
      {options.map(option => (
        <Chip
          key={String(option.value)}
          {...option}
          role="tab"
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    maxWidth: 280,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.surfaceRaised,
  },
  selected: {backgroundColor: colors.accent},
  label: {flexShrink: 1},
  row: {flexGrow: 0, flexShrink: 0},
  rowContent: {gap: spacing.sm},
}));
