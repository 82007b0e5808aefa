import {createInputError} from '@dueback/domain/api/errors';
import {createPaymentSchema} from '@dueback/domain/api/orderInputs';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {AmountRow} from '../../../components/AmountRow';
import {Chip} from '../../../components/Chip';
import {FormSheet} from '../../../components/form/FormSheet';
import {MoneyField} from '../../../components/form/NumberField';
import {useApiForm} from '../../../components/form/useApiForm';
import {Row} from '../../../components/Stack';
import {useFormatters} from '../../../hooks/useFormatters';

const partPaymentSchema = createPaymentSchema.pick({amount: true});

const FRACTION_OPTIONS = [
  {label: 'Half', divisor: 2},
  {label: 'A third', divisor: 3},
  {label: 'A quarter', divisor: 4},
];

interface PartPaymentSheetProps {
  amountDue: number;
  onSubmit(amount: number): void;
  onClose(): void;
}

export function PartPaymentSheet({
  amountDue,
  onSubmit,
  onClose,
}: PartPaymentSheetProps): ReactElement {
  const dueText = useFormatters().formatMoney(amountDue);
  const form = useApiForm({
    schema: partPaymentSchema,
    defaultValues: {},
    onSubmit({amount}) {
      if (amount > amountDue) {
        throw createInputError('amount', `Enter ${dueText} or less`);
      }
      onSubmit(amount);
      onClose();
    },
  });
  const amount = useWatch({control: form.control, name: 'amount'}) || 0;
  return (
    <FormSheet
      title="Split payment"
      subtitle={`${dueText} is due`}
      submitLabel="Continue"
      form={form}
      onClose={onClose}>
      <MoneyField
        form={form}
        name="amount"
        label="Amount of this payment"
        autoFocus
        onSubmitEditing={form.submit}
      />
      <Row gap="sm" isWrapping>
        {FRACTION_OPTIONS.map(({label, divisor}) => {
          const share = Math.ceil(amountDue / divisor);
          return (
            <Chip
              key={label}
              label={label}
              isSelected={amount === share}
              onPress={() =>
                form.setValue('amount', share, {
                  shouldDirty: true,
                  shouldValidate: true,
                })
              }
            />
          );
        })}
      </Row>
      <AmountRow
        variant="total"
        label="Remaining"
        amount={Math.max(0, amountDue - amount)}
      />
    </FormSheet>
  );
}
