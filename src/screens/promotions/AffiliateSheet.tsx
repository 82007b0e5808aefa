import {
  type Affiliate,
  createAffiliateSchema,
} from '@dueback/domain/api/promotions';
import type {ReactElement} from 'react';

import {FieldRow} from '../../components/form/FieldRow';
import {FormSheet} from '../../components/form/FormSheet';
import {PercentField} from '../../components/form/NumberField';
import {pickChangedFields} from '../../components/form/pickChangedFields';
import {SwitchField} from '../../components/form/SwitchField';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {useToast} from '../../context/ToastContext';
import {
  useCreateAffiliateMutation,
  useUpdateAffiliateMutation,
} from '../../services/promotionsApi';
import type {PromotionSheetProps} from './PromotionList';

export function AffiliateSheet({
  promotion: affiliate,
  deleteButton,
  onClose,
}: PromotionSheetProps<Affiliate>): ReactElement {
  const toast = useToast();
  const [createAffiliate] = useCreateAffiliateMutation();
  const [updateAffiliate] = useUpdateAffiliateMutation();
  const form = useApiForm({
    schema: createAffiliateSchema.strip(),
    defaultValues: affiliate ?? {name: '', code: '', commissionPct: 0},
    async onSubmit(values) {
      const request = affiliate
        ? updateAffiliate({
            id: affiliate.id,
            ...pickChangedFields(values, affiliate),
          })
        : createAffiliate(values);
      await request.unwrap();
      toast.showSuccess(affiliate ? 'Affiliate saved' : 'Affiliate added');
      onClose();
    },
  });
  return (
    <FormSheet
      title={affiliate ? 'Edit affiliate' : 'New affiliate'}
      subtitle="Commission is on the rent after discounts, without tax."
      form={form}
      onClose={onClose}>
      <TextField form={form} name="name" label="Name" kind="name" />
      <FieldRow>
        <TextField form={form} name="code" label="Code" kind="code" />
        <PercentField
          form={form}
          name="commissionPct"
          label="Commission"
          emptyValue={0}
        />
      </FieldRow>
      {affiliate && (
        <SwitchField
          form={form}
          name="active"
          label="Active"
          hint="Changes apply to new orders only."
        />
      )}
      {deleteButton}
    </FormSheet>
  );
}
