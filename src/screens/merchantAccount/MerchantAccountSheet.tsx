import {
  getNotificationPath,
  merchantAccountSchema,
} from '@dueback/domain/api/merchantAccount';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {SegmentedField} from '../../components/form/ChoiceFields';
import {Field} from '../../components/form/Field';
import {FormSheet} from '../../components/form/FormSheet';
import {PasswordField, TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {Text} from '../../components/Text';
import {useDeviceServices} from '../../context/DeviceServicesContext';
import {useToast} from '../../context/ToastContext';
import {useBusiness} from '../../hooks/sessionHooks';
import {useConnectMerchantAccountMutation} from '../../services/merchantAccountApi';
import {OPTION_BY_ACCOUNT_TYPE} from './accountTypes';

interface MerchantAccountSheetProps {
  /** Called after `onClose`. */
  onSaved?(): void;
  onClose(): void;
}

export function MerchantAccountSheet({
  onSaved,
  onClose,
}: MerchantAccountSheetProps): ReactElement {
  const business = useBusiness();
  const {apiUrl} = useDeviceServices();
  const toast = useToast();
  const [connectMerchantAccount] = useConnectMerchantAccountMutation();
  const form = useApiForm({
    schema: merchantAccountSchema,
    defaultValues: {
      type: business.merchantAccountType ?? 'standalone',
      merchantAccountId: business.merchantAccountId ?? '',
      endpointUrl: '',
      apiKey: '',
      notificationHmacKey: '',
    },
    async onSubmit(values) {
      await connectMerchantAccount(values).unwrap();
      toast.showSuccess('Merchant account saved');
      onClose();
      onSaved?.();
    },
  });
  const [type, merchantAccountId] = useWatch({
    control: form.control,
    name: ['type', 'merchantAccountId'],
  });
  const hasStoredCredentials =
    business.merchantAccountType === 'nexo' &&
    business.merchantAccountId === merchantAccountId;
  const placeholder = hasStoredCredentials ? 'Leave blank to keep' : undefined;

  return (
    <FormSheet title="Merchant account" form={form} onClose={onClose}>
      <SegmentedField
        form={form}
        name="type"
        label="How you take cards"
        options={Object.values(OPTION_BY_ACCOUNT_TYPE)}
        hint={OPTION_BY_ACCOUNT_TYPE[type].description}
      />
      <TextField
        form={form}
        name="merchantAccountId"
        label="Merchant account ID"
        hint={
          type === 'standalone'
            ? 'The merchant number on your card statements, or any name for the account.'
            : undefined
        }
        kind="verbatim"
      />
      {type === 'nexo' && (
        <>
          <TextField
            form={form}
            name="endpointUrl"
            label="Terminal API address"
            kind="url"
            placeholder={placeholder}
          />
          <PasswordField
            form={form}
            name="apiKey"
            label="API key"
            placeholder={placeholder}
            hint="The address and keys are stored encrypted and never shown again."
          />
          <PasswordField
            form={form}
            name="notificationHmacKey"
            label="Notification HMAC key"
            placeholder={placeholder ?? 'Optional'}
          />
          <Field
            label="Notification address"
            hint="Add this as a webhook at your provider and enter its key above, so that a refund the bank rejects shows as owed.">
            <Text selectable>{apiUrl + getNotificationPath(business.id)}</Text>
          </Field>
        </>
      )}
    </FormSheet>
  );
}
