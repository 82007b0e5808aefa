import {
  affiliateLookupSchema,
  couponLookupSchema,
} from '@dueback/domain/api/cart';
import {orderNotesSchema} from '@dueback/domain/api/orderInputs';
import {discountValueSchema} from '@dueback/domain/api/promotions';
import type {DiscountValue} from '@dueback/domain/pricing/totals';
import type {PropsWithChildren, ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {Button} from '../../../components/Button';
import {FormSheet} from '../../../components/form/FormSheet';
import {MoneyField, PercentField} from '../../../components/form/NumberField';
import {TextField} from '../../../components/form/TextField';
import {
  type FormSubmission,
  useApiForm,
} from '../../../components/form/useApiForm';
import type {Option} from '../../../components/options';
import {SegmentedControl} from '../../../components/SegmentedControl';
import type {Cart} from '../../../features/cart';
import {
  useLookUpAffiliateMutation,
  useLookUpCouponMutation,
} from '../../../services/cartApi';
import {useCartActions} from '../cartHooks';

const MAX_SHEET_WIDTH = 460;

const DISCOUNT_TYPE_OPTIONS: Option<DiscountValue['type']>[] = [
  {value: 'percent', label: 'Percentage'},
  {value: 'fixed', label: 'Fixed amount'},
];

export type CartOptionName =
  'coupon' | 'manualDiscount' | 'affiliate' | 'notes';

interface OptionSheetProps {
  cart: Cart;
  onClose(): void;
}

interface OptionFormSheetProps extends PropsWithChildren<OptionSheetProps> {
  option: CartOptionName;
  title: string;
  form: FormSubmission;
}

function OptionFormSheet({
  cart,
  option,
  ...sheetProps
}: OptionFormSheetProps): ReactElement {
  const {updateCart} = useCartActions();

  function removeOption(): void {
    updateCart({[option]: null});
    sheetProps.onClose();
  }

  return (
    <FormSheet
      {...sheetProps}
      submitLabel="Apply"
      maxWidth={MAX_SHEET_WIDTH}
      footer={
        cart[option] !== null && (
          <Button
            variant="dangerOutline"
            size="small"
            label={`Remove ${sheetProps.title.toLowerCase()}`}
            onPress={removeOption}
          />
        )
      }
    />
  );
}

function CouponSheet(props: OptionSheetProps): ReactElement {
  const {updateCart} = useCartActions();
  const [lookUpCoupon] = useLookUpCouponMutation();
  const form = useApiForm({
    schema: couponLookupSchema,
    defaultValues: {couponCode: props.cart.coupon?.code ?? ''},
    async onSubmit(values) {
      updateCart({coupon: await lookUpCoupon(values).unwrap()});
      props.onClose();
    },
  });
  return (
    <OptionFormSheet {...props} option="coupon" title="Coupon" form={form}>
      <TextField
        form={form}
        name="couponCode"
        label="Coupon code"
        kind="code"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </OptionFormSheet>
  );
}

function AffiliateSheet(props: OptionSheetProps): ReactElement {
  const {updateCart} = useCartActions();
  const [lookUpAffiliate] = useLookUpAffiliateMutation();
  const form = useApiForm({
    schema: affiliateLookupSchema,
    defaultValues: {affiliateCode: props.cart.affiliate?.code ?? ''},
    async onSubmit(values) {
      updateCart({affiliate: await lookUpAffiliate(values).unwrap()});
      props.onClose();
    },
  });
  return (
    <OptionFormSheet
      {...props}
      option="affiliate"
      title="Affiliate"
      form={form}>
      <TextField
        form={form}
        name="affiliateCode"
        label="Affiliate code"
        hint="Credits the partner who sent this customer."
        kind="code"
        autoFocus
        onSubmitEditing={form.submit}
      />
    </OptionFormSheet>
  );
}

function ManualDiscountSheet(props: OptionSheetProps): ReactElement {
  const {updateCart} = useCartActions();
  const form = useApiForm({
    schema: discountValueSchema,
    defaultValues: props.cart.manualDiscount ?? {type: 'percent'},
    onSubmit(discount) {
      updateCart({manualDiscount: discount.value > 0 ? discount : null});
      props.onClose();
    },
  });
  const type = useWatch({control: form.control, name: 'type'});

  /** Clears the value, whose unit differs between the types. */
  function changeType(nextType: DiscountValue['type']): void {
    if (nextType !== type) {
      form.reset({type: nextType, value: NaN});
    }
  }

  return (
    <OptionFormSheet
      {...props}
      option="manualDiscount"
      title="Discount"
      form={form}>
      <SegmentedControl
        label="Kind of discount"
        options={DISCOUNT_TYPE_OPTIONS}
        value={type}
        onChange={changeType}
      />
      {type === 'percent' ? (
        <PercentField form={form} name="value" label="Percent off" autoFocus />
      ) : (
        <MoneyField form={form} name="value" label="Amount off" autoFocus />
      )}
    </OptionFormSheet>
  );
}

function NotesSheet(props: OptionSheetProps): ReactElement {
  const {updateCart} = useCartActions();
  const form = useApiForm({
    schema: orderNotesSchema,
    defaultValues: {notes: props.cart.notes ?? ''},
    onSubmit(values) {
      updateCart(values);
      props.onClose();
    },
  });
  return (
    <OptionFormSheet {...props} option="notes" title="Note" form={form}>
      <TextField
        form={form}
        name="notes"
        label="Order note"
        multiline
        autoFocus
      />
    </OptionFormSheet>
  );
}

export const SHEET_BY_OPTION = {
  coupon: CouponSheet,
  manualDiscount: ManualDiscountSheet,
  affiliate: AffiliateSheet,
  notes: NotesSheet,
};
