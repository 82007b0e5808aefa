import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import type {Tone} from '../theme/theme';
import {IconAvatar} from './Avatar';
import {Card} from './Card';
import {Divider} from './Divider';
import type {IconName} from './Icon';
import {Column, Row} from './Stack';
import {Text} from './Text';

interface Statistic {
  label: string;
  value: string;
}

interface StatisticCardProps extends Statistic {
  icon: IconName;
  tone?: Tone;
  footer?: readonly Statistic[];
  /** The narrowest width before a wrapping row moves the card to its next line. */
  minWidth?: number;
}

/** Shares the width of a `<Row isWrapping align="stretch">` with its siblings. */
export function StatisticCard({
  label,
  value,
  icon,
  tone,
  footer,
  minWidth = 240,
}: StatisticCardProps): ReactElement {
  return (
    <Card
      role="group"
      aria-label={label}
      style={[styles.card, {flexBasis: minWidth}]}>
      <Row>
        <IconAvatar icon={icon} tone={tone} />
        <Column flex={1} gap="none">
          <Text variant="label">{label}</Text>
          <Text
            variant="title"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit>
            {value}
          </Text>
        </Column>
      </Row>
      {footer && (
        <>
          <Divider />
          <Row isWrapping align="flex-start">
            {footer.map(statistic => (
              <Column
                key={statistic.label}
                gap="none"
                style={styles.footerCell}>
                <Text variant="caption">{statistic.label}</Text>
                <Text variant="strong" isTabular>
                  {statistic.value}
                </Text>
              </Column>
            ))}
          </Row>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {flexGrow: 1},
  footerCell: {flexGrow: 1, flexShrink: 1},
});
