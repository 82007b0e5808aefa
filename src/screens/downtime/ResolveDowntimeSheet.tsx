import {
  type Downtime,
  type DowntimeResolution,
  resolveDowntimeSchema,
} from '@dueback/domain/api/stockChanges';
import {getDowntimePhase} from '@dueback/domain/availability/stockChanges';
import type {ReactElement} from 'react';
import {useWatch} from 'react-hook-form';

import {SegmentedField} from '../../components/form/ChoiceFields';
import {FormSheet} from '../../components/form/FormSheet';
import {IntegerField} from '../../components/form/NumberField';
import {useApiForm} from '../../components/form/useApiForm';
import {Notice} from '../../components/Notice';
import type {Option} from '../../components/options';
import {useToast} from '../../context/ToastContext';
import {useIsAdmin} from '../../hooks/sessionHooks';
import {useNow} from '../../hooks/useNow';
import {useShortageConfirmation} from '../../hooks/useShortageConfirmation';
import {useResolveDowntimeMutation} from '../../services/stockChangesApi';

const RESOLUTION_OPTIONS: Option<DowntimeResolution>[] = [
  {value: 'back_in_service', label: 'Back in service'},
  {value: 'written_off', label: 'Written off'},
];

const TEXT_BY_ACTION = {
  back_in_service: {
    submitLabel: 'Put back in service',
    effect: 'The units can be rented again straight away.',
    result: 'back in service',
  },
  written_off: {
    submitLabel: 'Write off',
    effect: "The units leave this location's stock for good.",
    result: 'written off',
  },
  unschedule: {
    submitLabel: 'Keep in service',
    effect: 'This calls off the scheduled maintenance.',
    result: 'kept in service',
  },
};

interface ResolveDowntimeSheetProps {
  downtime: Downtime;
  onClose(): void;
}

export function ResolveDowntimeSheet({
  downtime,
  onClose,
}: ResolveDowntimeSheetProps): ReactElement {
  const toast = useToast();
  const isAdmin = useIsAdmin();
  const isScheduled = getDowntimePhase(downtime, useNow()) === 'scheduled';
  const sendStockChange = useShortageConfirmation();
  const [resolveDowntime] = useResolveDowntimeMutation();
  const {id, itemName, qty} = downtime;
  const form = useApiForm({
    schema: resolveDowntimeSchema,
    defaultValues: {resolution: 'back_in_service', qty},
    async onSubmit(values): Promise<void> {
      const isSent = await sendStockChange('Write off anyway', confirmation =>
        resolveDowntime({id, ...values, ...confirmation}),
      );
      if (isSent) {
        toast.showSuccess(`${values.qty} × ${itemName} ${text.result}`);
        onClose();
      }
    },
  });
  const resolution = useWatch({control: form.control, name: 'resolution'});
  const text = TEXT_BY_ACTION[isScheduled ? 'unschedule' : resolution];
  const isWriteOff = resolution === 'written_off';

  return (
    <FormSheet
      title={`${qty} × ${itemName}`}
      submitLabel={text.submitLabel}
      isDestructive={isWriteOff}
      form={form}
      onClose={onClose}>
      {isAdmin && !isScheduled && (
        <SegmentedField
          form={form}
          name="resolution"
          label="Outcome"
          options={RESOLUTION_OPTIONS}
        />
      )}
      {qty > 1 && (
        <IntegerField
          form={form}
          name="qty"
          label="Units"
          unit={`of ${qty}`}
          hint="Any others stay on the list."
        />
      )}
      <Notice tone={isWriteOff ? 'warning' : 'info'} message={text.effect} />
    </FormSheet>
  );
}
