import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';

import {spacing} from '../theme/theme';
import {Button} from './Button';
import {Dialog} from './Dialog';
import {Row} from './Stack';
import {Text} from './Text';

const MAX_WIDTH = 440;

export interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmDialogProps extends ConfirmOptions {
  onAnswer(isConfirmed: boolean): void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  return (
    <Dialog
      label={title}
      placement="center"
      maxWidth={MAX_WIDTH}
      onDismiss={() => onAnswer(false)}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {message ? <Text color="textSecondary">{message}</Text> : null}
      </ScrollView>
      <Row isWrapping style={styles.footer}>
        <Button
          label={cancelLabel}
          variant="outline"
          onPress={() => onAnswer(false)}
          style={styles.button}
        />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
          style={styles.button}
        />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  content: {gap: spacing.sm, padding: spacing.xl},
  footer: {padding: spacing.xl, paddingTop: 0},
  button: {flexGrow: 1, maxWidth: '100%'},
});
