import {CONSENT_STATEMENT} from '@dueback/domain/documents/agreement';
import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';

import {Button} from '../../../components/Button';
import {EmptyState} from '../../../components/EmptyState';
import {TextField} from '../../../components/form/TextField';
import {Notice} from '../../../components/Notice';
import {Column} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useIsOffline} from '../../../hooks/useIsOffline';
import type {AgreementForm} from '../useAgreementForm';
import {SignatureField} from './SignatureField';

export function SigningForm({
  form,
  isSignatureRequired,
  isSignatureInvalidated,
  handover,
  handoverErrorMessage,
}: AgreementForm): ReactElement {
  const isOffline = useIsOffline();
  if (!isSignatureRequired) {
    return (
      <>
        <EmptyState
          icon="checkmark"
          tone="success"
          title="Nothing more to sign"
          message="Please hand this device back to our staff."
        />
        <Notice tone="error" message={handoverErrorMessage} />
        <Button
          label="Check out"
          isLoading={handover.isRunning}
          isDisabled={isOffline}
          onPress={handover.run}
        />
      </>
    );
  }
  return (
    <>
      <Column gap="xs">
        <Text role="heading" variant="title">
          Sign to accept
        </Text>
        <Text color="textSecondary">{CONSENT_STATEMENT}</Text>
      </Column>
      <TextField
        form={form}
        name="signerName"
        label="Full name"
        kind="name"
        returnKeyType="done"
      />
      <SignatureField form={form} />
      <Column style={styles.footer}>
        {isSignatureInvalidated && !form.errorMessage && (
          <Notice
            tone="warning"
            message="The agreement has just changed. Please review it and sign again."
          />
        )}
        <Notice tone="error" message={form.errorMessage} />
        <Button
          label="Sign and check out"
          isLoading={form.isSubmitting}
          isDisabled={isOffline}
          onPress={form.submit}
        />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({footer: {marginTop: 'auto'}});
