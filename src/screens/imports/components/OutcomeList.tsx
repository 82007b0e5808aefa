import type {ImportResult} from '@dueback/domain/api/imports';
import {formatCount} from '@dueback/domain/text';
import {type ReactElement, useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';

import {Badge} from '../../../components/Badge';
import {Divider} from '../../../components/Divider';
import {EmptyState} from '../../../components/EmptyState';
import {List} from '../../../components/List';
import {Notice} from '../../../components/Notice';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {spacing, type Tone} from '../../../theme/theme';
import {listOutcomeGroups, type OutcomeRow} from '../outcomeGroups';
import {OutcomeTab} from './OutcomeTab';

function OutcomeListRow({
  row,
  tone,
}: {
  row: OutcomeRow;
  tone: Tone;
}): ReactElement {
  return (
    <Column>
      <Row align="flex-start">
        <Row style={styles.rowNumber}>
          <Badge label={`Row ${row.rowNumber}`} tone={tone} />
        </Row>
        <Column flex={1} gap="none">
          {row.name ? <Text variant="strong">{row.name}</Text> : null}
          <Row gap="none" isWrapping>
            {row.details.map(detail => (
              <Text
                key={detail}
                variant={row.name ? 'caption' : 'body'}
                style={styles.detail}>
                {detail}
              </Text>
            ))}
          </Row>
        </Column>
      </Row>
      <Divider />
    </Column>
  );
}

interface OutcomeListProps {
  result: ImportResult;
  /** Opens on the rejected rows, if there are any. */
  isRejectedFirst?: boolean;
}

export function OutcomeList({
  result,
  isRejectedFirst,
}: OutcomeListProps): ReactElement {
  const groups = useMemo(() => listOutcomeGroups(result), [result]);
  const [selectedTone, setSelectedTone] = useState<Tone | undefined>(
    isRejectedFirst && result.rowErrors.length > 0 ? 'error' : undefined,
  );
  const group = groups.find(({tone, rowCount}) =>
    selectedTone ? tone === selectedTone : rowCount > 0,
  );
  if (!group) {
    return (
      <EmptyState
        icon="document-outline"
        title="No rows below the header"
        message="Add rows to the file, or choose another one."
      />
    );
  }
  const hiddenRowCount = group.rowCount - group.rows.length;
  return (
    <Column flex={1} gap="lg">
      <Row role="tablist" gap="sm">
        {groups.map(({label, tone, rowCount}) => (
          <OutcomeTab
            key={label}
            label={label}
            tone={tone}
            rowCount={rowCount}
            isSelected={tone === group.tone}
            onPress={() => setSelectedTone(tone)}
          />
        ))}
      </Row>
      <List
        key={group.label}
        items={group.rows}
        getKey={row => String(row.rowNumber)}
        renderItem={row => <OutcomeListRow row={row} tone={group.tone} />}
        emptyState={{
          icon: 'list-outline',
          tone: 'neutral',
          title: `No ${group.label.toLowerCase()} rows`,
        }}
        header={
          result.warnings.length > 0 &&
          result.warnings.map(warning => (
            <Notice key={warning} tone="warning" message={warning} />
          ))
        }
        footer={
          hiddenRowCount > 0 && (
            <Text variant="caption" align="center">
              And {formatCount(hiddenRowCount, 'more row')}
            </Text>
          )
        }
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  rowNumber: {minWidth: 68},
  detail: {flexShrink: 1, marginRight: spacing.lg},
});
