import {amountSchema} from '@dueback/domain/api/fields';
import {MAX_AMOUNT} from '@dueback/domain/limits';
import {type ReactElement, useState} from 'react';
import {z} from 'zod';

import {AmountRow} from '../../../components/AmountRow';
import {Button} from '../../../components/Button';
import {FormSheet} from '../../../components/form/FormSheet';
import {MoneyField} from '../../../components/form/NumberField';
import {useApiForm} from '../../../components/form/useApiForm';
import {Column, Row} from '../../../components/Stack';
import {Text} from '../../../components/Text';
import {useFormatters} from '../../../hooks/useFormatters';

interface FeeRowProps {
  label: string;
  amount: number;
  hint: string;
  maxAmount?: number;
  onChange(amount: number): void;
}

function FeeSheet({
  label,
  amount,
  hint,
  maxAmount = MAX_AMOUNT,
  onChange,
  onClose,
}: FeeRowProps & {onClose(): void}): ReactElement {
  const {formatMoney} = useFormatters();
  const form = useApiForm({
    schema: z.object({
      amount: amountSchema.max(
        maxAmount,
        `Enter at most ${formatMoney(maxAmount)}`,
      ),
    }),
    defaultValues: {amount},
    onSubmit(values) {
      onChange(values.amount);
      onClose();
    },
  });
  return (
    <FormSheet
      title={label}
      submitLabel="Set fee"
      form={form}
      onClose={onClose}>
      <MoneyField
        form={form}
        name="amount"
        label="Amount"
        hint={hint}
        emptyValue={0}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function FeeRow(props: FeeRowProps): ReactElement {
  const {label, amount, hint, onChange} = props;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const feeName = label.toLowerCase();
  return (
    <Column gap="sm">
      <Column gap="none">
        <AmountRow label={label} amount={amount} />
        <Text variant="caption">{hint}</Text>
      </Column>
      <Row gap="sm">
        <Button
          label="Change"
          accessibilityLabel={`Change ${feeName}`}
          variant="tinted"
          size="small"
          flex={1}
          onPress={() => setIsSheetOpen(true)}
        />
        <Button
          label="Waive"
          accessibilityLabel={`Waive ${feeName}`}
          variant="tinted"
          size="small"
          flex={1}
          isDisabled={amount === 0}
          onPress={() => onChange(0)}
        />
      </Row>
      {isSheetOpen && (
        <FeeSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}
