import {
  type CashMovementType,
  createCashMovementSchema,
} from '@dueback/domain/api/cashDrawer';
import type {ReactElement} from 'react';

import {FormSheet} from '../../../components/form/FormSheet';
import {MoneyField} from '../../../components/form/NumberField';
import {TextField} from '../../../components/form/TextField';
import {useApiForm} from '../../../components/form/useApiForm';
import {useToast} from '../../../context/ToastContext';
import {useActiveLocation} from '../../../hooks/sessionHooks';
import {useFormatters} from '../../../hooks/useFormatters';
import {useCreateCashMovementMutation} from '../../../services/cashDrawerApi';

const TEXT_BY_TYPE = {
  paid_in: {
    title: 'Pay in',
    subtitle: 'Cash put into the drawer that is not a sale.',
    placeholder: 'Change from the bank',
    outcome: 'paid in',
  },
  paid_out: {
    title: 'Pay out',
    subtitle: 'Cash taken from the drawer that is not a refund.',
    placeholder: 'Cleaning supplies',
    outcome: 'paid out',
  },
};

interface CashMovementSheetProps {
  type: CashMovementType;
  onClose(): void;
}

export function CashMovementSheet({
  type,
  onClose,
}: CashMovementSheetProps): ReactElement {
  const {title, subtitle, placeholder, outcome} = TEXT_BY_TYPE[type];
  const toast = useToast();
  const location = useActiveLocation();
  const {formatMoney} = useFormatters();
  const [createMovement] = useCreateCashMovementMutation();
  const form = useApiForm({
    schema: createCashMovementSchema,
    defaultValues: {locationId: location.id, type, reason: ''},
    async onSubmit(movement) {
      await createMovement(movement).unwrap();
      toast.showSuccess(`${formatMoney(movement.amount)} ${outcome}`);
      onClose();
    },
  });
  return (
    <FormSheet title={title} subtitle={subtitle} form={form} onClose={onClose}>
      <MoneyField form={form} name="amount" label="Amount" autoFocus />
      <TextField
        form={form}
        name="reason"
        label="Reason"
        placeholder={`For example: ${placeholder}`}
      />
    </FormSheet>
  );
}
