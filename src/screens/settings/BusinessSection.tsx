import {updateBusinessSchema} from '@dueback/domain/api/businesses';
import {type ReactElement, useState} from 'react';

import {CURRENCY_OPTIONS} from '../../components/form/currencyOptions';
import {FormSheet} from '../../components/form/FormSheet';
import {SelectField} from '../../components/form/SelectField';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {SettingsRow, SettingsSection} from '../../components/SettingsSection';
import {useToast} from '../../context/ToastContext';
import {useBusiness, useIsAdmin} from '../../hooks/sessionHooks';
import {useUpdateBusinessMutation} from '../../services/businessApi';
import {useGetSetupProgressQuery} from '../../services/catalogueAdminApi';

function BusinessSheet({onClose}: {onClose(): void}): ReactElement {
  const toast = useToast();
  const {name, currency} = useBusiness();
  const {data: progress} = useGetSetupProgressQuery();
  const [updateBusiness] = useUpdateBusinessMutation();
  const form = useApiForm({
    schema: updateBusinessSchema,
    defaultValues: {name, currency},
    async onSubmit(values) {
      await updateBusiness(values).unwrap();
      toast.showSuccess('Business saved');
      onClose();
    },
  });
  return (
    <FormSheet title="Business" form={form} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Business name"
        kind="name"
        hint="Shown on receipts and e-mails."
      />
      <SelectField
        form={form}
        name="currency"
        label="Currency"
        hint="The currency is fixed once you have prices."
        options={CURRENCY_OPTIONS}
        isDisabled={progress?.hasPrice}
      />
    </FormSheet>
  );
}

export function BusinessSection(): ReactElement | null {
  const {name, currency} = useBusiness();
  const isAdmin = useIsAdmin();
  const [isOpen, setIsOpen] = useState(false);
  if (!isAdmin) {
    return null;
  }
  return (
    <>
      <SettingsSection title="Business">
        <SettingsRow
          icon="business-outline"
          title={name}
          description={
            CURRENCY_OPTIONS.find(({value}) => value === currency)?.label
          }
          onPress={() => setIsOpen(true)}
        />
      </SettingsSection>
      {isOpen && <BusinessSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
