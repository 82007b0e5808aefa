import {describeLines, getOutstandingQty} from '@dueback/domain/orders/lines';
import {
  type OrderLine,
  RETURN_CONDITIONS,
  type ReturnCondition,
} from '@dueback/domain/orders/types';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {CatalogueItemImage} from '../../../components/CatalogueItemImage';
import {ListRow} from '../../../components/ListRow';
import type {Option} from '../../../components/options';
import {QuantityStepper} from '../../../components/QuantityStepper';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useResponsive} from '../../../hooks/useResponsive';
import {spacing} from '../../../theme/theme';
import {
  CONDITION_OPTIONS,
  getMaxReturnCount,
  NO_RETURNS,
  type ReturnCounts,
  setReturnCount,
  sumReturnCounts,
} from '../returnCounts';

const SINGLE_UNIT_OPTIONS: Option<ReturnCondition | undefined>[] = [
  ...CONDITION_OPTIONS,
  {value: undefined, label: 'Still out'},
];

interface CheckinLineCardProps {
  line: OrderLine;
  counts: ReturnCounts;
  onChange(counts: ReturnCounts): void;
}

export function CheckinLineCard({
  line,
  counts,
  onChange,
}: CheckinLineCardProps): ReactElement {
  const {isPhone} = useResponsive();
  const outstandingQty = getOutstandingQty(line);
  const remainingQty = outstandingQty - sumReturnCounts(counts);
  return (
    <Card>
      <ListRow
        variant="plain"
        title={describeLines([{qty: outstandingQty, name: line.name}])}
        subtitle={line.sku}
        leading={<CatalogueItemImage itemId={line.itemId} />}
        trailing={
          remainingQty > 0 && (
            <Badge label={`${remainingQty} still out`} tone="warning" />
          )
        }
      />
      {outstandingQty === 1 ? (
        <SegmentedControl
          label={`Condition of ${line.name}`}
          options={SINGLE_UNIT_OPTIONS}
          value={RETURN_CONDITIONS.find(condition => counts[condition] > 0)}
          onChange={condition =>
            onChange(
              condition ? setReturnCount(NO_RETURNS, condition, 1) : NO_RETURNS,
            )
          }
        />
      ) : (
        <Row gap="sm" isWrapping style={styles.steppers}>
          {CONDITION_OPTIONS.map(({value: condition, label}) => (
            <Row
              key={condition}
              gap="sm"
              justify={isPhone ? 'space-between' : 'flex-end'}
              style={styles.stepper}>
              <Text
                variant="captionStrong"
                color={counts[condition] > 0 ? 'textPrimary' : 'textSecondary'}>
                {label}
              </Text>
              <QuantityStepper
                label={`${label} ${line.name}`}
                value={counts[condition]}
                max={getMaxReturnCount(counts, condition, outstandingQty)}
                onChange={qty =>
                  onChange(setReturnCount(counts, condition, qty))
                }
              />
            </Row>
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  steppers: {columnGap: spacing.lg},
  stepper: {flexGrow: 1, flexBasis: 210},
});
