import {type Coupon, createCouponSchema} from '@dueback/domain/api/promotions';
import type {ReactElement} from 'react';

import {DateTimeField} from '../../components/form/DateTimeField';
import {FieldRow} from '../../components/form/FieldRow';
import {FormSheet} from '../../components/form/FormSheet';
import {IntegerField} from '../../components/form/NumberField';
import {pickChangedFields} from '../../components/form/pickChangedFields';
import {SwitchField} from '../../components/form/SwitchField';
import {TextField} from '../../components/form/TextField';
import {useApiForm} from '../../components/form/useApiForm';
import {useToast} from '../../context/ToastContext';
import {
  useCreateCouponMutation,
  useUpdateCouponMutation,
} from '../../services/promotionsApi';
import {DiscountValueFields} from './DiscountValueFields';
import type {PromotionSheetProps} from './PromotionList';

export function CouponSheet({
  promotion: coupon,
  deleteButton,
  onClose,
}: PromotionSheetProps<Coupon>): ReactElement {
  const toast = useToast();
  const [createCoupon] = useCreateCouponMutation();
  const [updateCoupon] = useUpdateCouponMutation();
  const form = useApiForm({
    schema: createCouponSchema.strip(),
    defaultValues: coupon ?? {
      code: '',
      type: 'percent',
      maxUses: null,
      expiresAt: null,
    },
    async onSubmit(values) {
      const request = coupon
        ? updateCoupon({id: coupon.id, ...pickChangedFields(values, coupon)})
        : createCoupon(values);
      await request.unwrap();
      toast.showSuccess(coupon ? 'Coupon saved' : 'Coupon added');
      onClose();
    },
  });
  return (
    <FormSheet
      title={coupon ? 'Edit coupon' : 'New coupon'}
      subtitle="A coupon applies after any automatic discount."
      maxWidth={720}
      form={form}
      onClose={onClose}>
      <TextField
        form={form}
        name="code"
        label="Code"
        kind="code"
        hint="Customers can type it in upper or lower case."
      />
      <DiscountValueFields form={form} />
      <FieldRow>
        <IntegerField
          form={form}
          name="maxUses"
          label="Maximum uses"
          placeholder="Unlimited"
        />
        <DateTimeField
          form={form}
          name="expiresAt"
          label="Expires"
          placeholder="Never"
          isClearable
        />
      </FieldRow>
      {coupon && (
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
