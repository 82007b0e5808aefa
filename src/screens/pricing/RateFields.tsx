import {formatDecimalAmount} from '@dueback/domain/money/currency';
import type {PriceTiers, PriceUnit} from '@dueback/domain/pricing/unitPrice';
import type {ReactElement} from 'react';
import type {FieldPath, FieldValues} from 'react-hook-form';

import {FieldRow} from '../../components/form/FieldRow';
import {MoneyField} from '../../components/form/NumberField';
import type {FieldOwner} from '../../components/form/useFormField';
import {useFormatters} from '../../hooks/useFormatters';
import {RATE_LABELS, RATE_UNITS} from './rates';

interface RateFieldsProps<Values extends FieldValues> {
  form: FieldOwner<Values>;
  getFieldName(unit: PriceUnit): FieldPath<Values>;
  /** The amounts that apply while a field is blank, shown as placeholders. */
  fallbackRates?: PriceTiers;
}

export function RateFields<Values extends FieldValues>({
  form,
  getFieldName,
  fallbackRates = {},
}: RateFieldsProps<Values>): ReactElement {
  const {currency} = useFormatters();
  return (
    <FieldRow>
      {RATE_UNITS.map(unit => {
        const fallbackAmount = fallbackRates[unit];
        return (
          <MoneyField
            key={unit}
            form={form}
            name={getFieldName(unit)}
            label={RATE_LABELS[unit]}
            placeholder={
              fallbackAmount === undefined
                ? 'None'
                : formatDecimalAmount(fallbackAmount, currency)
            }
          />
        );
      })}
    </FieldRow>
  );
}
