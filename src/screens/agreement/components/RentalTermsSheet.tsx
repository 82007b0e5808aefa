import {updateBusinessSchema} from '@dueback/domain/api/businesses';
import type {ReactElement} from 'react';

import {FormSheet} from '../../../components/form/FormSheet';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useToast} from '../../../context/ToastContext';
import {useBusiness} from '../../../hooks/sessionHooks';
import {useUpdateBusinessMutation} from '../../../services/businessApi';

export function RentalTermsSheet({onClose}: {onClose(): void}): ReactElement {
  const {rentalTerms} = useBusiness();
  const toast = useToast();
  const [updateBusiness] = useUpdateBusinessMutation();
  const form = useApiForm({
    schema: updateBusinessSchema,
    defaultValues: {rentalTerms: rentalTerms ?? ''},
    async onSubmit(values) {
      await updateBusiness(values).unwrap();
      toast.showSuccess(
        values.rentalTerms ? 'Rental terms saved' : 'Rental terms removed',
      );
      onClose();
    },
  });
  return (
    <FormSheet
      title="Rental terms"
      subtitle="Customers read and sign these when you check an order out."
      maxWidth={720}
      form={form}
      onClose={onClose}>
      <TextField
        form={form}
        name="rentalTerms"
        label="Terms"
        placeholder="Type or paste your terms"
        hint="Leave empty to check out without a signature. Signed agreements keep their wording."
        multiline
        numberOfLines={12}
      />
    </FormSheet>
  );
}
