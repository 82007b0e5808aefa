import type {ReactElement} from 'react';

import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useTheme} from '../../../context/ThemeContext';
import {createStyleHook} from '../../../theme/createStyleHook';
import {COLOR_BY_TONE, radii, spacing, type Tone} from '../../../theme/theme';

interface OutcomeTabProps {
  label: string;
  tone: Tone;
  rowCount: number;
  isSelected: boolean;
  onPress(): void;
}

export function OutcomeTab({
  label,
  tone,
  rowCount,
  isSelected,
  onPress,
}: OutcomeTabProps): ReactElement {
  const styles = useStyles();
  const {colors, tints} = useTheme();
  const color = COLOR_BY_TONE[tone];
  return (
    <Touchable
      role="tab"
      aria-label={`${label} ${rowCount}`}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[
        styles.tab,
        isSelected && {
          borderColor: colors[color],
          backgroundColor: tints[tone],
        },
      ]}>
      <Text
        variant="title"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit
        color={rowCount > 0 ? color : 'textSecondary'}>
        {rowCount.toLocaleString('en')}
      </Text>
      <Text
        variant="badge"
        numberOfLines={1}
        color={isSelected ? 'textPrimary' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
}));
