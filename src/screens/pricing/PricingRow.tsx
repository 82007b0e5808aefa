import type {Category, Item} from '@dueback/domain/api/catalogue';
import {resolvePriceTiers} from '@dueback/domain/pricing/unitPrice';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Badge} from '../../components/Badge';
import {ItemImage} from '../../components/ItemImage';
import {ListRow} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useFormatters} from '../../hooks/useFormatters';
import {useResponsive} from '../../hooks/useResponsive';
import {
  describeOverrides,
  describeRates,
  NO_PRICE_LABEL,
  RATE_LABELS,
  RATE_UNITS,
} from './rates';

interface PricingRowProps {
  item: Item;
  category: Category | undefined;
  isSelected: boolean;
  onPress(): void;
}

function RateColumns({item}: {item: Item}): ReactElement {
  const {formatMoney} = useFormatters();
  if (item.priceTiers.length === 0) {
    return (
      <Row>
        <Badge label={NO_PRICE_LABEL} tone="warning" />
      </Row>
    );
  }
  const defaultRates = resolvePriceTiers(item.priceTiers, null);
  return (
    <Row>
      {RATE_UNITS.map(unit => {
        const amount = defaultRates[unit];
        return (
          <Column key={unit} gap="none" align="flex-end" style={styles.column}>
            <Text variant="caption">{RATE_LABELS[unit]}</Text>
            {amount === undefined ? (
              <Text color="textSecondary">–</Text>
            ) : (
              <Text variant="strong" isTabular>
                {formatMoney(amount)}
              </Text>
            )}
          </Column>
        );
      })}
    </Row>
  );
}

export function PricingRow({
  item,
  category,
  ...rowProps
}: PricingRowProps): ReactElement {
  const {currency} = useFormatters();
  const {isPhone} = useResponsive();
  return (
    <ListRow
      {...rowProps}
      title={item.name}
      subtitle={
        isPhone
          ? describeRates(item.priceTiers, currency)
          : [item.sku, describeOverrides(item.priceTiers)]
              .filter(Boolean)
              .join(' · ')
      }
      leading={<ItemImage photoUrl={item.photoUrl} icon={category?.icon} />}
      trailing={!isPhone && <RateColumns item={item} />}
      hasChevron>
      {!item.active && <Badge label="Inactive" tone="error" />}
    </ListRow>
  );
}

const styles = StyleSheet.create({column: {minWidth: 104}});
