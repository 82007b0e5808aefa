import type {RentalPeriod} from '@dueback/domain/time/rentalPeriod';
import {type ReactElement, useMemo} from 'react';
import {StyleSheet} from 'react-native';

import {FadeInView} from '../../../components/FadeInView';
import {Notice} from '../../../components/Notice';
import {QuantityStepper} from '../../../components/QuantityStepper';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {type Formatters, useFormatters} from '../../../hooks/useFormatters';
import {spacing} from '../../../theme/theme';
import {useCartActions} from '../cartHooks';
import type {QuotedLine} from '../useCartQuote';

interface CartLineRowProps {
  line: QuotedLine;
  rentalPeriod: RentalPeriod;
}

/** Returns "12 Jun", "12 – 14 Jun" or "30 Jun – 2 Jul". */
function formatDateRange(
  {startAt, endAt}: RentalPeriod,
  formatDate: Formatters['formatDate'],
): string {
  const isSameWhenFormatted = (pattern: string): boolean =>
    formatDate(startAt, pattern) === formatDate(endAt, pattern);
  const endText = formatDate(endAt, 'd MMM');
  if (isSameWhenFormatted('yyyy-MM-dd')) {
    return endText;
  }
  return `${formatDate(startAt, isSameWhenFormatted('yyyy-MM') ? 'd' : 'd MMM')} – ${endText}`;
}

export function CartLineRow({
  line,
  rentalPeriod,
}: CartLineRowProps): ReactElement {
  const {formatMoney, formatDate} = useFormatters();
  const {setQuantity} = useCartActions();
  const dateRange = useMemo(
    () => formatDateRange(rentalPeriod, formatDate),
    [rentalPeriod, formatDate],
  );
  return (
    <FadeInView offsetY={spacing.sm} style={styles.line}>
      <Row gap="sm">
        <Column flex={1} gap="none">
          <Text variant="strong">{line.name}</Text>
          {line.priceDescription !== '' && (
            <Text variant="caption">{`${dateRange} · ${line.priceDescription}`}</Text>
          )}
        </Column>
        <QuantityStepper
          label={line.name}
          value={line.qty}
          max={line.availableUnits}
          onChange={qty => setQuantity(line.id, qty)}
        />
        <Text variant="strong" align="right" isTabular style={styles.price}>
          {formatMoney(line.price)}
        </Text>
      </Row>
      <Notice
        tone="error"
        message={line.errorMessage}
        action={{
          label: 'Remove',
          accessibilityLabel: `Remove ${line.name}`,
          onPress: () => setQuantity(line.id, 0),
        }}
      />
    </FadeInView>
  );
}

const styles = StyleSheet.create({
  line: {gap: spacing.xs},
  price: {minWidth: 66},
});
