import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Text} from '../../../components/Text';
import {useTheme} from '../../../context/ThemeContext';
import {useFormatters} from '../../../hooks/useFormatters';
import {useResponsive} from '../../../hooks/useResponsive';
import {COLOR_BY_TONE, radii, spacing, type Tone} from '../../../theme/theme';

interface AmountCardProps {
  label: string;
  amount: number;
  tone: Tone;
  flex?: number;
}

export function AmountCard({
  label,
  amount,
  tone,
  flex,
}: AmountCardProps): ReactElement {
  const {tints} = useTheme();
  const {isPhone} = useResponsive();
  const amountText = useFormatters().formatMoney(amount);
  return (
    <View
      accessible
      aria-label={`${label} ${amountText}`}
      style={[styles.card, {flex, backgroundColor: tints[tone]}]}>
      <Text variant="label" color={COLOR_BY_TONE[tone]} align="center">
        {label}
      </Text>
      <Text
        variant={isPhone ? 'title' : 'headline'}
        color={COLOR_BY_TONE[tone]}
        align="center"
        isTabular
        numberOfLines={1}
        adjustsFontSizeToFit>
        {amountText}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.tile,
  },
});
