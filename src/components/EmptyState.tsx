import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {getErrorMessage, isConnectionError} from '../services/requestError';
import {spacing, type Tone} from '../theme/theme';
import {IconAvatar} from './Avatar';
import {Button, type ButtonProps} from './Button';
import type {IconName} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  tone,
  action,
}: EmptyStateProps): ReactElement {
  return (
    <Column gap="lg" align="center" justify="center" style={styles.container}>
      <IconAvatar icon={icon} tone={tone} size={80} isRound />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button size="small" {...action} />}
    </Column>
  );
}

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
}

export function ErrorState({error, onRetry}: ErrorStateProps): ReactElement {
  const appearance: EmptyStateProps = isConnectionError(error)
    ? {icon: 'cloud-offline-outline', tone: 'warning', title: 'No connection'}
    : {
        icon: 'alert-circle-outline',
        tone: 'error',
        title: 'Could not load this',
      };
  return (
    <EmptyState
      {...appearance}
      message={getErrorMessage(error)}
      action={{label: 'Try again', variant: 'tinted', onPress: onRetry}}
    />
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, padding: spacing.xl},
  text: {maxWidth: 400},
});
