import {MAX_RENTAL_DAYS} from '@dueback/domain/limits';
import type {PriceTier} from '@dueback/domain/pricing/unitPrice';
import {HOURS_PER_DAY} from '@dueback/domain/time/constants';
import {type ReactElement, useState} from 'react';

import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {QuantityStepper} from '../../components/QuantityStepper';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useFormatters} from '../../hooks/useFormatters';
import {createStyleHook} from '../../theme/createStyleHook';
import {explainPrice} from './explainPrice';

/** Long enough to show a week and a day combined. */
const INITIAL_DAY_COUNT = 8;

interface PricePreviewProps {
  tiers: readonly PriceTier[];
  rows: readonly {locationId: string | null; title: string}[];
}

export function PricePreview({tiers, rows}: PricePreviewProps): ReactElement {
  const styles = useStyles();
  const {currency} = useFormatters();
  const [days, setDays] = useState(INITIAL_DAY_COUNT);
  const [selectedHours, setSelectedHours] = useState(0);
  const minHours = days === 0 ? 1 : 0;
  const hours = Math.max(minHours, selectedHours);
  return (
    <Card role="group" aria-label="Price preview" style={styles.card}>
      <Text variant="label">Price preview</Text>
      <Row justify="space-between">
        <Text variant="strong">Days</Text>
        <QuantityStepper
          label="days"
          value={days}
          onChange={setDays}
          min={0}
          max={MAX_RENTAL_DAYS}
        />
      </Row>
      <Row justify="space-between">
        <Text variant="strong">Hours</Text>
        <QuantityStepper
          label="hours"
          value={hours}
          onChange={setSelectedHours}
          min={minHours}
          max={HOURS_PER_DAY - 1}
        />
      </Row>
      {rows.map(({locationId, title}) => {
        const {priceText, combinationText} = explainPrice(
          tiers,
          locationId,
          {days, hours},
          currency,
        );
        return (
          <Column key={locationId ?? 'default'}>
            <Divider />
            <Column gap="none">
              <Row justify="space-between" isWrapping>
                <Text variant="strong">{title}</Text>
                <Text variant="title" color="accentText" isTabular>
                  {priceText}
                </Text>
              </Row>
              <Text variant="caption">{combinationText}</Text>
            </Column>
          </Column>
        );
      })}
      <Divider />
      <Text variant="caption">
        Customers always pay the cheapest combination that covers their rental.
      </Text>
    </Card>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {backgroundColor: colors.background},
}));
