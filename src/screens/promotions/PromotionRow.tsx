import type {PromotionResults} from '@dueback/domain/api/promotions';
import type {PromotionState} from '@dueback/domain/pricing/promotions';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {IconAvatar} from '../../components/Avatar';
import {Badge} from '../../components/Badge';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import type {IconName} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {useFormatters} from '../../hooks/useFormatters';
import type {Tone} from '../../theme/theme';
import type {PromotionSummary} from './promotionSummaries';

const BADGE_BY_STATE: Record<PromotionState, {label: string; tone: Tone}> = {
  scheduled: {label: 'Scheduled', tone: 'accent'},
  active: {label: 'Active', tone: 'success'},
  expired: {label: 'Expired', tone: 'error'},
  used_up: {label: 'Used up', tone: 'warning'},
  inactive: {label: 'Off', tone: 'neutral'},
};

interface PromotionRowProps {
  summary: PromotionSummary;
  results: PromotionResults;
  icon: IconName;
  /** Names `results.cost`. */
  costLabel: string;
  onPress(): void;
}

function ResultColumn({
  label,
  value,
}: {
  label: string;
  value: string;
}): ReactElement {
  return (
    <Column gap="none" style={styles.result}>
      <Text variant="caption">{label}</Text>
      <Text variant="heading" isTabular>
        {value}
      </Text>
    </Column>
  );
}

export function PromotionRow({
  summary,
  results,
  icon,
  costLabel,
  onPress,
}: PromotionRowProps): ReactElement {
  const {formatMoney} = useFormatters();
  return (
    <Touchable onPress={onPress}>
      <Card>
        <ListRow
          variant="plain"
          title={summary.name}
          subtitle={summary.termsText}
          leading={
            <IconAvatar
              icon={icon}
              tone={summary.state === 'active' ? 'accent' : 'neutral'}
            />
          }
          trailing={
            <Row>
              <Badge {...BADGE_BY_STATE[summary.state]} />
            </Row>
          }
        />
        <Divider />
        <Row isWrapping>
          <ResultColumn label="Orders" value={String(results.orderCount)} />
          <ResultColumn label={costLabel} value={formatMoney(results.cost)} />
          <ResultColumn
            label="Net sales"
            value={formatMoney(results.netSales)}
          />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({result: {minWidth: '30%'}});
