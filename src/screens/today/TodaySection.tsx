import {Children, type PropsWithChildren, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Badge} from '../../components/Badge';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Divider} from '../../components/Divider';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {spacing, type Tone} from '../../theme/theme';

interface TodaySectionProps extends PropsWithChildren {
  title: string;
  count: number;
  tone: Tone;
  /** Without it, an empty section is hidden. */
  emptyMessage?: string;
  onShowAll(): void;
}

export function TodaySection({
  title,
  count,
  tone,
  emptyMessage,
  onShowAll,
  children,
}: TodaySectionProps): ReactElement | null {
  if (count === 0 && !emptyMessage) {
    return null;
  }
  return (
    <Card role="region" aria-label={title} style={styles.card}>
      <Row justify="space-between">
        <Row gap="sm">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {count > 0 && <Badge label={String(count)} tone={tone} />}
        </Row>
        <Button
          label="See all"
          accessibilityLabel={`See all: ${title}`}
          variant="text"
          onPress={onShowAll}
        />
      </Row>
      {count > 0 ? (
        Children.map(children, row => (
          <>
            <Divider />
            {row}
          </>
        ))
      ) : (
        <Text color="textSecondary">{emptyMessage}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({card: {paddingTop: spacing.sm}});
