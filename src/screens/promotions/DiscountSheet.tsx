import {
  createDiscountSchema,
  type Discount,
} from '@dueback/domain/api/promotions';
import type {ReactElement} from 'react';

import {DateTimeField} from '../../components/form/DateTimeField';
import {FieldRow} from '../../components/form/FieldRow';
import {FormSheet} from '../../components/form/FormSheet';
import {MoneyField} from '../../components/form/NumberField';
import {pickChangedFields} from '../../components/form/pickChangedFields';
import {SwitchField} from '../../components/form/SwitchField';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {useToast} from '../../context/ToastContext';
import {
  useCreateDiscountMutation,
  useUpdateDiscountMutation,
} from '../../services/promotionsApi';
import {DiscountValueFields} from './DiscountValueFields';
import type {PromotionSheetProps} from './PromotionList';

export function DiscountSheet({
  promotion: discount,
  deleteButton,
  onClose,
}: PromotionSheetProps<Discount>): ReactElement {
  const toast = useToast();
  const [createDiscount] = useCreateDiscountMutation();
  const [updateDiscount] = useUpdateDiscountMutation();
  const form = useApiForm({
    schema: createDiscountSchema.strip(),
    defaultValues: discount ?? {
      name: '',
      type: 'percent',
      minSubtotal: 0,
      startsAt: null,
      endsAt: null,
    },
    async onSubmit(values) {
      const request = discount
        ? updateDiscount({
            id: discount.id,
            ...pickChangedFields(values, discount),
          })
        : createDiscount(values);
      await request.unwrap();
      toast.showSuccess(discount ? 'Discount saved' : 'Discount added');
      onClose();
    },
  });
  return (
    <FormSheet
      title={discount ? 'Edit discount' : 'New discount'}
      subtitle="When several discounts qualify, the customer gets the best one."
      maxWidth={720}
      form={form}
      onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label="Name"
        hint="Customers see this on the receipt."
      />
      <DiscountValueFields form={form} />
      <MoneyField
        form={form}
        name="minSubtotal"
        label="Minimum subtotal"
        emptyValue={0}
      />
      <FieldRow>
        <DateTimeField
          form={form}
          name="startsAt"
          label="Starts"
          placeholder="Right away"
          isClearable
        />
        <DateTimeField
          form={form}
          name="endsAt"
          label="Ends"
          placeholder="Never"
          isClearable
        />
      </FieldRow>
      {discount && (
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
