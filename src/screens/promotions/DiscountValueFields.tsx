import type {DiscountValue} from '@dueback/domain/pricing/totals';
import type {ReactElement} from 'react';
import type {FieldPath} from 'react-hook-form';

import {Field} from '../../components/form/Field';
import {FieldRow} from '../../components/form/FieldRow';
import {MoneyField, PercentField} from '../../components/form/NumberField';
import {
  type FieldOwner,
  useFormField,
} from '../../components/form/useFormField';
import type {Option} from '../../components/options';
import {SegmentedControl} from '../../components/SegmentedControl';

const TYPE_OPTIONS: Option<DiscountValue['type']>[] = [
  {value: 'percent', label: 'Percentage'},
  {value: 'fixed', label: 'Fixed amount'},
];

/** The `type` and `value` fields of a discount or coupon. */
export function DiscountValueFields<Values extends DiscountValue>({
  form,
}: {
  form: FieldOwner<Values>;
}): ReactElement {
  const valueName = 'value' as FieldPath<Values>;
  const {field: typeField} = useFormField(form, 'type' as FieldPath<Values>);
  const {field: valueField} = useFormField(form, valueName);

  function handleTypeChange(type: DiscountValue['type']): void {
    if (type !== typeField.value) {
      typeField.onChange(type);
      // The value has another unit now: 10 percent would become 10 minor units.
      valueField.onChange(null);
    }
  }

  return (
    <FieldRow>
      <Field label="Type">
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={typeField.value}
          onChange={handleTypeChange}
        />
      </Field>
      {typeField.value === 'percent' ? (
        <PercentField form={form} name={valueName} label="Percent off" />
      ) : (
        <MoneyField form={form} name={valueName} label="Amount off" />
      )}
    </FieldRow>
  );
}
