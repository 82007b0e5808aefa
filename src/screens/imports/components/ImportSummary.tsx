import type {ImportResource, ImportResult} from '@dueback/domain/api/imports';
import {formatCount} from '@dueback/domain/text';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {IconAvatar} from '../../../components/Avatar';
import {Button} from '../../../components/Button';
import {Screen} from '../../../components/Screen';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {spacing} from '../../../theme/theme';
import {NOUN_BY_RESOURCE} from '../importText';
import {countChangedRows} from '../outcomeGroups';
import {OutcomeList} from './OutcomeList';

interface ImportSummaryProps {
  resource: ImportResource;
  result: ImportResult;
  onChooseFile(): void;
  onDone(): void;
}

export function ImportSummary({
  resource,
  result,
  onChooseFile,
  onDone,
}: ImportSummaryProps): ReactElement {
  return (
    <Screen maxWidth={800}>
      <Column align="center" gap="sm" style={styles.heading}>
        <IconAvatar icon="checkmark" tone="success" size={64} isRound />
        <Text role="heading" variant="title" align="center">
          {formatCount(countChangedRows(result), NOUN_BY_RESOURCE[resource])}{' '}
          imported
        </Text>
        {result.rowErrors.length > 0 && (
          <Text color="textSecondary" align="center">
            Fix the rejected rows in your file and import it again. Nothing is
            added twice.
          </Text>
        )}
      </Column>
      <OutcomeList result={result} isRejectedFirst />
      <Row>
        <Button
          label="Next file"
          variant="outline"
          flex={2}
          onPress={onChooseFile}
        />
        <Button label="Done" flex={3} onPress={onDone} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({heading: {paddingVertical: spacing.sm}});
