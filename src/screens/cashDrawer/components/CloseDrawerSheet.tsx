import {
  type CashDrawer,
  createCashCountSchema,
} from '@dueback/domain/api/cashDrawer';
import {
  calculateCashDifference,
  calculateRemovedCash,
} from '@dueback/domain/cashDrawer/reconciliation';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {AmountRow} from '../../../components/AmountRow';
import {FieldRow} from '../../../components/form/FieldRow';
import {FormSheet} from '../../../components/form/FormSheet';
import {MoneyField} from '../../../components/form/NumberField';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useToast} from '../../../context/ToastContext';
import {useCreateCashCountMutation} from '../../../services/cashDrawerApi';
import {DifferenceNotice} from './DifferenceNotice';

interface CloseDrawerSheetProps {
  drawer: CashDrawer;
  onClose(): void;
}

export function CloseDrawerSheet({
  drawer,
  onClose,
}: CloseDrawerSheetProps): ReactElement {
  const {expectedAmount} = drawer;
  const toast = useToast();
  const [createCount] = useCreateCashCountMutation();
  const form = useApiForm({
    schema: createCashCountSchema,
    defaultValues: {
      locationId: drawer.locationId,
      previousCountId: drawer.lastCount?.id ?? null,
      floatAmount: drawer.lastCount?.floatAmount,
      notes: '',
    },
    async onSubmit(count) {
      await createCount({...count, expectedAmount}).unwrap();
      toast.showSuccess('Drawer closed');
      onClose();
    },
  });
  const [countedAmount, floatAmount] = useWatch({
    control: form.control,
    name: ['countedAmount', 'floatAmount'],
  });
  const hasCountedAmount = Number.isFinite(countedAmount);
  const hasValidFloat =
    hasCountedAmount &&
    Number.isFinite(floatAmount) &&
    floatAmount <= countedAmount;

  return (
    <FormSheet
      title="Close drawer"
      subtitle="Count all the cash, float included. Sales can go on meanwhile."
      submitLabel="Save count"
      form={form}
      onClose={onClose}>
      <AmountRow label="Expected" amount={expectedAmount} variant="total" />
      <FieldRow>
        <MoneyField
          form={form}
          name="countedAmount"
          label="Counted cash"
          autoFocus
        />
        <MoneyField
          form={form}
          name="floatAmount"
          label="Float left in drawer"
        />
      </FieldRow>
      {hasCountedAmount && (
        <DifferenceNotice
          difference={calculateCashDifference({countedAmount, expectedAmount})}
        />
      )}
      {hasValidFloat && (
        <AmountRow
          label="Take out for the bank"
          amount={calculateRemovedCash({countedAmount, floatAmount})}
        />
      )}
      <TextField
        form={form}
        name="notes"
        label="Notes"
        placeholder="Optional"
      />
    </FormSheet>
  );
}
